import { buildSearchText, splitSearchTerms } from "../search-text";

const MAX_SUGGESTION_COUNT = 6;

/** Returns the first distinct `candidates` that match `query`, ignoring case and accents, except `query` itself. */
export function filterSuggestions(candidates: string[], query: string): string[] {
  const terms = splitSearchTerms(query);
  const suggestions = new Map<string, string>();
  for (const candidate of candidates) {
    const text = candidate.trim();
    const searchText = buildSearchText(text);
    const isMatch = text !== "" && text !== query.trim() && terms.every((term) => searchText.includes(term));
    if (isMatch && !suggestions.has(searchText)) {
      suggestions.set(searchText, text);
    }
    if (suggestions.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...suggestions.values()];
}
