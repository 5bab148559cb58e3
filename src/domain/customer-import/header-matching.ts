import { buildSearchText } from "../search-text";
import { HEADER_NAMES, HEADER_QUALIFIERS, LEADING_FAMILY_NAME_HEADERS } from "./header-names";

export type HeaderKind = keyof typeof HEADER_NAMES;

export interface HeaderMatch {
  kind: HeaderKind;
  /** Columns of one address share a rank. Of several phones, emails or addresses, the lowest rank is preferred. */
  rank: number;
  isNumbered: boolean;
  isLeadingFamilyName: boolean;
}

const MAX_HEADER_LENGTH = 80;

const splitWords = (text: string): string[] => text.split(/\s+/);

const KINDS_BY_NAME = new Map(
  Object.entries(HEADER_NAMES).flatMap(([kind, names]) => splitWords(names).map((name) => [name, kind as HeaderKind])),
);
const QUALIFIERS = HEADER_QUALIFIERS.flatMap((words, rank) => splitWords(words).map((word) => ({ word, rank })));

/** Other qualified headers, such as "Site name" or "Invoice reference", do not describe the customer. */
const QUALIFIABLE_KINDS: HeaderKind[] = [
  "phone",
  "email",
  "address",
  "street",
  "houseNumber",
  "postcode",
  "city",
  "region",
  "country",
];

function findQualifiedKind(name: string): { kind: HeaderKind; rank: number } | null {
  for (const { word, rank } of QUALIFIERS) {
    const kind =
      (name.startsWith(word) && KINDS_BY_NAME.get(name.slice(word.length))) ||
      (name.endsWith(word) && KINDS_BY_NAME.get(name.slice(0, -word.length)));
    if (kind && QUALIFIABLE_KINDS.includes(kind)) {
      return { kind, rank };
    }
  }
  return null;
}

/** Recognises a column header, whatever its letter case, accents, spaces and punctuation. */
export function matchHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const compactHeader = buildSearchText(header).replace(/[^a-z\d]/g, "");
  const name = compactHeader.replace(/\d/g, "");
  const kind = KINDS_BY_NAME.get(name);
  // In "Address 2 - City" the number names a second address; in "Address 2" it names a second line.
  const addressNumber = Number(/^address(\d)[a-z]/.exec(compactHeader)?.[1] ?? 1);
  const match = kind ? { kind, rank: addressNumber - 1 } : findQualifiedKind(name);
  return (
    match && {
      ...match,
      isNumbered: /\d$/.test(compactHeader),
      isLeadingFamilyName: LEADING_FAMILY_NAME_HEADERS.includes(name),
    }
  );
}
