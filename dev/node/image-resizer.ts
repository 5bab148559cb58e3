import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import type { FileStore } from "@/device/file-store";
import type { ImageResizer } from "@/device/image-resizer";

/** Like the phone's resizer, libvips downsamples while decoding, applies the EXIF orientation and drops metadata. */
export function createNodeImageResizer(files: FileStore): ImageResizer {
  return {
    async resizeImage(sourceUri, { maxEdge, format, quality }) {
      const image = sharp(await files.readBytes(sourceUri))
        .autoOrient()
        .resize(maxEdge, maxEdge, { fit: "inside", withoutEnlargement: true });
      const encoder =
        format === "png"
          ? image.png()
          : image.flatten({ background: "white" }).jpeg({ quality: Math.round(quality * 100) });
      const uri = `${files.cacheDirectory}/${randomUUID()}.${format}`;
      await files.createDirectory(files.cacheDirectory);
      const { width, height } = await encoder.toFile(fileURLToPath(uri));
      return { uri, width, height };
    },
  };
}
