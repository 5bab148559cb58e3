import type { SkTypeface } from "@shopify/react-native-skia";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { FontLoader, SkiaApi } from "@/device/graphics";
import type { MeasureText } from "@/domain/report/line-breaking";
import type { TextWeight } from "@/domain/report/page-style";
import type { EmbeddedFont } from "@/domain/report/report-html";
import { getTypeface } from "../fonts";
import { createTemporaryFileUri } from "../storage/temporary-files";

const MEASURING_FONT_SIZE = 100;
const MISSING_GLYPH_ID = 0;
/** In em: an upper bound for the system font or emoji that replaces a glyph which Inter lacks. */
const MISSING_GLYPH_WIDTH = 1.5;

type MeasureGlyphs = (text: string) => number;

const glyphMeasurers = new WeakMap<SkTypeface, MeasureGlyphs>();
const base64Caches = new WeakMap<FontLoader, Map<TextWeight, string>>();

/** Asks Skia once for each character, because every call crosses into native code. */
function createGlyphMeasurer(skia: SkiaApi, typeface: SkTypeface): MeasureGlyphs {
  const font = skia.Font(typeface, MEASURING_FONT_SIZE);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  const widths = new Map<string, number>();

  function measureCharacter(character: string): number {
    const [glyphId = MISSING_GLYPH_ID] = font.getGlyphIDs(character);
    const [advance = 0] = font.getGlyphWidths([glyphId]);
    const width = glyphId === MISSING_GLYPH_ID ? MISSING_GLYPH_WIDTH : advance / MEASURING_FONT_SIZE;
    widths.set(character, width);
    return width;
  }

  return (text) => {
    let width = 0;
    for (const character of text) {
      width += widths.get(character) ?? measureCharacter(character);
    }
    return width;
  };
}

async function getGlyphMeasurer(device: HeadlessDeviceServices, weight: TextWeight): Promise<MeasureGlyphs> {
  const typeface = await getTypeface(device, weight);
  const measurer = glyphMeasurers.get(typeface) ?? createGlyphMeasurer(device.skia, typeface);
  glyphMeasurers.set(typeface, measurer);
  return measurer;
}

export async function getTextMeasurer(device: HeadlessDeviceServices): Promise<MeasureText> {
  const measurers = {
    regular: await getGlyphMeasurer(device, "regular"),
    semibold: await getGlyphMeasurer(device, "semibold"),
    bold: await getGlyphMeasurer(device, "bold"),
  };
  return (text, weight) => measurers[weight](text);
}

/** Goes through a file because the file store encodes Base64 natively. */
async function encodeFont(device: HeadlessDeviceServices, weight: TextWeight): Promise<string> {
  const uri = await createTemporaryFileUri(device, `${weight}.ttf`);
  await device.files.writeBytes(uri, await device.fonts.loadFont(weight));
  return device.files.readBase64(uri);
}

export async function getEmbeddedFonts(device: HeadlessDeviceServices, weights: TextWeight[]): Promise<EmbeddedFont[]> {
  const cache = base64Caches.get(device.fonts) ?? new Map<TextWeight, string>();
  base64Caches.set(device.fonts, cache);
  const fonts: EmbeddedFont[] = [];
  for (const weight of weights) {
    const base64 = cache.get(weight) ?? (await encodeFont(device, weight));
    cache.set(weight, base64);
    fonts.push({ weight, base64 });
  }
  return fonts;
}
