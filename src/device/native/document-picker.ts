import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { DocumentPicker } from "../document-picker";

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers disagree on the MIME type of CSV files, and Android's own copy blocks the main thread.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    return {
      name: asset.name,
      byteLength: asset.size ?? null,
      async saveTo(destinationUri) {
        const source = new File(asset.uri);
        const destination = new File(destinationUri);
        // iOS has already made a private copy; Android gives a content URI of the user's own file.
        await (Platform.OS === "ios" ? source.move(destination) : source.copy(destination));
        if (asset.size && destination.size < asset.size) {
          throw new Error(`The copy has ${destination.size} bytes, expected ${asset.size}`);
        }
      },
    };
  },
};
