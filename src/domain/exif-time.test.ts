import { parseExifTime } from "./exif-time";

test.each([
  ["+02:00", "2026-07-04T12:30:15.000Z"],
  ["-05:30", "2026-07-04T20:00:15.000Z"],
])("applies the UTC offset %s", (utcOffset, expected) => {
  expect(parseExifTime("2026:07:04 14:30:15", utcOffset)).toBe(expected);
});

test.each([null, "   :  ", "+99:00"])("reads the time in the device's zone when the offset is %p", (utcOffset) => {
  expect(parseExifTime("2026:07:04 14:30:15", utcOffset)).toBe(new Date(2026, 6, 4, 14, 30, 15).toISOString());
});

test.each([null, "", "0000:00:00 00:00:00", "    :  :     :  :  ", "2026:02:30 10:00:00", "2026:07:04 25:00:00"])(
  "returns null for %p",
  (dateTime) => {
    expect(parseExifTime(dateTime, "+02:00")).toBeNull();
  },
);
