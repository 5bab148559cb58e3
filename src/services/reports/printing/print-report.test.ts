import { updateCompany } from "@/db/company";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { readPdfText } from "@tests/support/read-pdf";
import {
  createTestPng,
  installBlankPrinter,
  prepareTestReport,
  setJobSections,
  signTestReport,
} from "@tests/support/report-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { layoutReport, warmReportImages } from "../report-pages";
import { printReport } from "./print-report";

let context;
let job;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context, { siteAddress: "14 Mill Lane" });
});

async function createLayout(options) {
  return layoutReport(context, (await prepareTestReport(context, job.id, options)).content);
}

function addMaterials(count) {
  const materials = Array.from({ length: count }, (_, index) => ({ name: `Valve ${index}`, quantity: 1, unit: "pc" }));
  return setJobSections(context, job.id, { materials });
}

describe("with Chromium", () => {
  test.each(["A4", "Letter"])("the %s PDF has the layout's pages, in order across batches", async (paper) => {
    await addMaterials(700);
    const layout = await createLayout({ paper });
    const pageCount = layout.pages.length;

    const { pages } = await readPdfText(await printReport(context, layout, {}));

    expect(pageCount).toBeGreaterThan(25);
    expect(pages.map((text) => text.match(/Page \d+ of \d+/)[0])).toEqual(
      layout.pages.map((_, index) => `Page ${index + 1} of ${pageCount}`),
    );
  });

  test.each([
    ["hu", "Még nincs aláírva", "1. oldal / 1"],
    ["ro", "Încă nesemnat", "Pagina 1 din 1"],
    ["de", "Ich nehme die Leistung ohne Vorbehalt ab.", "Seite 1 von 1"],
    ["fr", "réception sans réserve", "Page 1 sur 1"],
    ["es", "Aún sin firmar", "Página 1 de 1"],
  ])("text is selectable and in the document language %s", async (docLang, expectedText, expectedPageNumber) => {
    const layout = await createLayout({ docLang, closingNote: "Keys returned" });

    const { text } = await readPdfText(await printReport(context, layout, {}));

    expect(text).toContain(expectedText);
    expect(text).toContain(expectedPageNumber);
  });

  test("HTML in user text is printed as text", async () => {
    const closingNote = `<b>"A" &amp; B</b><img src=x> $& {page}`;

    const { text } = await readPdfText(await printReport(context, await createLayout({ closingNote }), {}));

    expect(text).toContain(closingNote);
  });

  test("remarks replace the words 'without reservations'", async () => {
    const prepared = await prepareTestReport(context, job.id, { closingNote: "Keys returned" });
    const { content } = await signTestReport(context, prepared, { remarks: "Scratch on the door" });

    const { text } = await readPdfText(await printReport(context, await layoutReport(context, content), {}));

    expect(text).toMatch(/Scratch on the door .* 14 Mill Lane .*UTC.* Alex Morgan .* not a qualified electronic/);
    expect(text).not.toContain("without reservations");
  });

  test("a photo is embedded at its printed size, also after the cache was emptied", async () => {
    await createTestPhoto(context, job.id);
    const layout = await createLayout({ type: "photo" });
    await warmReportImages(context, layout);
    await context.device.files.deleteDirectory(context.device.files.cacheDirectory);

    const pdfSource = Buffer.from(await printReport(context, layout, {})).toString("latin1");

    expect(pdfSource.match(/\/Width \d+/g)).toEqual(["/Width 902"]);
  });
});

describe("with a printer that miscounts", () => {
  test("a batch with extra pages is printed again page by page", async () => {
    await addMaterials(50);
    const layout = await createLayout({ type: "work" });
    const printHtml = installBlankPrinter(context, (requestedCount) => requestedCount * 2);

    const { pages } = await readPdfText(await printReport(context, layout, {}));

    expect([layout.pages.length, pages.length, printHtml.mock.calls.length]).toEqual([3, 3, 4]);
  });

  test("a PDF that lacks a page is refused", async () => {
    const layout = await createLayout({ type: "work", closingNote: "Keys returned" });
    installBlankPrinter(context, () => 0);

    await expect(printReport(context, layout, {})).rejects.toThrow("printFailed");
  });
});

test("progress counts pages from zero to all", async () => {
  await addMaterials(50);
  installBlankPrinter(context);
  const onProgress = jest.fn();

  await printReport(context, await createLayout({ type: "work" }), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 3 },
    { completedCount: 3, totalCount: 3 },
  ]);
});

test("printing after the warm-up resizes no photo", async () => {
  await createTestPhoto(context, job.id);
  installBlankPrinter(context);
  const layout = await createLayout({ type: "photo" });
  await warmReportImages(context, layout);
  const resizeImage = jest.spyOn(context.device.imageResizer, "resizeImage");

  await printReport(context, layout, {});

  expect(resizeImage).not.toHaveBeenCalled();
});

test("the warm-up reports a missing photo file even when its copy is cached", async () => {
  const photo = await createTestPhoto(context, job.id);
  const layout = await createLayout({ type: "photo" });
  await warmReportImages(context, layout);
  await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));

  await expect(warmReportImages(context, layout)).rejects.toThrow("photoUnreadable");
});

test("a missing logo file is named", async () => {
  const logo = { logoPath: "logos/logo.png", logoWidth: 90, logoHeight: 30 };
  await context.database.runTransaction((transaction) => updateCompany(transaction, logo));

  await expect(printReport(context, await createLayout({ closingNote: "Keys" }), {})).rejects.toThrow("logoMissing");
});

test("the logo is printed on every page", async () => {
  const logo = { logoPath: "logos/logo.png", logoWidth: 90, logoHeight: 30 };
  await context.device.files.writeBytes(getStoredFileUri(context, logo.logoPath), await createTestPng());
  await context.database.runTransaction((transaction) => updateCompany(transaction, logo));
  await addMaterials(50);
  const printHtml = installBlankPrinter(context);

  await printReport(context, await createLayout({ type: "work" }), {});

  expect(printHtml.mock.calls[0][0].match(/data:image\/png/g)).toHaveLength(3);
});
