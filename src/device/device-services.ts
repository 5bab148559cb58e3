import type { BillingService } from "./billing";
import type { CryptoService } from "./crypto";
import type { DeviceComponents } from "./device-components";
import type { DocumentPicker } from "./document-picker";
import type { FileStore } from "./file-store";
import type { FontLoader, SkiaApi } from "./graphics";
import type { ImageResizer } from "./image-resizer";
import type { KeyStore } from "./key-store";
import type { LocationService } from "./location";
import type { PdfPrinter } from "./pdf-printer";
import type { PhotoPicker } from "./photo-picker";
import type { SharingService } from "./sharing";
import type { SqliteDriver } from "./sqlite-driver";
import type { SystemService } from "./system";

/** The device capabilities that use cases need; none of them requires React. */
export interface HeadlessDeviceServices {
  sqlite: SqliteDriver;
  keyStore: KeyStore;
  files: FileStore;
  crypto: CryptoService;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  skia: SkiaApi;
  fonts: FontLoader;
  printer: PdfPrinter;
  documentPicker: DocumentPicker;
  sharing: SharingService;
  location: LocationService;
  system: SystemService;
  billing: BillingService;
}

/** Created by an entry point and passed to `Root`. */
export type DeviceServices = HeadlessDeviceServices & DeviceComponents;
