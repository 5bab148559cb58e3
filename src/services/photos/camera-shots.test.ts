import { getPhoto, listJobPhotos } from "@/db/photos";
import { expectConsistentStorage, runWithEveryFault } from "@tests/support/faults";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { fillJob, pickImage, takeShot, writeUnreadableFile } from "@tests/support/photo-fixtures";
import { createTestContext, restartContext } from "@tests/support/test-context";
import { addPhotos } from "./add-photos";
import { addCameraShot, discardFailedShot, retryFailedShots, shareFailedShot } from "./camera-shots";
import { deletePhotos } from "./delete-photos";
import { openCamera } from "./open-picker";
import { getJobQueueState } from "./photo-queue";
import { resumePhotoQueue } from "./resume-photo-queue";

describe("a camera shot", () => {
  let context;
  let job;

  beforeEach(async () => {
    context = await createTestContext();
    job = await createTestJob(context);
  });

  async function addUnreadableShot() {
    await addCameraShot(context, await takeShot(context, job.id, { path: await writeUnreadableFile(context) }));
    return getJobQueueState(context, job.id).failedShots[0];
  }

  test("becomes a photo with the announced id and a capture time", async () => {
    const onPhotoId = jest.fn();

    await addCameraShot(context, await takeShot(context, job.id, { onPhotoId }));

    expect(await listJobPhotos(context.database, job.id)).toMatchObject([
      { id: onPhotoId.mock.calls[0][0], takenAt: expect.any(String) },
    ]);
  });

  test("is paired as the after photo of beforePhotoId", async () => {
    const before = await createTestPhoto(context, job.id);

    await addCameraShot(context, await takeShot(context, job.id, { beforePhotoId: before.id }));

    const photos = await listJobPhotos(context.database, job.id);
    expect(photos).toMatchObject([{ pairRole: "before" }, { pairRole: "after", pairId: photos[0].pairId }]);
  });

  test("is added unpaired when its before photo was deleted", async () => {
    const before = await createTestPhoto(context, job.id);
    const cameraShot = await takeShot(context, job.id, { beforePhotoId: before.id });
    await deletePhotos(context, [before.id]);

    await addCameraShot(context, cameraShot);

    expect(await getPhoto(context.database, cameraShot.shot.id)).toMatchObject({ pairId: null });
  });

  test("that is waiting keeps an import from taking the job's last slot", async () => {
    await fillJob(context, job.id, 299);
    await addUnreadableShot();

    const { failures } = await addPhotos(context, job.id, [await pickImage(context)]);

    expect(failures).toMatchObject([{ origin: "library", reason: "limitReached" }]);
  });

  test("that meets the photo limit waits, and is added once there is room", async () => {
    const cameraShot = await takeShot(context, job.id);
    const [photo] = await fillJob(context, job.id, 300);
    const { failures } = await addCameraShot(context, cameraShot);
    await deletePhotos(context, [photo.id]);

    const { photoIds } = await retryFailedShots(context, job.id);

    expect(failures).toMatchObject([{ origin: "camera", reason: "limitReached" }]);
    expect(photoIds).toEqual([cameraShot.shot.id]);
  });

  test("that cannot be resized is still waiting after a restart", async () => {
    await addUnreadableShot();

    const restartedContext = await restartContext(context);
    await resumePhotoQueue(restartedContext);

    expect(getJobQueueState(restartedContext, job.id).failedShots).toMatchObject([{ reason: "unreadable" }]);
    await expectConsistentStorage(restartedContext);
  });

  test("that cannot be resized can be shared as the camera wrote it", async () => {
    await shareFailedShot(context, await addUnreadableShot());

    const bytes = await context.device.files.readBytes(context.device.script.sharedFiles[0].uri);
    expect(new TextDecoder().decode(bytes)).toBe("not an image");
  });

  test("that is discarded leaves no file", async () => {
    await discardFailedShot(context, await addUnreadableShot());

    expect(await context.device.files.listDirectory(`${context.dataDirectory}/captures`)).toEqual([]);
    await expectConsistentStorage(context);
  });

  test("whose row could not be written survives the next camera launch and a restart", async () => {
    const cameraShot = await takeShot(context, job.id);
    jest.spyOn(context.database, "runTransaction").mockRejectedValueOnce(new Error("database or disk is full"));
    await addCameraShot(context, cameraShot);
    await openCamera(context, job.id);

    const { photoIds } = await resumePhotoQueue(await restartContext(context));

    expect(photoIds).toEqual([cameraShot.shot.id]);
  });
});

describe("a camera shot with a fault at every write", () => {
  async function arrange(context) {
    const job = await createTestJob(context);
    return { job, cameraShot: await takeShot(context, job.id) };
  }

  test("is added by a retry after a failed write", async () => {
    await runWithEveryFault("fail", {
      arrange,
      async act(context, { job, cameraShot }) {
        await addCameraShot(context, cameraShot);
        await retryFailedShots(context, job.id);
      },
      async verify(context, { arranged: { job, cameraShot } }) {
        expect(await listJobPhotos(context.database, job.id)).toMatchObject([{ id: cameraShot.shot.id }]);
      },
    });
  });

  test("is added at start-up after any kill that follows its move out of the cache", async () => {
    await runWithEveryFault("kill", {
      arrange,
      act: (context, { cameraShot }) => addCameraShot(context, cameraShot),
      recover: resumePhotoQueue,
      async verify(context, { arranged: { job, cameraShot } }) {
        const isInCache = (await context.device.files.getFileSize(cameraShot.cacheUri)) !== null;
        expect(await listJobPhotos(context.database, job.id)).toHaveLength(isInCache ? 0 : 1);
      },
    });
  });
});
