import { listJobPhotos } from "@/db/photos";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { listPhotoWidths, takeShot, writeImageFile } from "@tests/support/photo-fixtures";
import { createTestContext, restartContext } from "@tests/support/test-context";
import { persistShot } from "./camera-shots";
import { openCamera, openLibrary } from "./open-picker";
import { recoverPickerResult, resumePhotoQueue } from "./resume-photo-queue";

let context;
let job;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context);
});

/** Runs `openPicker` until the picker shows, then restarts the app, as Android may. */
async function restartBehindPicker(openPicker) {
  await new Promise((notifyOpened) => {
    const waitForever = () => new Promise(() => notifyOpened());
    Object.assign(context.device.photoPicker, { takePhoto: waitForever, pickImages: waitForever });
    void openPicker();
  });
  context = await restartContext(context);
}

async function holdPickerResult(widths) {
  context.device.script.pendingImagePaths = await Promise.all(
    widths.map((width) => writeImageFile(context, { width })),
  );
}

test("recovers an after photo that Android held while the app was killed", async () => {
  const before = await createTestPhoto(context, job.id);
  await restartBehindPicker(() => openCamera(context, job.id, { beforePhotoId: before.id }));
  await holdPickerResult([10]);

  await resumePhotoQueue(context);

  expect(await listJobPhotos(context.database, job.id)).toMatchObject([
    { pairRole: "before" },
    { pairRole: "after", width: 10 },
  ]);
});

test("recovers a library selection that Android held while the app was killed", async () => {
  await restartBehindPicker(() => openLibrary(context, job.id));
  await holdPickerResult([20, 10]);

  await resumePhotoQueue(context);

  expect(await listPhotoWidths(context, job.id)).toEqual([20, 10]);
});

test("recovers a result that arrives after start-up", async () => {
  await restartBehindPicker(() => openCamera(context, job.id));
  await resumePhotoQueue(context);
  await holdPickerResult([10]);

  await recoverPickerResult(context);

  expect(await listPhotoWidths(context, job.id)).toEqual([10]);
});

test("ignores the result of a picker that no job opened", async () => {
  await holdPickerResult([10]);

  expect(await resumePhotoQueue(context)).toEqual({ photoIds: [], failures: [] });
});

test("adds a pending shot once when it is called twice", async () => {
  await persistShot(context, await takeShot(context, job.id));
  context = await restartContext(context);

  await Promise.all([resumePhotoQueue(context), resumePhotoQueue(context)]);

  expect(await listPhotoWidths(context, job.id)).toEqual([40]);
});
