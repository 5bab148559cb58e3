import { UserError } from "../errors";

/** Offered to the user for a file that is not UTF-8. */
const LEGACY_ENCODINGS = ["windows-1252", "windows-1250"] as const;
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];

const SAMPLE_WORD_COUNT = 8;
const MAX_SAMPLE_LENGTH = 120;

/** The file has no UTF-16 byte-order mark and is not valid UTF-8, so the user must name its encoding. */
export class UnknownEncodingError extends UserError {
  constructor() {
    super("customers:import.errors.unknownEncoding");
    this.name = "UnknownEncodingError";
  }
}

export function getUtf16Encoding(bytes: Uint8Array): "utf-16le" | "utf-16be" | null {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    return "utf-16le";
  }
  return bytes[0] === 0xfe && bytes[1] === 0xff ? "utf-16be" : null;
}

/** A UTF-16 byte-order mark takes precedence over `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: string = "utf-8"): string {
  const utf16Encoding = getUtf16Encoding(bytes);
  const decoder = new TextDecoder(utf16Encoding ?? encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw utf16Encoding ? new UserError("customers:import.errors.damagedFile") : new UnknownEncodingError();
  }
}

export interface EncodingSample {
  encoding: LegacyEncoding;
  text: string;
}

/** Returns the same words of the file in each legacy encoding. Words on which the encodings differ come first. */
export function buildEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const wordLists = LEGACY_ENCODINGS.map((encoding) => {
    const words = decodeText(bytes, encoding).split(/[ \t\r\n,;"|]+/);
    return words.filter((word) => /[^ -~]/.test(word));
  });
  const [westernWords = [], centralWords = []] = wordLists;
  const indices = [...new Map(westernWords.map((word, index) => [word, index])).values()];
  const sampleIndices = [
    ...indices.filter((index) => westernWords[index] !== centralWords[index]),
    ...indices.filter((index) => westernWords[index] === centralWords[index]),
  ].slice(0, SAMPLE_WORD_COUNT);

  return LEGACY_ENCODINGS.map((encoding, encodingIndex) => {
    const words = sampleIndices.map((index) => wordLists[encodingIndex]?.[index]);
    return { encoding, text: words.join(", ").slice(0, MAX_SAMPLE_LENGTH) };
  });
}
