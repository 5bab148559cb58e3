import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { FontLoader } from "../graphics";

const FONT_ASSETS = { regular: Inter_400Regular, semibold: Inter_600SemiBold, bold: Inter_700Bold };

export const nativeFontLoader: FontLoader = {
  async loadFont(weight) {
    // In a release this copies the bundled resource to a file; it makes no request.
    const { localUri } = await Asset.fromModule(FONT_ASSETS[weight]).downloadAsync();
    if (localUri === null) {
      throw new Error(`The font asset of weight ${weight} has no localUri`);
    }
    return new File(localUri).bytes();
  },
};
