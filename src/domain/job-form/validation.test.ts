import { parseDuration, parseQuantity } from "./validation";

test.each([
  ["2,5", 2.5],
  ["2.5", 2.5],
  [" 12 ", 12],
  [",5", 0.5],
  ["0.250", 0.25],
  ["1.125", 1.125],
  ["1000", 1000],
])("the quantity %p is %p", (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each(["", "0", "0,0", "-1", "1e3", "2 m", "1.2.3", "Infinity", "0.0000001"])("%p is not a quantity", (text) => {
  expect(parseQuantity(text)).toBeNull();
});

test.each(["1,000", "2.500"])("%p is refused because its separator may group thousands", (text) => {
  expect(parseQuantity(text)).toBeNull();
});

test.each([
  ["", "1", 1],
  ["3", "30", 210],
  ["", "90", 90],
  ["24", "", 1440],
])("%p hours and %p minutes are %p minutes", (hours, minutes, expected) => {
  expect(parseDuration({ hours, minutes })).toBe(expected);
});

test.each([
  ["", ""],
  ["0", "0"],
  ["24", "1"],
  ["1.5", ""],
  ["2", "-30"],
])("%p hours and %p minutes are not a duration", (hours, minutes) => {
  expect(parseDuration({ hours, minutes })).toBeNull();
});
