/** Leaves room for the other parts within the 255-byte limit of file systems, at 4 bytes a code point. */
const MAX_PART_LENGTH = 40;

function sanitizePart(part: string): string {
  const cleaned = part
    .normalize("NFC")
    .replace(/[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]/gu, " ")
    .replace(/\s+/g, " ");
  return [...cleaned.replace(/^[. ]+/, "")]
    .slice(0, MAX_PART_LENGTH)
    .join("")
    .replace(/[. ]+$/, "");
}

/** Builds `<part> - <part>.<extension>`, valid on iOS, Android and Windows. At most one part may be user text. */
export function buildFileName(parts: string[], extension: string): string {
  const sanitizedParts = parts.map(sanitizePart).filter((part) => part !== "");
  return `${sanitizedParts.join(" - ")}.${extension}`;
}
