import { addScrollDistance, getAutoScrollSpeed } from "./auto-scroll";

const VIEWPORT = { top: 100, bottom: 700 };

test.each([
  ["in the middle", 400, 50, 0],
  ["halfway into the bottom edge", 664, 50, 450],
  ["below the viewport", 800, 50, 900],
  ["at the top edge", 100, -50, -900],
  ["that moves away from the nearby edge", 110, 5, 0],
  ["that has not moved", 690, 0, 0],
])("the speed for a finger %s", (_description, pointerY, translationY, expected) => {
  expect(getAutoScrollSpeed(pointerY, translationY, VIEWPORT)).toBe(expected);
});

test.each([
  [500, 40, 540],
  [890, 40, 900],
  [310, -40, 300],
  [100, -40, 100],
  [1000, 40, 1000],
])("scrolling from %p by %p within content from 300 to 1500 ends at %p", (offset, distance, expected) => {
  expect(addScrollDistance(offset, distance, { top: 300, bottom: 1500 }, 600)).toBe(expected);
});
