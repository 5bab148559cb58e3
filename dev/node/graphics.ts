import { readFile } from "node:fs/promises";
import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import type { FontLoader, FontWeight, SkiaApi } from "@/device/graphics";

const FONT_MODULES: Record<FontWeight, string> = {
  regular: "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  semibold: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  bold: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
};

export const nodeFontLoader: FontLoader = {
  loadFont: async (weight) => new Uint8Array(await readFile(require.resolve(FONT_MODULES[weight]))),
};

/** Loads React Native Skia's headless build, which draws with CanvasKit. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  // `node --jitless` has no WebAssembly. The benchmarks that run there do not draw.
  if (typeof WebAssembly === "undefined") {
    return {} as SkiaApi;
  }
  await LoadSkiaWeb();
  return getSkiaExports().Skia as unknown as SkiaApi;
}
