import { formatDuration, getFormatter } from "./format";

test.each([
  ["en", "24 January 2027"],
  ["hu", "2027. január 24."],
  ["ro", "24 ianuarie 2027"],
  ["de", "24. Januar 2027"],
  ["fr", "24 janvier 2027"],
  ["es", "24 de enero de 2027"],
])("a long date in %s is %s", (language, expectedText) => {
  expect(getFormatter(language).formatLongDate("2027-01-24")).toBe(expectedText);
});

test.each([
  ["en", "2027-01-08", "2027-01-10", "8 Jan – 10 Jan 2027"],
  ["en", "2026-12-30", "2027-01-02", "30 Dec 2026 – 2 Jan 2027"],
  ["en", "2027-01-08", "2027-01-08", "8 Jan 2027"],
  ["hu", "2027-01-08", "2027-01-10", "2027. jan. 8. – jan. 10."],
])("in %s the range from %s to %s is %s", (language, start, end, expectedText) => {
  expect(getFormatter(language).formatDateRange(start, end)).toBe(expectedText);
});

test("a German decimal has a comma", () => {
  expect(getFormatter("de").formatNumber(6.5)).toBe("6,5");
});

test.each([
  [512, "1 KB"],
  [1_140_000, "1.1 MB"],
  [190_412_800, "190 MB"],
  [10_200_000_000, "10 GB"],
])("%d bytes are shown as %s", (byteLength, expectedText) => {
  expect(getFormatter("en").formatByteLength(byteLength)).toBe(expectedText);
});

test.each([
  [5, "0:05"],
  [585, "9:45"],
  [1500, "25:00"],
])("%d minutes are shown as %s", (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
