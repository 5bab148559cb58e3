import fc from "fast-check";
import { parseCsv } from "./csv-parser";

const parseCells = (text, separator = ",") => parseCsv(text, separator).map((row) => row.cells);

test("quoted fields keep separators, line breaks and doubled quotes", () => {
  expect(parseCells('"a,b","c\r\nd","say ""hi"""')).toEqual([["a,b", "c\r\nd", 'say "hi"']]);
});

test("LF, CRLF and CR all end a row", () => {
  expect(parseCells("a\nb\r\nc\rd")).toEqual([["a"], ["b"], ["c"], ["d"]]);
});

test("a separator at the end of the text gives an empty last cell", () => {
  expect(parseCells("a,")).toEqual([["a", ""]]);
});

test("spaces around a quoted field are dropped", () => {
  expect(parseCells('a, "b, c" ,d')).toEqual([["a", "b, c", "d"]]);
});

test("quotes inside a field are text", () => {
  expect(parseCells('"Bob" Smith,3/4" pipe')).toEqual([['"Bob" Smith', '3/4" pipe']]);
});

test("empty rows are skipped but counted, and a multi-line cell is one row", () => {
  expect(parseCsv('"a\nb"\n\n , \nc', ",").map((row) => row.rowNumber)).toEqual([1, 4]);
});

test.each([
  ["never closed", 'a\n"b,c\nd'],
  ["closed by the opening quote of a later row", 'a\n"b,c\nd,"e"'],
])("a quote that is %s is refused with its row number", (_, text) => {
  expect(() => parseCells(text)).toThrow('unclosedQuote {"rowNumber":2}');
});

test("any table survives being written and parsed", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab ő😀,;\t"\r\n') });
  const row = fc.array(cell, { minLength: 1 }).filter((cells) => cells.join("").trim() !== "");
  const format = fc.record({
    separator: fc.constantFrom(",", ";", "\t"),
    lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
    quotesAll: fc.boolean(),
    hasFinalLineEnd: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(row), format, (rows, { separator, lineEnd, quotesAll, hasFinalLineEnd }) => {
      const writeCell = (text) =>
        quotesAll || text.includes(separator) || /["\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
      const text = rows.map((cells) => cells.map(writeCell).join(separator)).join(lineEnd);

      expect(parseCells(hasFinalLineEnd ? text + lineEnd : text, separator)).toEqual(rows);
    }),
    { seed: 20270110, numRuns: 500 },
  );
});
