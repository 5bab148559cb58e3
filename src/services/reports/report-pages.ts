import { yieldToEventLoop } from "@/domain/async";
import { throwIfCancelled } from "@/domain/errors";
import { paginateReport } from "@/domain/report/paginate-report";
import type { ReportContent } from "@/domain/report/report-content";
import { listFontWeights, renderDocumentHtml, renderPageHtml } from "@/domain/report/report-html";
import { listPageImages, type ReportLayout, type ReportPage } from "@/domain/report/report-layout";
import type { ServiceContext } from "../service-context";
import { getEmbeddedFonts, getTextMeasurer } from "./report-fonts";
import { assertReportFilesExist, createReportImageLoader, type ReportImageLoader } from "./report-images";

export interface RenderedPage {
  page: ReportPage;
  /** A fragment, with its images inlined. */
  html: string;
}

export async function layoutReport(context: ServiceContext, content: ReportContent): Promise<ReportLayout> {
  return paginateReport(content, await getTextMeasurer(context.device));
}

export async function renderPage(page: ReportPage, imageLoader: ReportImageLoader): Promise<RenderedPage> {
  const entries = await Promise.all(
    listPageImages(page).map(async (element) => [element, await imageLoader.loadDataUri(element)] as const),
  );
  return { page, html: renderPageHtml(page, new Map(entries)) };
}

/** Returns a self-contained document, with the font weights that `renderedPages` use. */
export async function renderDocument(
  context: ServiceContext,
  content: ReportContent,
  renderedPages: RenderedPage[],
): Promise<string> {
  const fonts = await getEmbeddedFonts(context.device, listFontWeights(renderedPages.map(({ page }) => page)));
  const pageHtmls = renderedPages.map(({ html }) => html);
  return renderDocumentHtml(content, pageHtmls, fonts);
}

/** Returns one page for the preview: the HTML that is later printed. It loads only that page's photos. */
export async function renderReportPage(
  context: ServiceContext,
  { content, pages }: ReportLayout,
  pageIndex: number,
): Promise<string> {
  const page = pages[pageIndex];
  if (!page) {
    throw new RangeError(`pageIndex ${pageIndex} is outside the ${pages.length} pages of the layout`);
  }
  return renderDocument(context, content, [await renderPage(page, createReportImageLoader(context, content))]);
}

/**
 * Builds the print copies of all photos, so that finalising only has to print. It requests one page at a time, so a
 * page that the preview needs waits for no more than that.
 */
export async function warmReportImages(
  context: ServiceContext,
  { content, pages }: ReportLayout,
  signal?: AbortSignal,
): Promise<void> {
  // Signing refuses a missing file even when its copy is cached, so report that before the customer signs.
  if (!content.signature) {
    await assertReportFilesExist(context, content);
  }
  const imageLoader = createReportImageLoader(context, content, signal);
  for (const page of pages) {
    throwIfCancelled(signal);
    const photoElements = listPageImages(page).filter((element) => element.kind === "photo");
    await Promise.all(photoElements.map(imageLoader.getPrintCopyUri));
    await yieldToEventLoop();
  }
}
