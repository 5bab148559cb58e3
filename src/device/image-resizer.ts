export interface ResizeOptions {
  /** Limit of the long edge, in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  format: "jpeg" | "png";
  /** JPEG quality, 0 to 1. */
  quality: number;
}

export interface ResizedImage {
  /** A new file in the cache directory. The caller moves or deletes it. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** The result is upright and has no metadata. Rejects when `sourceUri` cannot be decoded. */
  resizeImage(sourceUri: string, options: ResizeOptions): Promise<ResizedImage>;
}
