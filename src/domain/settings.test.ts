import { getDefaultLanguage, getDefaultPaper } from "./settings";

test.each([
  [["de"], "de"],
  [["pl", "hu", "en"], "hu"],
  [["ja"], "en"],
  [[], "en"],
])("the device languages %j default to %s", (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode, regionCode: null }));

  expect(getDefaultLanguage(locales)).toBe(expectedLanguage);
});

test.each([
  ["US", "Letter"],
  ["MX", "Letter"],
  ["ES", "A4"],
  [null, "A4"],
])("the region %s defaults to %s paper", (regionCode, expectedPaper) => {
  expect(getDefaultPaper([{ languageCode: "es", regionCode }])).toBe(expectedPaper);
});
