import committedCatalogue from "../../assets/licences.json";
import { collectLicences } from "./collect-licences";

test("assets/licences.json is current (regenerate it with `npm run licences`)", () => {
  expect(committedCatalogue).toEqual(collectLicences());
});

test("no shipped package has a copyleft-only or unspecified licence", () => {
  const restrictedEntries = committedCatalogue.entries.filter(
    ({ licence }) => /GPL|Unspecified/.test(licence) && !licence.includes("MIT OR"),
  );

  expect(restrictedEntries).toEqual([]);
});
