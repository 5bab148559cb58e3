import type { PDFDocument } from "@cantoo/pdf-lib";

/** pdf-lib yields to the event loop after this many objects. */
const OBJECTS_PER_TICK = 500;

export interface PdfMerger {
  parsePdf(bytes: Uint8Array): Promise<PDFDocument>;
  /** Appends the first `pageCount` pages of `source`. */
  appendPages(source: PDFDocument, pageCount: number): Promise<void>;
  getPageCount(): number;
  savePdf(): Promise<Uint8Array>;
}

export async function createPdfMerger(metadata: {
  title: string;
  author: string;
  language: string;
}): Promise<PdfMerger> {
  const pdfLib = await import("@cantoo/pdf-lib");
  const merged = await pdfLib.PDFDocument.create();
  merged.setTitle(metadata.title);
  merged.setAuthor(metadata.author);
  merged.setLanguage(metadata.language);
  merged.setCreator("Jobseal");

  return {
    parsePdf: (bytes) => pdfLib.PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK, updateMetadata: false }),
    async appendPages(source, pageCount) {
      const pages = await merged.copyPages(source, source.getPageIndices().slice(0, pageCount));
      pages.forEach((page) => merged.addPage(page));
    },
    getPageCount: () => merged.getPageCount(),
    savePdf: () => merged.save({ useObjectStreams: false, addDefaultPage: false, objectsPerTick: OBJECTS_PER_TICK }),
  };
}
