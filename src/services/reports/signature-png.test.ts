import sharp from "sharp";
import { createTestDevice } from "@tests/support/test-context";
import { renderSignaturePng } from "./signature-png";

const DIAGONAL_STROKE = [
  { x: 100, y: 50 },
  { x: 200, y: 90 },
];

async function renderImage(strokes) {
  const { skia } = await createTestDevice();
  const image = sharp(Buffer.from(renderSignaturePng(skia, strokes)));
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x, y) => Array.from(data).slice((y * info.width + x) * 4, (y * info.width + x + 1) * 4);
  return { width: info.width, height: info.height, getPixel };
}

test("the image is cropped to the ink, at three pixels a point", async () => {
  expect(await renderImage([DIAGONAL_STROKE])).toMatchObject({ width: 316, height: 136 });
});

test("the ink is dark on a transparent background", async () => {
  const { getPixel } = await renderImage([DIAGONAL_STROKE]);

  expect(getPixel(158, 68)).toEqual([0x14, 0x21, 0x3d, 255]);
  expect(getPixel(300, 5)).toEqual([0, 0, 0, 0]);
});

test("a tap leaves a dot", async () => {
  const { getPixel } = await renderImage([[{ x: 40, y: 40 }]]);

  expect(getPixel(8, 8)).toEqual([0x14, 0x21, 0x3d, 255]);
});
