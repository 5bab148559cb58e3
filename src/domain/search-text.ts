/** Letters that Unicode normalisation does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i" };

/** Joins `values` into one lower-case string without accents. SQLite folds ASCII only, so search columns store this. */
export function buildSearchText(...values: (string | null)[]): string {
  return values
    .filter((value) => value !== null)
    .join(" ")
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** A row matches `query` when its search text contains every returned term. */
export function splitSearchTerms(query: string): string[] {
  return buildSearchText(query)
    .split(/\s+/)
    .filter((term) => term !== "");
}
