import { readdir, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createGreyJpeg, decodeImage, findRedMarkCenter } from "@tests/support/read-pixels";
import { createTestContext } from "@tests/support/test-context";
import { getStoredFileUri } from "../storage/stored-files";
import { deletePhotos } from "./delete-photos";
import { setPhotoMarkup } from "./edit-photo";
import { getPhotoCopyUri } from "./photo-copies";

const OPTIONS = { maxEdge: 600, quality: 0.8 };
const CORNERS = { start: { x: 0.6, y: 0.2 }, end: { x: 0.8, y: 0.4 } };
const CIRCLE = { type: "circle", color: "red", ...CORNERS };

async function arrangePhoto(fields) {
  const context = await createTestContext();
  const job = await createTestJob(context);
  return { context, photo: await createTestPhoto(context, job.id, fields) };
}

async function arrangeGreyPhoto(width, height, markup) {
  const { context, photo } = await arrangePhoto({ width, height, markup });
  await context.device.files.writeBytes(getStoredFileUri(context, photo.filePath), await createGreyJpeg(width, height));
  return { context, photo };
}

async function readCopy(context, photo) {
  return decodeImage(fileURLToPath(await getPhotoCopyUri(context, photo, OPTIONS)));
}

async function listCachedFiles({ device }) {
  const entries = await readdir(fileURLToPath(device.files.cacheDirectory), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

test.each([
  ["portrait", 1920, 2560],
  ["landscape", 2560, 1920],
  ["panorama", 2560, 640],
])("a mark keeps its position on a %s copy", async (_name, width, height) => {
  const { context, photo } = await arrangeGreyPhoto(width, height, [CIRCLE]);

  const center = findRedMarkCenter(await readCopy(context, photo));

  expect(center).toEqual({ x: expect.closeTo(0.7, 2), y: expect.closeTo(0.3, 2) });
});

test.each([
  { type: "arrow", color: "red", ...CORNERS },
  { type: "rectangle", color: "red", ...CORNERS },
  { type: "freehand", color: "red", points: [CORNERS.start, CORNERS.end] },
  { type: "freehand", color: "red", points: [{ x: 0.7, y: 0.3 }] },
  { type: "text", color: "red", position: { x: 0.64, y: 0.26 }, text: "Leak" },
])("a $type mark is drawn on the copy", async (shape) => {
  const { context, photo } = await arrangeGreyPhoto(800, 600, [shape]);

  const center = findRedMarkCenter(await readCopy(context, photo));

  expect(center).toEqual({ x: expect.closeTo(0.7, 1), y: expect.closeTo(0.3, 1) });
});

test("a copy is downscaled to maxEdge", async () => {
  const { context, photo } = await arrangeGreyPhoto(1920, 2560, []);

  expect(await readCopy(context, photo)).toMatchObject({ width: 450, height: 600 });
});

test("concurrent and later calls share one build", async () => {
  const { context, photo } = await arrangePhoto();
  const resizeImage = jest.spyOn(context.device.imageResizer, "resizeImage");

  await Promise.all(Array.from({ length: 5 }, () => getPhotoCopyUri(context, photo, OPTIONS)));
  await getPhotoCopyUri(context, photo, OPTIONS);

  expect(resizeImage).toHaveBeenCalledTimes(1);
});

test("at most three images are decoded at a time", async () => {
  const { context, photo } = await arrangePhoto();
  const { resizeImage } = context.device.imageResizer;
  const activeCounts = [];
  let activeCount = 0;
  context.device.imageResizer.resizeImage = (...parameters) => {
    activeCounts.push(++activeCount);
    return resizeImage(...parameters).finally(() => activeCount--);
  };

  await Promise.all(
    Array.from({ length: 10 }, (_, index) => getPhotoCopyUri(context, photo, { ...OPTIONS, maxEdge: 50 + index })),
  );

  expect(Math.max(...activeCounts)).toBeLessThanOrEqual(3);
});

test("a cancelled call builds nothing", async () => {
  const { context, photo } = await arrangePhoto();

  await expect(getPhotoCopyUri(context, photo, { ...OPTIONS, signal: AbortSignal.abort() })).rejects.toThrow(
    "cancelled",
  );

  expect(await listCachedFiles(context)).toEqual([]);
});

test("a copy is rebuilt after the system empties the cache", async () => {
  const { context, photo } = await arrangeGreyPhoto(800, 600, []);
  await getPhotoCopyUri(context, photo, OPTIONS);

  await context.device.files.deleteDirectory(context.device.files.cacheDirectory);

  expect((await readCopy(context, photo)).width).toBe(600);
});

test("a copy that a power loss left empty is rebuilt", async () => {
  const { context, photo } = await arrangeGreyPhoto(800, 600, []);

  await writeFile(fileURLToPath(await getPhotoCopyUri(context, photo, OPTIONS)), "");

  expect((await readCopy(context, photo)).width).toBe(600);
});

test("a failed build leaves no file", async () => {
  const { context, photo } = await arrangePhoto({ markup: [CIRCLE] });
  jest.spyOn(context.device.files, "writeBytes").mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(getPhotoCopyUri(context, photo, OPTIONS)).rejects.toThrow("ENOSPC");

  expect(await listCachedFiles(context)).toEqual([]);
});

test("a missing original is reported to the user", async () => {
  const { context, photo } = await arrangePhoto();

  await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));

  await expect(getPhotoCopyUri(context, photo, OPTIONS)).rejects.toMatchObject({
    messageKey: "markup:errors.photoMissing",
  });
});

test("changed markup gets its own copy", async () => {
  const { context, photo } = await arrangeGreyPhoto(800, 600, [CIRCLE]);
  await getPhotoCopyUri(context, photo, OPTIONS);

  const copy = await readCopy(context, { ...photo, markup: [{ ...CIRCLE, color: "blue" }] });

  expect(findRedMarkCenter(copy)).toBeNull();
});

test("saving new markup deletes the outdated copies", async () => {
  const { context, photo } = await arrangePhoto();
  await getPhotoCopyUri(context, photo, OPTIONS);

  await setPhotoMarkup(context, photo.id, [CIRCLE]);

  expect(await listCachedFiles(context)).toEqual([]);
});

test("deleting a photo deletes its copies", async () => {
  const { context, photo } = await arrangePhoto();
  await getPhotoCopyUri(context, photo, OPTIONS);

  await deletePhotos(context, [photo.id]);

  expect(await listCachedFiles(context)).toEqual([]);
});

test("a photo that is deleted during a build leaves no copy", async () => {
  const { context, photo } = await arrangePhoto();
  const { resizeImage } = context.device.imageResizer;
  context.device.imageResizer.resizeImage = (...parameters) =>
    resizeImage(...parameters).finally(() => deletePhotos(context, [photo.id]));

  await expect(getPhotoCopyUri(context, photo, OPTIONS)).rejects.toThrow("photoMissing");

  expect(await listCachedFiles(context)).toEqual([]);
});
