import { isSameDay } from "date-fns/isSameDay";
import { set } from "date-fns/set";

/**
 * Returns the instant to store for a picked start or end day. Local noon stays on that day in nearby time zones.
 * The day of `otherBound` reuses that instant, so that a one-day job never ends before it starts.
 */
export function getDayInstant(day: Date, otherBound: string | null): string {
  if (otherBound !== null && isSameDay(day, otherBound)) {
    return otherBound;
  }
  return set(day, { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 }).toISOString();
}
