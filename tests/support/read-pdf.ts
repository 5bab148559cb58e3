import { extractImages, extractText, getDocumentProxy } from "unpdf";

// PDF.js trims its font buffers with this method, which Node 20 lacks.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteLength) {
  return this.slice(0, byteLength);
};

/** Returns each page's text with white space collapsed, and the whole text. */
export async function readPdfText(bytes) {
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)));
  const pages = text.map((pageText) => pageText.replace(/\s+/g, " ").trim());
  return { pages, text: pages.join(" ") };
}

/** Returns the decoded images of all pages: `{ width, height, channels, data }`. */
export async function readPdfImages(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    images.push(...(await extractImages(pdf, pageNumber)));
  }
  return images;
}
