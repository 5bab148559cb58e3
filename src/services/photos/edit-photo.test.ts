import { getJob } from "@/db/jobs";
import { getPhoto } from "@/db/photos";
import { FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { setPhotoMarkup, setPhotoNote } from "./edit-photo";
import { createPhotoEditSaver } from "./photo-edit-saver";

const ARROW = { type: "arrow", color: "red", start: { x: 0.1, y: 0.1 }, end: { x: 0.5, y: 0.5 } };

async function createJobPhoto(context, fields) {
  return createTestPhoto(context, (await createTestJob(context)).id, fields);
}

test("a blank note removes the note", async () => {
  const context = await createTestContext();
  const photo = await createJobPhoto(context, { note: "Leak" });

  await setPhotoNote(context, photo.id, " \n");

  expect((await getPhoto(context.database, photo.id)).note).toBeNull();
});

test.each([
  ["Leak under the sink", "in_progress"],
  ["Leak ", "draft"],
])('replacing the note "Leak" with "%s" leaves the job %s', async (note, expectedStatus) => {
  const context = await createTestContext();
  const photo = await createJobPhoto(context, { note: "Leak" });

  await setPhotoNote(context, photo.id, note);

  expect((await getJob(context.database, photo.jobId)).status).toBe(expectedStatus);
});

test("a shape outside the image is refused", async () => {
  const context = await createTestContext();
  const photo = await createJobPhoto(context);

  await expect(setPhotoMarkup(context, photo.id, [{ ...ARROW, end: { x: 2, y: 0 } }])).rejects.toThrow("too_big");
});

test.each(FAULT_MODES)("markup and job status change together or not at all (%s)", (mode) =>
  runWithEveryFault(mode, {
    arrange: (context) => createJobPhoto(context),
    act: (context, photo) => setPhotoMarkup(context, photo.id, [ARROW]),
    async verify({ database }, { status, arranged: photo }) {
      const stored = [(await getPhoto(database, photo.id)).markup, (await getJob(database, photo.jobId)).status];
      expect(stored).toEqual(status === "resolved" ? [[ARROW], "in_progress"] : [[], "draft"]);
    },
  }),
);

describe("the edit saver", () => {
  test("writes an edit again after a failed save", async () => {
    const context = await createTestContext();
    const photo = await createJobPhoto(context);
    const saver = createPhotoEditSaver(context);
    jest.spyOn(context.database, "runTransaction").mockRejectedValueOnce(new Error("ENOSPC"));
    saver.stageMarkup(photo.id, [ARROW]);
    await expect(saver.saveEdits()).rejects.toThrow("ENOSPC");

    await saver.saveEdits();

    expect((await getPhoto(context.database, photo.id)).markup).toEqual([ARROW]);
  });

  test("saves a note even when oversized markup is refused", async () => {
    const context = await createTestContext();
    const photo = await createJobPhoto(context);
    const saver = createPhotoEditSaver(context);
    saver.stageMarkup(photo.id, [{ type: "freehand", color: "red", points: Array(60_000).fill(ARROW.end) }]);
    saver.stageNote(photo.id, "Leak");

    await expect(saver.saveEdits()).rejects.toThrow("tooManyMarks");

    expect(await getPhoto(context.database, photo.id)).toMatchObject({ note: "Leak", markup: [] });
  });

  test("keeps an edit that is staged during a write", async () => {
    const context = await createTestContext();
    const photo = await createJobPhoto(context);
    const saver = createPhotoEditSaver(context);
    const unsubscribe = context.database.subscribe(() => saver.stageNote(photo.id, "Leak under the sink"));
    saver.stageNote(photo.id, "Leak");
    await saver.saveEdits();
    unsubscribe();

    await saver.saveEdits();

    expect((await getPhoto(context.database, photo.id)).note).toBe("Leak under the sink");
  });
});
