import { normalizeLine } from "@/domain/customer";

const MAX_SAMPLE_LENGTH = 70;

/** Joins the first values into one short line. */
export function buildSampleText(values: string[]): string {
  const text = values
    .map((value) => normalizeLine(value.slice(0, MAX_SAMPLE_LENGTH + 1)))
    .filter((value) => value !== "")
    .join(" · ");
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH).trimEnd()}…` : text;
}
