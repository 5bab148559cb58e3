import { getJob } from "@/db/jobs";
import { listJobPhotos } from "@/db/photos";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { fillJob } from "@tests/support/photo-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { pairPhotos, swapPair, unpairPhotos } from "./pair-photos";

let context;
let job;
let photos;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context);
  photos = await fillJob(context, job.id, 4);
});

function pairByIndex(beforeIndex, afterIndex) {
  return pairPhotos(context, { beforePhotoId: photos[beforeIndex].id, afterPhotoId: photos[afterIndex].id });
}

async function listRoles() {
  return (await listJobPhotos(context.database, job.id)).map((photo) => photo.pairRole);
}

test("assigns the before and after roles", async () => {
  await pairByIndex(2, 0);

  expect(await listRoles()).toEqual(["after", null, "before", null]);
});

test("pairing paired photos dissolves both old pairs", async () => {
  await pairByIndex(0, 1);
  await pairByIndex(2, 3);

  await pairByIndex(1, 2);

  expect(await listRoles()).toEqual([null, "before", "after", null]);
});

test("repeating a pairing does not count as a change to the job", async () => {
  await pairByIndex(0, 1);

  await pairByIndex(0, 1);

  expect(await getJob(context.database, job.id)).toMatchObject({ revision: 1 });
});

test("swapPair exchanges the roles", async () => {
  await swapPair(context, await pairByIndex(0, 1));

  expect(await listRoles()).toEqual(["after", "before", null, null]);
});

test("unpairPhotos clears only its own pair", async () => {
  await pairByIndex(2, 3);

  await unpairPhotos(context, await pairByIndex(0, 1));

  expect(await listRoles()).toEqual([null, null, "before", "after"]);
});

test("refuses to pair a photo with itself", async () => {
  await expect(pairByIndex(0, 0)).rejects.toMatchObject({ messageKey: "photos:errors.invalidPair" });
});

test("refuses to pair photos of different jobs", async () => {
  const otherPhoto = await createTestPhoto(context, (await createTestJob(context)).id);

  await expect(pairPhotos(context, { beforePhotoId: photos[0].id, afterPhotoId: otherPhoto.id })).rejects.toMatchObject(
    {
      messageKey: "photos:errors.invalidPair",
    },
  );
});
