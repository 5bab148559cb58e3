import { listPendingImports } from "@/db/pending-photos";
import { expectConsistentStorage } from "@tests/support/faults";
import { createTestJob } from "@tests/support/fixtures";
import { listPhotoWidths, pickImagesOfWidths, takeShot, writeImageFile } from "@tests/support/photo-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { addPhotos } from "./add-photos";
import { addCameraShot } from "./camera-shots";
import { getJobQueueState, stopImports, subscribeToPhotoQueue, waitForPhotoQueue } from "./photo-queue";

let context;
let job;
let images;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context);
  images = await pickImagesOfWidths(context, [10, 20, 30]);
});

test("decodes one image at a time", async () => {
  const { resizeImage } = context.device.imageResizer;
  const events = [];
  context.device.imageResizer.resizeImage = (...parameters) => {
    events.push("start");
    return resizeImage(...parameters).finally(() => events.push("end"));
  };

  await Promise.all(images.map((image) => addPhotos(context, job.id, [image])));

  expect(events).toEqual(["start", "end", "start", "end", "start", "end"]);
});

test("counts processed and queued photos", async () => {
  const result = addPhotos(context, job.id, images);
  const counts = [];
  subscribeToPhotoQueue(context, () => {
    const { processedCount, queuedPhotos } = getJobQueueState(context, job.id);
    counts.push([processedCount, queuedPhotos.length]);
  });

  await result;

  expect(counts).toEqual([
    [1, 2],
    [2, 1],
    [0, 0],
  ]);
});

test("waitForPhotoQueue also waits for photos that are queued while it waits", async () => {
  void addPhotos(context, job.id, images.slice(0, 1));
  const idle = waitForPhotoQueue(context, job.id);
  void addPhotos(context, job.id, images.slice(1));

  await idle;

  expect(await listPhotoWidths(context, job.id)).toEqual([10, 20, 30]);
});

test("stopImports cancels imports and keeps camera shots", async () => {
  const cameraShot = await takeShot(context, job.id, { path: await writeImageFile(context, { width: 99 }) });
  const results = Promise.all([addPhotos(context, job.id, images), addCameraShot(context, cameraShot)]);

  stopImports(context, job.id);
  await results;

  expect(await listPhotoWidths(context, job.id)).toEqual([99]);
});

test("an import that is stopped during its resize leaves nothing behind", async () => {
  const { resizeImage } = context.device.imageResizer;
  context.device.imageResizer.resizeImage = (...parameters) => {
    stopImports(context, job.id);
    return resizeImage(...parameters);
  };

  expect(await addPhotos(context, job.id, images)).toEqual({ photoIds: [], failures: [] });
  expect(await listPendingImports(context.database)).toEqual([]);
  await expectConsistentStorage(context);
});
