import sharp from "sharp";

/** Returns `{ data, width, height, channels }`, as `readPdfImages` does. `source` is a path or encoded bytes. */
export async function decodeImage(source) {
  const { data, info } = await sharp(source).raw().toBuffer({ resolveWithObject: true });
  return { data, ...info };
}

/** A grey JPEG, on which every coloured pixel is markup. */
export function createGreyJpeg(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "#808080" } })
    .jpeg()
    .toBuffer();
}

function findBounds({ data, width, height, channels }, isMatch) {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const offset = (y * width + x) * channels;
      if (isMatch(data[offset], data[offset + 1], data[offset + 2])) {
        bounds.left = Math.min(bounds.left, x);
        bounds.top = Math.min(bounds.top, y);
        bounds.right = Math.max(bounds.right, x + 1);
        bounds.bottom = Math.max(bounds.bottom, y + 1);
      }
    }
  }
  return bounds.left === Infinity ? null : bounds;
}

/** Returns the centre of the red markup as fractions of the photo, ignoring black bars around it; null without any. */
export function findRedMarkCenter(image) {
  const mark = findBounds(image, (red, green, blue) => red - green > 70 && red - blue > 70);
  const photo = findBounds(image, (red) => red > 64);
  return (
    mark && {
      x: ((mark.left + mark.right) / 2 - photo.left) / (photo.right - photo.left),
      y: ((mark.top + mark.bottom) / 2 - photo.top) / (photo.bottom - photo.top),
    }
  );
}
