import { getDayInstant } from "./job-dates";

test("a picked day is stored as its local noon", () => {
  expect(getDayInstant(new Date(2027, 0, 8, 23, 59), null)).toBe(new Date(2027, 0, 8, 12).toISOString());
});

test("an end on the day of an afternoon start is not before that start", () => {
  const startAt = new Date(2027, 0, 8, 15, 30).toISOString();

  expect(getDayInstant(new Date(2027, 0, 8), startAt)).toBe(startAt);
});
