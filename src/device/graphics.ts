import type { Skia } from "@shopify/react-native-skia";

export type SkiaApi = typeof Skia;

export type FontWeight = "regular" | "semibold" | "bold";

export interface FontLoader {
  /** Returns the TrueType file of the bundled Inter weight. */
  loadFont(weight: FontWeight): Promise<Uint8Array>;
}
