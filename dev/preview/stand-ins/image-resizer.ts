import type { ImageResizer } from "@/device/image-resizer";
import { readBlob, writeCacheFile } from "./file-store";

export const browserImageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxEdge, format, quality }) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
    if (format === "jpeg") {
      context.fillStyle = "white";
      context.fillRect(0, 0, width, height);
    }
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { uri: await writeCacheFile(blob, format), width, height };
  },
};
