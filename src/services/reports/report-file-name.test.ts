import { getReportFileName } from "./report-file-name";

test.each([
  ["en", "Boiler swap", "Handover document - Boiler swap - 270110-K7Q4.pdf"],
  ["de", "../Bad: 1/2?", "Abnahmeprotokoll - Bad 1 2 - 270110-K7Q4.pdf"],
])("in %s the title %j gives %j", (docLang, jobTitle, expectedName) => {
  expect(getReportFileName({ type: "handover", docLang, jobTitle, reportNumber: "270110-K7Q4" })).toBe(expectedName);
});
