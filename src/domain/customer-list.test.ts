import { buildCustomerIndex, getInitials, searchCustomers } from "./customer-list";
import { buildSearchText } from "./search-text";

function buildIndex(names, language = "en") {
  return buildCustomerIndex(
    names.map((name) => ({ name, searchText: buildSearchText(name) })),
    language,
  );
}

const describeEntry = ({ indexLetter, name }) => `${indexLetter} ${name}`;

test("German files Ö under O", () => {
  expect(buildIndex(["Otto", "Öko", "oase"], "de").map(describeEntry)).toEqual(["O oase", "O Öko", "O Otto"]);
});

test("Hungarian files Ö and Ő together after O", () => {
  expect(buildIndex(["Őri", "Öko", "Otto"], "hu").map(describeEntry)).toEqual(["O Otto", "Ö Öko", "Ö Őri"]);
});

test("names that start with a number come first, in numeric order", () => {
  expect(buildIndex(["Abbey", "10 Mews", "9 Mews"]).map(describeEntry)).toEqual(["# 9 Mews", "# 10 Mews", "A Abbey"]);
});

test("search ignores case, accents and word order", () => {
  const matches = searchCustomers(buildIndex(["Ferry Café", "Ferry Inn"]), "CAFE ferry");

  expect(matches.map((customer) => customer.name)).toEqual(["Ferry Café"]);
});

test("initials skip punctuation", () => {
  expect(getInitials("“smith” & Ödön")).toBe("SÖ");
});
