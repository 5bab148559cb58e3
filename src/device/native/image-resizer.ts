import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { ImageResizer } from "../image-resizer";

export const nativeImageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxEdge, format, quality }) {
    // The load options downsample while decoding; a full 48-megapixel bitmap would take about 190 MB.
    const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxEdge, maxHeight: maxEdge });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      image?.release();
      context.release();
    }
  },
};
