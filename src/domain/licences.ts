export interface LicenceEntry {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** Index into `LicenceCatalogue.texts`, where identical texts are stored once. */
  textIndex: number;
}

export interface LicenceCatalogue {
  entries: LicenceEntry[];
  texts: string[];
}

/** Joins the hard-wrapped lines of each paragraph, so that a licence file wraps to a phone's width. */
export function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}
