import { getMarkupFont } from "@/services/fonts";
import { loadNodeSkia, nodeFontLoader } from "@dev/node/graphics";
import { findShapeIndex } from "./hit-test";
import { extendShape, isAccidentalShape, moveShape, startShape } from "./shape-editing";

const DISPLAY_SIZE = { width: 400, height: 400 };
const RECTANGLE = { type: "rectangle", color: "red", start: { x: 0.2, y: 0.2 }, end: { x: 0.8, y: 0.6 } };

let metrics;

beforeAll(async () => {
  const font = await getMarkupFont({ skia: await loadNodeSkia(), fonts: nodeFontLoader });
  metrics = { size: { width: 1000, height: 1000 }, font };
});

describe("drawing", () => {
  test("a drag that leaves the image ends at its edge", () => {
    const arrow = extendShape(startShape("arrow", "red", { x: 0.5, y: 0.5 }), { x: 1.4, y: -0.2 }, DISPLAY_SIZE);

    expect(arrow.end).toEqual({ x: 1, y: 0 });
  });

  test.each([
    [400, 1],
    [3200, 2],
  ])("a short freehand move on an image %i points wide leaves %i samples", (side, sampleCount) => {
    const dot = startShape("freehand", "red", { x: 0.5, y: 0.5 });

    const line = extendShape(dot, { x: 0.502, y: 0.5 }, { width: side, height: side });

    expect(line.points).toHaveLength(sampleCount);
  });

  test.each([
    [400, true],
    [3200, false],
  ])("a tiny circle on an image %i points wide is accidental: %s", (side, expected) => {
    const circle = { type: "circle", color: "red", start: { x: 0.5, y: 0.5 }, end: { x: 0.51, y: 0.51 } };

    expect(isAccidentalShape(circle, { width: side, height: side })).toBe(expected);
  });
});

describe("moving", () => {
  test("a shape stops at the edge and keeps its size", () => {
    const moved = moveShape(RECTANGLE, { x: 0.5, y: -0.5 }, metrics);

    expect(moved).toMatchObject({ start: { x: 0.4, y: 0 }, end: { x: 1, y: 0.4 } });
  });

  test("a label moves from where it is drawn, not from a position that it overflows", () => {
    const label = { type: "text", color: "red", position: { x: 0, y: 1 }, text: "Leak" };

    expect(moveShape(label, { x: 0, y: -0.1 }, metrics).position).toEqual({ x: 0, y: 0.822 });
  });
});

describe("selecting", () => {
  const arrow = { type: "arrow", color: "red", start: { x: 0.3, y: 0.3 }, end: { x: 0.5, y: 0.5 } };
  const options = { tolerance: 30, includesInterior: true };

  test.each([
    ["a line inside a later rectangle", { x: 0.41, y: 0.4 }, 0],
    ["the rectangle's line", { x: 0.82, y: 0.4 }, 1],
    ["the rectangle's interior", { x: 0.7, y: 0.4 }, 1],
    ["an empty area", { x: 0.5, y: 0.9 }, null],
  ])("a tap on %s selects the expected shape", (_name, point, expectedIndex) => {
    expect(findShapeIndex([arrow, RECTANGLE], point, metrics, options)).toBe(expectedIndex);
  });

  test("the top one of two equal shapes is selected", () => {
    expect(findShapeIndex([arrow, arrow], { x: 0.4, y: 0.4 }, metrics, options)).toBe(1);
  });

  test("the interior is ignored on request, so that text can be placed in it", () => {
    expect(
      findShapeIndex([RECTANGLE], { x: 0.5, y: 0.4 }, metrics, { ...options, includesInterior: false }),
    ).toBeNull();
  });
});
