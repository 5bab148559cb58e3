import type { SkFont, SkTypeface } from "@shopify/react-native-skia";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { FontLoader, FontWeight } from "@/device/graphics";
import { TEXT_STYLE } from "@/domain/markup/text-layout";

type GraphicsServices = Pick<HeadlessDeviceServices, "skia" | "fonts">;

/** Cached objects live as long as the process, so callers never dispose them. */
const typefaceCaches = new WeakMap<FontLoader, Map<FontWeight, Promise<SkTypeface>>>();
const markupFonts = new WeakMap<SkTypeface, SkFont>();

async function loadTypeface({ skia, fonts }: GraphicsServices, weight: FontWeight): Promise<SkTypeface> {
  const data = skia.Data.fromBytes(await fonts.loadFont(weight));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  if (!typeface) {
    throw new Error(`The font file of weight ${weight} could not be parsed`);
  }
  return typeface;
}

/** Returns the bundled Inter typeface. A failed load is not cached. */
export function getTypeface(device: GraphicsServices, weight: FontWeight): Promise<SkTypeface> {
  const cache = typefaceCaches.get(device.fonts) ?? new Map<FontWeight, Promise<SkTypeface>>();
  typefaceCaches.set(device.fonts, cache);
  let typeface = cache.get(weight);
  if (!typeface) {
    typeface = loadTypeface(device, weight);
    cache.set(weight, typeface);
    typeface.catch(() => cache.delete(weight));
  }
  return typeface;
}

/** Returns the font of text marks. Its metrics are linear, so a label wraps identically at every scale. */
export async function getMarkupFont(device: GraphicsServices): Promise<SkFont> {
  const typeface = await getTypeface(device, "semibold");
  let font = markupFonts.get(typeface);
  if (!font) {
    font = device.skia.Font(typeface, TEXT_STYLE.fontSize);
    font.setLinearMetrics(true);
    font.setSubpixel(true);
    markupFonts.set(typeface, font);
  }
  return font;
}
