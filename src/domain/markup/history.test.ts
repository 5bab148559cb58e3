import { addVersion, canRedo, canUndo, createHistory, getCurrentShapes, redoVersion, undoVersion } from "./history";

const RED_DOT = { type: "freehand", color: "red", points: [{ x: 0.5, y: 0.5 }] };
const BLUE_DOT = { ...RED_DOT, color: "blue" };
const EDITED_HISTORY = addVersion(createHistory([RED_DOT]), [BLUE_DOT]);

test("undo stops at the markup that the photo was opened with", () => {
  expect(getCurrentShapes(undoVersion(undoVersion(EDITED_HISTORY)))).toEqual([RED_DOT]);
});

test("redo restores the undone version", () => {
  expect(getCurrentShapes(redoVersion(undoVersion(EDITED_HISTORY)))).toEqual([BLUE_DOT]);
});

test("an edit after an undo cannot be followed by a redo", () => {
  expect(canRedo(addVersion(undoVersion(EDITED_HISTORY), []))).toBe(false);
});

test("an edit that changes nothing leaves nothing to undo", () => {
  expect(canUndo(addVersion(createHistory([RED_DOT]), [{ ...RED_DOT }]))).toBe(false);
});
