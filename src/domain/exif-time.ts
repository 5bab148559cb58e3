import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

const DATE_TIME_PATTERN = /^([12]\d{3}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d/;

/**
 * Converts EXIF `DateTimeOriginal` to a UTC instant, or returns null when it is missing or not a date.
 * Without a valid `utcOffset`, the time is read in the device's time zone.
 */
export function parseExifTime(dateTime: string | null, utcOffset: string | null): string | null {
  const match = dateTime?.match(DATE_TIME_PATTERN);
  if (!match) {
    return null;
  }
  const [, year, month, day, time] = match;
  const offset = utcOffset?.match(UTC_OFFSET_PATTERN)?.[0] ?? "";
  const date = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  return isValid(date) ? date.toISOString() : null;
}
