import { getJob } from "@/db/jobs";
import { listJobPhotos } from "@/db/photos";
import { createTestJob } from "@tests/support/fixtures";
import { fillJob } from "@tests/support/photo-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { movePhoto } from "./move-photo";

let context;
let job;
let photoIds;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context);
  photoIds = (await fillJob(context, job.id, 4)).map((photo) => photo.id);
});

test.each([
  [0, 2, [1, 2, 0, 3]],
  [3, 0, [3, 0, 1, 2]],
  [1, 99, [0, 2, 3, 1]],
])("moves the photo at index %i to index %i", async (fromIndex, toIndex, expectedIndexes) => {
  await movePhoto(context, job.id, { photoId: photoIds[fromIndex], toIndex });

  const photos = await listJobPhotos(context.database, job.id);
  expect(photos.map((photo) => photoIds.indexOf(photo.id))).toEqual(expectedIndexes);
});

test("a drop at the same index does not count as a change to the job", async () => {
  await movePhoto(context, job.id, { photoId: photoIds[1], toIndex: 1 });

  expect(await getJob(context.database, job.id)).toMatchObject({ revision: 0 });
});
