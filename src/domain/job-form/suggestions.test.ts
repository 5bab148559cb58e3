import { filterSuggestions } from "./suggestions";

test("suggestions match without case and accents", () => {
  expect(filterSuggestions(["Rézcső 22 mm", "Szelep"], "rezcso")).toEqual(["Rézcső 22 mm"]);
});

test("blank and repeated candidates are skipped", () => {
  expect(filterSuggestions(["Kitchen", " ", "kitchen ", "Hall"], "")).toEqual(["Kitchen", "Hall"]);
});

test("the typed text is not suggested", () => {
  expect(filterSuggestions(["m", "m²"], "m")).toEqual(["m²"]);
});
