import type { SkFont } from "@shopify/react-native-skia";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { PhotoSource } from "@/domain/photo";
import { getMarkupFont } from "@/services/fonts";
import { getOriginalPhotoUri, getPhotoCopyUri } from "@/services/photos/photo-copies";
import { useServiceContext } from "./use-services";

export type ThumbnailSize = "small" | "large";

/** In pixels. A thumbnail covers its cell, so the short edge sets its sharpness; `maxEdge` bounds a panorama. */
const THUMBNAIL_EDGES: Record<ThumbnailSize, { shortEdge: number; maxEdge: number }> = {
  small: { shortEdge: 360, maxEdge: 1080 },
  large: { shortEdge: 810, maxEdge: 1440 },
};
const THUMBNAIL_QUALITY = 0.75;

/** The result is not kept after unmounting, because the system may delete the file. */
export function useThumbnailUri(photo: PhotoSource, size: ThumbnailSize): UseQueryResult<string> {
  const context = useServiceContext();
  const { filePath, width, height, markup } = photo;
  const edges = THUMBNAIL_EDGES[size];
  const aspectRatio = Math.max(width / height, height / width);
  const maxEdge = Math.min(Math.round(edges.shortEdge * aspectRatio), edges.maxEdge);
  return useQuery<string>({
    queryKey: ["thumbnail", filePath, context.dataDirectory, markup, maxEdge],
    queryFn: async ({ signal }) =>
      context.device.files.resolveImageUri(
        await getPhotoCopyUri(context, photo, { maxEdge, quality: THUMBNAIL_QUALITY, signal }),
      ),
    // After a markup edit the previous thumbnail stays, but a recycled cell never shows another photo.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === filePath ? previousUri : undefined,
    gcTime: 0,
  });
}

export function useOriginalUri(filePath: string): UseQueryResult<string> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ["original", filePath, context.dataDirectory],
    queryFn: async () => context.device.files.resolveImageUri(await getOriginalPhotoUri(context, filePath)),
    gcTime: 0,
  });
}

export function useMarkupFont(): UseQueryResult<SkFont> {
  const { device } = useServiceContext();
  return useQuery({
    queryKey: ["markupFont"],
    queryFn: () => getMarkupFont(device),
    structuralSharing: false,
    gcTime: Infinity,
  });
}
