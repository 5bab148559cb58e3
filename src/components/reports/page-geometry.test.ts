import { getCurrentPageIndex, getPageGeometry, getZoomedOffset } from "./page-geometry";

test("a page fits the viewport inside the screen margin, and doubles at zoom 2", () => {
  const pageSize = { width: 800, height: 1200 };

  expect(getPageGeometry(pageSize, 432, 1)).toEqual({
    contentWidth: 432,
    pageWidth: 400,
    pageHeight: 600,
    cellHeight: 612,
  });
  expect(getPageGeometry(pageSize, 432, 2)).toEqual({
    contentWidth: 864,
    pageWidth: 800,
    pageHeight: 1200,
    cellHeight: 1224,
  });
});

test("zooming keeps the content under the focal point in place", () => {
  expect(getZoomedOffset({ x: 0, y: 500 }, { x: 100, y: 200 }, 2)).toEqual({ x: 100, y: 1200 });
});

test.each([
  [-400, 0],
  [199, 0],
  [200, 1],
  [5000, 2],
])("at scroll offset %d the current page has index %d", (scrollY, expectedIndex) => {
  expect(getCurrentPageIndex(scrollY, { viewportHeight: 600, cellHeight: 500, pageCount: 3 })).toBe(expectedIndex);
});
