import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Skia } from "@shopify/react-native-skia";
import { Asset } from "expo-asset";
import { getLocales } from "expo-localization";
import type { DeviceServices } from "@/device/device-services";
import type { PdfPageSize } from "@/device/pdf-printer";
import { createFakeBilling } from "../../billing.fake";
import { getSetting } from "../preview-settings";
import { browserCrypto } from "./crypto";
import { DatePicker, HtmlViewer } from "./device-components";
import { browserFileStore, readBlob, writeCacheFile } from "./file-store";
import { browserImageResizer } from "./image-resizer";
import { browserDocumentPicker, browserPhotoPicker } from "./pickers";
import { browserSqliteDriver } from "./sqlite-driver";

const FONT_ASSETS = { regular: Inter_400Regular, semibold: Inter_600SemiBold, bold: Inter_700Bold };
const KEY_STORAGE_KEY = "databaseKey";

export function deleteBrowserKey(): void {
  localStorage.removeItem(KEY_STORAGE_KEY);
}

async function printHtml(html: string, pageSize: PdfPageSize): Promise<string> {
  const response = await fetch("/print", { method: "POST", body: JSON.stringify({ html, pageSize }) });
  if (!response.ok) {
    throw new Error(`POST /print returned ${response.status}: ${await response.text()}`);
  }
  return writeCacheFile(await response.blob(), "pdf");
}

async function downloadFile(uri: string): Promise<void> {
  const file = await readBlob(uri);
  const link = { href: URL.createObjectURL(file), download: decodeURIComponent(file.name) };
  Object.assign(document.createElement("a"), link).click();
}

/** The dev panel stands in for the system settings: a change there is a return to the foreground. */
function followDevPanel(billing: ReturnType<typeof createFakeBilling>): void {
  window.addEventListener("storage", (event) => {
    if (event.key === "billing") {
      billing.setScenario(getSetting("billing"));
    }
    document.dispatchEvent(new Event("visibilitychange"));
  });
}

export function createBrowserDevice(): DeviceServices {
  const billing = createFakeBilling(getSetting("billing"), () => localStorage.setItem("billing", "owned"));
  followDevPanel(billing);
  return {
    billing,
    sqlite: browserSqliteDriver,
    keyStore: {
      getKey: async () => localStorage.getItem(KEY_STORAGE_KEY),
      setKey: async (key) => localStorage.setItem(KEY_STORAGE_KEY, key),
    },
    files: browserFileStore,
    crypto: browserCrypto,
    photoPicker: browserPhotoPicker,
    imageResizer: browserImageResizer,
    skia: Skia,
    fonts: {
      async loadFont(weight) {
        const response = await fetch(Asset.fromModule(FONT_ASSETS[weight]).uri);
        return new Uint8Array(await response.arrayBuffer());
      },
    },
    printer: { printHtml },
    documentPicker: browserDocumentPicker,
    sharing: { shareFile: downloadFile, openPdf: downloadFile },
    location: {
      requestPermission: async () => getSetting("location"),
      getCoordinates: async () => ({ lat: 51.45451, lng: -2.58791 }),
    },
    system: {
      getLocales,
      openSettings: async () => alert("On a phone, this opens the system settings. Here, use the dev panel."),
      openUrl: async (url) => alert(`On a phone, this opens ${url}`),
      setKeepAwake: async () => undefined,
    },
    HtmlViewer,
    DatePicker,
  };
}
