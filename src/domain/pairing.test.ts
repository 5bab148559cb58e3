import { getPairNumbers, suggestPair } from "./pairing";

const MORNING = "2027-01-10T08:00:00.000Z";
const EVENING = "2027-01-10T18:00:00.000Z";

test("suggests the photo taken first as the before photo", () => {
  const newer = { takenAt: EVENING, addedAt: EVENING, sortOrder: 0 };
  const older = { takenAt: MORNING, addedAt: EVENING, sortOrder: 1 };

  expect(suggestPair(newer, older)).toEqual({ before: older, after: newer });
});

test("compares the time added when the capture time is unknown", () => {
  const newer = { takenAt: EVENING, addedAt: EVENING, sortOrder: 0 };
  const older = { takenAt: null, addedAt: MORNING, sortOrder: 1 };

  expect(suggestPair(newer, older)).toEqual({ before: older, after: newer });
});

test("follows the job's order when the times are equal", () => {
  const second = { takenAt: MORNING, sortOrder: 1 };
  const first = { takenAt: MORNING, sortOrder: 0 };

  expect(suggestPair(second, first)).toEqual({ before: first, after: second });
});

test("numbers pairs by their first photo", () => {
  const photos = ["b", null, "a", "b", "a"].map((pairId) => ({ pairId }));

  expect(Object.fromEntries(getPairNumbers(photos))).toEqual({ b: 1, a: 2 });
});
