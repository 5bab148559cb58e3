import { skipToken, useQuery } from "@tanstack/react-query";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { useDeviceServices, useServiceContext } from "./use-services";

/** Returns a URI from which an `Image` loads the file at `fileUri`. Undefined while it resolves, or without a file. */
export function useImageUri(fileUri: string | null): string | undefined {
  const { files } = useDeviceServices();
  return useQuery({
    queryKey: ["imageUri", fileUri],
    queryFn: fileUri === null ? skipToken : () => files.resolveImageUri(fileUri),
    gcTime: 0,
  }).data;
}

/** Like `useImageUri`, for a `path` relative to the data directory. */
export function useStoredImageUri(path: string | null): string | undefined {
  const context = useServiceContext();
  return useImageUri(path === null ? null : getStoredFileUri(context, path));
}
