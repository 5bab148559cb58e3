import fc from "fast-check";
import { getMarkupFont } from "@/services/fonts";
import { loadNodeSkia, nodeFontLoader } from "@dev/node/graphics";
import { getCanvasSize } from "./geometry";
import { findUnsupportedCharacters, layoutText } from "./text-layout";

let font;

beforeAll(async () => {
  font = await getMarkupFont({ skia: await loadNodeSkia(), fonts: nodeFontLoader });
});

function layoutLabel(text, image = { width: 1920, height: 2560 }, position = { x: 0, y: 0 }) {
  return layoutText({ type: "text", color: "red", position, text }, { size: getCanvasSize(image), font });
}

test("text wraps at spaces", () => {
  const { lines } = layoutLabel("Hairline crack runs from the window sill down to the skirting board");

  expect(lines).toEqual(["Hairline crack runs from the", "window sill down to the", "skirting board"]);
});

test("a word that is wider than the image is broken without losing a character", () => {
  const { lines } = layoutLabel("W".repeat(20));

  expect(lines).toEqual(["W".repeat(14), "W".repeat(6)]);
});

test("a label stays inside an image of any proportions", () => {
  const edge = fc.integer({ min: 1, max: 2560 });
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.string({ minLength: 1, maxLength: 200, size: "max" }),
      fc.record({ width: edge, height: edge }),
      fc.record({ x: coordinate, y: coordinate }),
      (text, image, position) => {
        const size = getCanvasSize(image);
        const { x, y, width, height } = layoutLabel(text, image, position).bounds;
        return Math.min(x, y, size.width - x - width, size.height - y - height) > -1e-6;
      },
    ),
    { seed: 3 },
  );
});

test("only characters without a glyph are reported, once each", () => {
  expect(findUnsupportedCharacters(font, "őűșțßœñ Ø22 ±1° 🔥🔥")).toEqual(["🔥"]);
});
