import { skipToken, useQuery } from "@tanstack/react-query";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { useServiceContext } from "./use-services";

/** Returns a URI from which an `Image` loads the stored file at `path`. Undefined while it resolves, or without a file. */
export function useStoredImageUri(path: string | null): string | undefined {
  const context = useServiceContext();
  return useQuery({
    queryKey: ["storedImageUri", context.dataDirectory, path],
    queryFn: path === null ? skipToken : () => context.device.files.resolveImageUri(getStoredFileUri(context, path)),
    gcTime: 0,
  }).data;
}
