import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createGreyJpeg, decodeImage, findRedMarkCenter } from "@tests/support/read-pixels";
import { createTestContext } from "@tests/support/test-context";
import { getStoredFileUri } from "../storage/stored-files";
import { sharePhoto } from "./share-photo";

const CIRCLE = { type: "circle", color: "red", start: { x: 0.1, y: 0.1 }, end: { x: 0.3, y: 0.5 } };

async function arrangePhoto(fields) {
  const context = await createTestContext();
  const job = await createTestJob(context, { title: "Flat 2/3: boiler" });
  return { context, photo: await createTestPhoto(context, job.id, fields) };
}

function getSharedUri({ device }) {
  return device.script.sharedFiles[0].uri;
}

test("the shared copy has the markup and the photo's full size", async () => {
  const { context, photo } = await arrangePhoto({ width: 1600, height: 1200, markup: [CIRCLE] });
  await context.device.files.writeBytes(getStoredFileUri(context, photo.filePath), await createGreyJpeg(1600, 1200));

  await sharePhoto(context, photo, 1);

  const image = await decodeImage(fileURLToPath(getSharedUri(context)));
  expect({ width: image.width, ...findRedMarkCenter(image) }).toEqual({
    width: 1600,
    x: expect.closeTo(0.2, 2),
    y: expect.closeTo(0.3, 2),
  });
});

test("a photo without markup is shared without being encoded again", async () => {
  const { context, photo } = await arrangePhoto();

  await sharePhoto(context, photo, 1);

  expect(await context.device.files.hashFile(getSharedUri(context))).toBe(photo.sha256);
});

test("the shared file is named after the job", async () => {
  const { context, photo } = await arrangePhoto();

  await sharePhoto(context, photo, 4);

  expect(basename(fileURLToPath(getSharedUri(context)))).toBe("Flat 2 3 boiler - 4.jpg");
});
