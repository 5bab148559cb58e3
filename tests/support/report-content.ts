import type { MeasureText } from "@/domain/report/line-breaking";
import type { ContentPhoto, ReportContent } from "@/domain/report/report-content";

/** In em, in the range of Inter's glyphs. */
const GLYPH_WIDTHS = [0.28, 0.56, 0.61, 0.24, 0.88, 0.53, 0.37];

/** A measure function that needs no Skia. */
export const measureWithTable: MeasureText = (text) => {
  let width = 0;
  for (const character of text) {
    width += GLYPH_WIDTHS[(character.codePointAt(0) ?? 0) % GLYPH_WIDTHS.length] ?? 0;
  }
  return width;
};

export function createContentPhoto(photoNumber: number, fields: Partial<ContentPhoto> = {}): ContentPhoto {
  return {
    filePath: `photos/photo${photoNumber}.jpg`,
    width: 2560,
    height: 1920,
    markup: [],
    photoNumber,
    gridPosition: photoNumber,
    label: `Photo ${photoNumber}`,
    time: "10 Jan 2027, 09:32",
    note: null,
    ...fields,
  };
}

/** An unsigned handover document without sections. */
export function createContent(fields: Partial<ReportContent> = {}): ReportContent {
  return {
    type: "handover",
    paper: "A4",
    docLang: "en",
    photoSize: "medium",
    reportNumber: "270110-K7Q4",
    reportNumberLabel: "Report 270110-K7Q4",
    typeName: "Handover document",
    title: "Boiler swap",
    date: "10 January 2027",
    customerName: "Harbour Lettings",
    pageNumberTemplate: "Page {page} of {pageCount}",
    continuedLabel: "(continued)",
    company: {
      name: "Northgate Heating Ltd",
      addressLines: ["Unit 4, Foundry Yard"],
      contactLines: ["0117 496 0100"],
      logo: { path: "logos/logo.png", width: 600, height: 300 },
    },
    facts: [{ label: "Customer", value: "Harbour Lettings", details: ["8 Quay Street, Bristol"] }],
    tiles: [{ value: "3 of 3", label: "Work items done", isWarning: false }],
    sections: [],
    acceptance: {
      isPrinted: true,
      heading: "Acceptance",
      unsignedStatus: "Not yet signed",
      wordingWithoutRemarks: { status: "Accepted", statement: "I accept the work.", tone: "success" },
      wordingWithRemarks: { status: "Accepted with remarks", statement: "I accept it with remarks.", tone: "warning" },
      reservations: [],
      notedDefectsHeading: "Noted",
      notedDefects: [],
      remarksHeading: "Remarks",
      siteAndTimeHeading: "Site and time",
      site: "14 Mill Lane, Bristol",
      suggestedSignerName: "Alex Morgan",
      signerRole: "Customer",
      contractor: { name: "Sam Reid", role: "Contractor", signaturePath: "signatures/contractor.png" },
      disclaimer: "This is not a qualified electronic signature.",
    },
    signature: null,
    ...fields,
  };
}
