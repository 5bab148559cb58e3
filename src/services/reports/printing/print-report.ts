import type { PDFDocument } from "@cantoo/pdf-lib";
import type { TaskOptions } from "@/domain/async";
import { throwIfCancelled, UserError } from "@/domain/errors";
import { PAPER_FORMATS } from "@/domain/report/page-style";
import { getDocumentTitle } from "@/domain/report/report-html";
import type { ReportLayout } from "@/domain/report/report-layout";
import type { ServiceContext } from "../../service-context";
import { createReportImageLoader } from "../report-images";
import { renderDocument, renderPage, type RenderedPage } from "../report-pages";
import { createPdfMerger } from "./pdf-merger";
import { printHtml } from "./print-html";

/** In characters of page HTML. With 1.4 MB of fonts a print call stays under 8 MB, well within Android's limit. */
const MAX_BATCH_LENGTH = 6_000_000;
/** Keeps progress moving in a report of text only. */
const MAX_BATCH_PAGE_COUNT = 25;

/** Prints `layout` in batches and merges them into one PDF with exactly its pages. Progress counts pages. */
export async function printReport(
  context: ServiceContext,
  { content, pages }: ReportLayout,
  { signal, onProgress }: TaskOptions,
): Promise<Uint8Array> {
  const imageLoader = createReportImageLoader(context, content, signal);
  onProgress?.({ completedCount: 0, totalCount: pages.length });
  const merger = await createPdfMerger({
    title: getDocumentTitle(content),
    author: content.company.name,
    language: content.docLang,
  });

  async function printPages(renderedPages: RenderedPage[]): Promise<PDFDocument> {
    const html = await renderDocument(context, content, renderedPages);
    return merger.parsePdf(await printHtml(context.device, html, PAPER_FORMATS[content.paper].printSize, signal));
  }

  /** An engine that inserts or drops pages is given one page a call, and only the first page of each result is kept. */
  async function appendBatch(renderedPages: RenderedPage[]): Promise<void> {
    const pdf = await printPages(renderedPages);
    if (pdf.getPageCount() === renderedPages.length || renderedPages.length === 1) {
      await merger.appendPages(pdf, renderedPages.length);
      onProgress?.({ completedCount: merger.getPageCount(), totalCount: pages.length });
      return;
    }
    for (const renderedPage of renderedPages) {
      await appendBatch([renderedPage]);
    }
  }

  let batch: RenderedPage[] = [];
  let batchLength = 0;
  for (const page of pages) {
    throwIfCancelled(signal);
    const renderedPage = await renderPage(page, imageLoader);
    const isFull = batch.length === MAX_BATCH_PAGE_COUNT || batchLength + renderedPage.html.length > MAX_BATCH_LENGTH;
    if (isFull && batch.length > 0) {
      await appendBatch(batch);
      batch = [];
      batchLength = 0;
    }
    batch.push(renderedPage);
    batchLength += renderedPage.html.length;
  }
  await appendBatch(batch);

  if (merger.getPageCount() !== pages.length) {
    const cause = new Error(`The PDF has ${merger.getPageCount()} pages, the layout has ${pages.length}`);
    throw new UserError("document:errors.printFailed", {}, { cause });
  }
  return merger.savePdf();
}
