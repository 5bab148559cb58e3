import { getPrintCopyOptions } from "./print-resolution";

const TWO_INCHES = 192;

function createElement(originalEdge) {
  return { width: TWO_INCHES / 2, height: TWO_INCHES, photo: { width: originalEdge / 2, height: originalEdge } };
}

test.each([
  [1, 520],
  [30, 440],
  [100, 380],
  [300, 320],
])("in a report of %i photos, two printed inches have %i pixels", (photoCount, expectedEdge) => {
  expect(getPrintCopyOptions(createElement(2560), photoCount).maxEdge).toBe(expectedEdge);
});

test("a small original is not enlarged", () => {
  expect(getPrintCopyOptions(createElement(200), 1).maxEdge).toBe(200);
});
