import { printToFileAsync } from "expo-print";
import type { PdfPrinter } from "../pdf-printer";

export const nativePdfPrinter: PdfPrinter = {
  async printHtml(html, { width, height }) {
    // Without textZoom, Android applies the system font scale and text would leave its measured line.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },
};
