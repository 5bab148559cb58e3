import { Skia } from "@shopify/react-native-skia";
import type { BillingService } from "../billing";
import type { DeviceServices } from "../device-services";
import { nativeCrypto } from "./crypto";
import { DatePicker } from "./date-picker";
import { nativeDocumentPicker } from "./document-picker";
import { createNativeFileStore } from "./file-store";
import { nativeFontLoader } from "./font-loader";
import { HtmlViewer } from "./html-viewer";
import { nativeImageResizer } from "./image-resizer";
import { nativeKeyStore } from "./key-store";
import { nativeLocation } from "./location";
import { nativePdfPrinter } from "./pdf-printer";
import { nativePhotoPicker } from "./photo-picker";
import { nativeSharing } from "./sharing";
import { nativeSqliteDriver } from "./sqlite-driver";
import { nativeSystem } from "./system";

export function createNativeDevice(billing: BillingService): DeviceServices {
  return {
    billing,
    sqlite: nativeSqliteDriver,
    keyStore: nativeKeyStore,
    files: createNativeFileStore(),
    crypto: nativeCrypto,
    photoPicker: nativePhotoPicker,
    imageResizer: nativeImageResizer,
    skia: Skia,
    fonts: nativeFontLoader,
    printer: nativePdfPrinter,
    documentPicker: nativeDocumentPicker,
    sharing: nativeSharing,
    location: nativeLocation,
    system: nativeSystem,
    HtmlViewer,
    DatePicker,
  };
}
