import fc from "fast-check";
import JSZip from "jszip";
import { CFB, utils } from "xlsx";
import { buildImportRecords } from "@/domain/customer-import/import-records";
import { buildImportTable } from "@/domain/customer-import/import-table";
import { UserError } from "@/domain/errors";
import { buildEncodingSamples, UnknownEncodingError } from "@/domain/spreadsheet/text-decoding";
import { buildWorkbook, setPickedDocument } from "@tests/support/spreadsheets";
import { createTestContext } from "@tests/support/test-context";
import { readImportSheets, readPickedDocument } from "./read-import-file";

const SHEET_PATH = "xl/worksheets/sheet1.xml";

async function readCells(bytes, encoding) {
  const [sheet] = await readImportSheets(bytes, encoding);
  return sheet.rows.map((row) => row.cells);
}

async function editWorkbookPart(path, editXml) {
  const zip = await JSZip.loadAsync(buildWorkbook({ Customers: [["Name"], ["Ann"]] }));
  zip.file(path, editXml(await zip.file(path).async("string")));
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE", compressionOptions: { level: 1 } });
}

describe("CSV encodings", () => {
  const TEXT = "\ufeffNév\nGyőző";
  const WINDOWS_1250_BYTES = Buffer.from("Név\nGyõzõ", "latin1");

  test.each([
    ["UTF-8", Buffer.from(TEXT)],
    ["UTF-16LE", Buffer.from(TEXT, "utf16le")],
    ["UTF-16BE", Buffer.from(TEXT, "utf16le").swap16()],
  ])("%s is read by its byte-order mark", async (_, bytes) => {
    expect(await readCells(bytes)).toEqual([["Név"], ["Győző"]]);
  });

  test("invalid UTF-8 is not guessed at", async () => {
    await expect(readCells(WINDOWS_1250_BYTES)).rejects.toBeInstanceOf(UnknownEncodingError);
  });

  test("the chosen encoding is used", async () => {
    expect(await readCells(WINDOWS_1250_BYTES, "windows-1250")).toEqual([["Név"], ["Győző"]]);
  });

  test("samples start with the words on which the encodings differ", () => {
    expect(buildEncodingSamples(WINDOWS_1250_BYTES)).toEqual([
      { encoding: "windows-1252", text: "Gyõzõ, Név" },
      { encoding: "windows-1250", text: "Győző, Név" },
    ]);
  });
});

describe("workbooks", () => {
  test.each([
    ["leading zeros of a number format", { t: "n", v: 2345, z: "00000" }, "02345"],
    ["all digits of a long number", { t: "n", v: 4917012345678 }, "4917012345678"],
    ["the value of a formula", { t: "s", v: "Ann", f: "B9" }, "Ann"],
    ["nothing for an error value", { t: "e", v: 0x17 }, ""],
  ])("a cell gives %s", async (_, cell, expectedText) => {
    expect(await readCells(buildWorkbook({ Sheet: [[cell, "x"]] }))).toEqual([[expectedText, "x"]]);
  });

  test("a cell that is merged down belongs to each row", async () => {
    const rows = [
      ["Acme", "Ann"],
      [null, "Bob"],
    ];
    const worksheet = { ...utils.aoa_to_sheet(rows), "!merges": [utils.decode_range("A1:A2")] };

    expect(await readCells(buildWorkbook({ worksheet }))).toEqual([
      ["Acme", "Ann"],
      ["Acme", "Bob"],
    ]);
  });

  test("formatted runs after plain text are kept", async () => {
    const bytes = await editWorkbookPart("xl/sharedStrings.xml", (xml) =>
      xml.replace("<t>Ann</t>", "<t>Ann</t><r><t>ie</t></r>"),
    );

    expect(await readCells(bytes)).toEqual([["Name"], ["Annie"]]);
  });

  test("hidden and empty sheets are not offered", async () => {
    const bytes = buildWorkbook({ Old: [["a"]], Blank: [[" "]], Current: [["b"]] }, { hiddenSheetNames: ["Old"] });

    expect((await readImportSheets(bytes)).map((sheet) => sheet.name)).toEqual(["Current"]);
  });

  test("rows beyond a wrong declared size are read", async () => {
    const bytes = await editWorkbookPart(SHEET_PATH, (xml) => xml.replace('ref="A1:A2"', 'ref="A1"'));

    expect(await readCells(bytes)).toEqual([["Name"], ["Ann"]]);
  });

  test("a sheet that claims a million rows is refused", async () => {
    const bytes = await editWorkbookPart(SHEET_PATH, (xml) => xml.replace('ref="A1:A2"', 'ref="A1:XFD1048576"'));
    const [sheet] = await readImportSheets(bytes);

    expect(() => buildImportTable(sheet)).toThrow('tooManyEmptyRows {"claimedRowCount":1048576,"limit":5000}');
  });

  test("a far row of a sheet without a declared size is not dropped silently", async () => {
    const bytes = await editWorkbookPart(SHEET_PATH, (xml) =>
      xml.replace(/<dimension[^>]*>/, "").replace(/r="(A?)2"/g, (_, column) => `r="${column}30000"`),
    );

    await expect(readImportSheets(bytes)).rejects.toThrow("tooManyEmptyRows");
  });

  test("a small workbook that unzips to over 30 MB is refused", async () => {
    const bytes = await editWorkbookPart(SHEET_PATH, () => Buffer.alloc(31 * 1024 * 1024, " "));

    await expect(readImportSheets(bytes)).rejects.toThrow("unzippedTooLarge");
  });
});

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "EncryptedPackage", Buffer.alloc(64));
  return CFB.write(container, { type: "buffer" });
}

test.each([
  ["an encrypted workbook", buildEncryptedWorkbook(), "passwordProtected"],
  ["an .xls file", buildWorkbook({ Sheet: [["a"]] }, { bookType: "xls" }), "legacyWorkbook"],
  ["an .ods file", buildWorkbook({ Sheet: [["a"]] }, { bookType: "ods" }), "unsupportedFile"],
  ["a truncated workbook", buildWorkbook({ Sheet: [["a"]] }).slice(0, 900), "damagedFile"],
  ["a PDF", Buffer.from("%PDF-1.7\n"), "unsupportedFile"],
  ["a JPEG", Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]), "unsupportedFile"],
  ["a vCard", Buffer.from("BEGIN:VCARD\nFN:Ann"), "unsupportedFile"],
  ["an empty file", Buffer.from(""), "emptyFile"],
])("%s is refused with its cause", async (_, bytes, expectedKey) => {
  await expect(readImportSheets(bytes)).rejects.toThrow(expectedKey);
});

test.each([
  ["reports", 5 * 1024 * 1024 + 1],
  ["does not report", null],
])("a file over 5 MB is refused when the picker %s its size", async (_, byteLength) => {
  const context = await createTestContext();
  await setPickedDocument(context.device, "large.csv", Buffer.alloc(5 * 1024 * 1024 + 1, "a"));
  const document = await context.device.documentPicker.pickDocument();

  await expect(readPickedDocument(context, { ...document, byteLength })).rejects.toThrow('fileTooLarge {"size":5}');
});

test("random bytes give records or a message for the user", async () => {
  const prefix = fc.constantFrom("", "Name,Phone\n", "PK\x03\x04", "\xff\xfe", "\xd0\xcf\x11\xe0");
  const csvLikeBytes = fc.string({ unit: fc.constantFrom(...'a1@ ,;\t"\r\n='), maxLength: 80 }).map(Buffer.from);

  await fc.assert(
    fc.asyncProperty(prefix, fc.oneof(fc.uint8Array({ maxLength: 200 }), csvLikeBytes), async (start, rest) => {
      const outcome = await readImportSheets(Buffer.concat([Buffer.from(start, "latin1"), rest]))
        .then(([sheet]) => buildImportRecords(buildImportTable(sheet)))
        .catch((error) => error);

      expect(Array.isArray(outcome) || outcome instanceof UserError).toBe(true);
    }),
    { seed: 20270110, numRuns: 500 },
  );
});
