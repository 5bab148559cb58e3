import { LANGUAGE_CODES } from "@/domain/language";
import { RESOURCES } from "./i18n";

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getBaseKeys(language) {
  return [...new Set(flattenMessages(RESOURCES[language]).map(([key]) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

/** A plural form may spell out or omit the number, so `count` is not compared there. */
function getPlaceholders(key, text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== "count" || !PLURAL_SUFFIX.test(key)).sort();
}

describe.each(LANGUAGE_CODES)("%s", (language) => {
  const messages = flattenMessages(RESOURCES[language]);

  test("has the same keys as English", () => {
    expect(getBaseKeys(language)).toEqual(getBaseKeys("en"));
  });

  test("has the same placeholders as English", () => {
    const english = new Map(flattenMessages(RESOURCES.en));
    const getExpected = (key) =>
      getPlaceholders(key, english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, "_other")));

    expect(messages.map(([key, text]) => [key, getPlaceholders(key, text)])).toEqual(
      messages.map(([key]) => [key, getExpected(key)]),
    );
  });

  test("has exactly the plural forms of its grammar", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = flattenMessages(RESOURCES.en)
      .filter(([key]) => key.endsWith("_other"))
      .flatMap(([key]) => pluralCategories.map((category) => key.replace(/other$/, category)));

    const pluralKeys = messages.map(([key]) => key).filter((key) => PLURAL_SUFFIX.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  test("has no empty message", () => {
    expect(messages.filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
