import type { ImageFormat } from "@shopify/react-native-skia";
import type { HeadlessDeviceServices } from "@/device/device-services";
import { drawMarkup } from "@/domain/markup/draw-markup";
import { getCanvasSize } from "@/domain/markup/geometry";
import type { PhotoSource } from "@/domain/photo";
import { getMarkupFont } from "../fonts";

const JPEG_FORMAT: ImageFormat.JPEG = 3;

/** Draws the markup of `photo` over `imageBytes`, an encoded copy of it at any size. Returns a JPEG; `quality` is 0 to 1. */
export async function flattenMarkup(
  device: HeadlessDeviceServices,
  photo: PhotoSource,
  imageBytes: Uint8Array,
  quality: number,
): Promise<Uint8Array> {
  const { skia } = device;
  const metrics = { size: getCanvasSize(photo), font: await getMarkupFont(device) };
  const disposables: { dispose(): void }[] = [];

  function trackObject<SkiaObject extends { dispose(): void }>(name: string, object: SkiaObject | null): SkiaObject {
    if (!object) {
      throw new Error(`Skia could not create the ${name} for ${photo.filePath}`);
    }
    disposables.unshift(object);
    return object;
  }

  try {
    const data = trackObject("data", skia.Data.fromBytes(imageBytes));
    const image = trackObject("image", skia.Image.MakeImageFromEncoded(data));
    const surface = trackObject("surface", skia.Surface.Make(image.width(), image.height()));
    const canvas = surface.getCanvas();
    canvas.drawImage(image, 0, 0);
    canvas.scale(image.width() / metrics.size.width, image.height() / metrics.size.height);
    drawMarkup(skia, canvas, photo.markup, metrics);
    const snapshot = trackObject("snapshot", surface.makeImageSnapshot());
    return snapshot.encodeToBytes(JPEG_FORMAT, Math.round(quality * 100));
  } finally {
    disposables.forEach((object) => object.dispose());
  }
}
