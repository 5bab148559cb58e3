import { getImageRect, getSwipeTargetIndex, NO_ZOOM, panZoom, scaleZoom, toggleZoom, toImagePoint } from "./viewport";

const LAYOUT = { view: { width: 400, height: 500 }, image: { width: 2560, height: 1920 } };

test("an image without zoom is fitted and centred", () => {
  expect(getImageRect(NO_ZOOM, LAYOUT)).toEqual({ x: 0, y: 100, width: 400, height: 300 });
});

test("zooming keeps the same part of the image under the fingers", () => {
  const focalPoint = { x: 100, y: 220 };

  const zoom = scaleZoom(NO_ZOOM, 4, focalPoint, LAYOUT);

  expect(toImagePoint(focalPoint, getImageRect(zoom, LAYOUT))).toEqual({ x: 0.25, y: 0.4 });
});

test.each([
  [0.2, 1],
  [50, 8],
])("a pinch by %d ends at scale %d", (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }, LAYOUT).scale).toBe(expectedScale);
});

test("panning stops at the image's edge", () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 5000, y: 5000 }, LAYOUT);

  expect(getImageRect(zoom, LAYOUT)).toMatchObject({ x: 0, y: 0 });
});

test("a double tap on a zoomed image fits it again", () => {
  expect(toggleZoom({ scale: 2, x: 30, y: 0 }, { x: 0, y: 0 }, LAYOUT)).toEqual(NO_ZOOM);
});

test.each([
  ["a long drag to the left", 1, -0.5, 0, 2],
  ["a short flick to the right", 1, 0.1, 2, 0],
  ["a short, slow drag", 1, -0.1, 0, 1],
  ["a drag beyond the last page", 2, -0.9, 0, 2],
])("%s ends on the expected page", (_name, index, translation, velocity, expectedIndex) => {
  expect(getSwipeTargetIndex(index, 3, translation, velocity)).toBe(expectedIndex);
});
