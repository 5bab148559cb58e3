import { getDropIndex, getRowShift } from "./row-drag";

const DRAG = { rowHeights: [50, 50, 100, 50], fromIndex: 1 };

test.each([
  [0, 1],
  [49, 1],
  [51, 2],
  [126, 3],
  [-26, 0],
  [-900, 0],
  [900, 3],
])("an offset of %p drops the second row at index %p", (offset, expected) => {
  expect(getDropIndex(DRAG, offset)).toBe(expected);
});

test("only the passed rows move, by the height of the dragged row", () => {
  const shifts = [-1, 0, 1, 2, 3, 4].map((index) => getRowShift(DRAG, 3, index));

  expect(shifts).toEqual([0, 0, 0, -50, -50, 0]);
});
