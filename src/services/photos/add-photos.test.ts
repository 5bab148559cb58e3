import sharp from "sharp";
import { getJob } from "@/db/jobs";
import { listPendingImports } from "@/db/pending-photos";
import { getPhoto, listJobPhotos } from "@/db/photos";
import { createPickedImage } from "@dev/node/system-script";
import { expectConsistentStorage, runWithEveryFault } from "@tests/support/faults";
import { createTestJob } from "@tests/support/fixtures";
import {
  fillJob,
  listPhotoWidths,
  pickImage,
  pickImagesOfWidths,
  writeUnreadableFile,
} from "@tests/support/photo-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { deleteJob } from "../jobs/delete-job";
import { getStoredFileUri } from "../storage/stored-files";
import { addPhotos } from "./add-photos";
import { resumePhotoQueue } from "./resume-photo-queue";

describe("addPhotos", () => {
  let context;
  let job;

  beforeEach(async () => {
    context = await createTestContext();
    job = await createTestJob(context);
  });

  async function importPhoto(imageOptions) {
    const { photoIds } = await addPhotos(context, job.id, [await pickImage(context, imageOptions)]);
    return getPhoto(context.database, photoIds[0]);
  }

  test("appends the photos in selection order", async () => {
    await importPhoto({ width: 10 });

    await addPhotos(context, job.id, await pickImagesOfWidths(context, [30, 20, 40]));

    expect(await listPhotoWidths(context, job.id)).toEqual([10, 30, 20, 40]);
  });

  test("moves a draft job to in progress", async () => {
    await importPhoto();

    expect(await getJob(context.database, job.id)).toMatchObject({ status: "in_progress" });
  });

  test("limits the long edge to 2560 pixels", async () => {
    expect(await importPhoto({ width: 5120, height: 200 })).toMatchObject({ width: 2560, height: 100 });
  });

  test("stores a rotated photo upright, without enlarging it", async () => {
    expect(await importPhoto({ width: 40, height: 30, orientation: 6 })).toMatchObject({ width: 30, height: 40 });
  });

  test("stores no EXIF data, and so no GPS position", async () => {
    const photo = await importPhoto({ exif: { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 27/1 0/1" } } });

    const bytes = await context.device.files.readBytes(getStoredFileUri(context, photo.filePath));
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  test("takes the capture time from EXIF", async () => {
    const exif = { IFD2: { DateTimeOriginal: "2026:07:04 14:30:15", OffsetTimeOriginal: "+02:00" } };

    expect(await importPhoto({ exif })).toMatchObject({ takenAt: "2026-07-04T12:30:15.000Z" });
  });

  test("leaves the capture time unknown without EXIF", async () => {
    expect(await importPhoto()).toMatchObject({ takenAt: null });
  });

  test("adds the readable files and names the unreadable one", async () => {
    const [first, last] = await pickImagesOfWidths(context, [10, 20]);
    const unreadable = await createPickedImage(context.device.files, await writeUnreadableFile(context, "notes.jpg"));

    const { failures } = await addPhotos(context, job.id, [first, unreadable, last]);

    expect(await listPhotoWidths(context, job.id)).toEqual([10, 20]);
    expect(failures).toEqual([{ origin: "library", reason: "unreadable", fileName: "notes.jpg" }]);
  });

  test("adds the photos that fit the limit and refuses the rest", async () => {
    await fillJob(context, job.id, 298);

    const { failures } = await addPhotos(context, job.id, await pickImagesOfWidths(context, [10, 20, 30, 40]));

    expect((await listPhotoWidths(context, job.id)).slice(298)).toEqual([10, 20]);
    expect(failures.map((failure) => failure.reason)).toEqual(["limitReached", "limitReached"]);
  });

  test("does not call a file unreadable when the disk is full", async () => {
    const image = await pickImage(context);
    context.device.imageResizer.resizeImage = () => Promise.reject(new Error("Writing the image failed"));
    context.device.files.getAvailableByteLength = async () => 0;

    const { failures } = await addPhotos(context, job.id, [image]);

    expect(failures).toMatchObject([{ reason: "diskFull" }]);
  });

  test("deletes the picker's copies, which contain the GPS position", async () => {
    const { files } = context.device;
    const unreadable = await createPickedImage(files, await writeUnreadableFile(context));

    await addPhotos(context, job.id, [await pickImage(context), unreadable]);

    expect(await files.listDirectory(files.cacheDirectory)).toEqual([]);
  });

  test("drops the photos of a job that is deleted meanwhile, without a failure", async () => {
    const result = addPhotos(context, job.id, await pickImagesOfWidths(context, [10, 20]));

    await deleteJob(context, job.id);

    expect(await result).toEqual({ photoIds: [], failures: [] });
    await expectConsistentStorage(context);
  });
});

describe("addPhotos with a fault at every write", () => {
  const scenario = {
    async arrange(context) {
      return { job: await createTestJob(context), images: await pickImagesOfWidths(context, [10, 20]) };
    },
    act: (context, { job, images }) => addPhotos(context, job.id, images),
  };

  test("a failed write leaves each photo either stored or reported", async () => {
    await runWithEveryFault("fail", {
      ...scenario,
      async verify(context, { result, arranged }) {
        const photos = await listJobPhotos(context.database, arranged.job.id);
        expect(photos.map((photo) => photo.id)).toEqual(result.photoIds);
        expect(result.failures.map((failure) => failure.reason)).toEqual(Array(2 - photos.length).fill("diskFull"));
      },
    });
  });

  test("after a kill, a recorded import resumes with each photo once", async () => {
    await runWithEveryFault("kill", {
      ...scenario,
      async verify(context, { arranged }) {
        const storedCount = (await listPhotoWidths(context, arranged.job.id)).length;
        const isRecorded = storedCount + (await listPendingImports(context.database)).length > 0;

        await resumePhotoQueue(context);

        expect(await listPhotoWidths(context, arranged.job.id)).toEqual(isRecorded ? [10, 20] : []);
      },
    });
  });
});
