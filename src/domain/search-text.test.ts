import { buildSearchText, splitSearchTerms } from "./search-text";

test.each([
  ["Szűcs", "szucs"],
  ["Straße", "strasse"],
  ["Ștefănuț", "stefanut"],
  ["CŒUR", "coeur"],
])("the search text of %s is %s", (value, expectedText) => {
  expect(buildSearchText(value)).toBe(expectedText);
});

test("null values are omitted from the search text", () => {
  expect(buildSearchText("Boiler", null, "Mill Lane")).toBe("boiler mill lane");
});

test("a query splits into terms at any white space", () => {
  expect(splitSearchTerms("  Mill \t LANE ")).toEqual(["mill", "lane"]);
});
