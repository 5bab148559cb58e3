import { File } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";
import type { SharedFileType, SharingService } from "../sharing";

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  jpeg: { mimeType: "image/jpeg" },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
  // iOS would append the extension of a declared type to the file name.
  jobseal: Platform.OS === "ios" ? {} : { mimeType: "application/octet-stream" },
};

export const nativeSharing: SharingService = {
  shareFile: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),
  async openPdf(uri) {
    const file = new File(uri);
    const options = { mimeType: "application/pdf" };
    // An Android phone may have no PDF viewer.
    await ((await file.canPreview(options)) ? file.preview(options) : shareAsync(uri, SHARING_OPTIONS.pdf));
  },
};
