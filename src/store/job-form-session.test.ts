import { getLatestDraft } from "@/db/drafts";
import { getJobSections } from "@/db/job-sections";
import { getJob, recordJobEvent } from "@/db/jobs";
import { deletePhotos } from "@/services/photos/delete-photos";
import { createTestCustomer, createTestPhoto } from "@tests/support/fixtures";
import { createTestWorksheet, FULL_SECTIONS, MATERIAL } from "@tests/support/job-forms";
import { createTestContext, restartContext } from "@tests/support/test-context";
import { openJobFormSession } from "./job-form-session";

async function openWorksheet(sections = {}, fields = {}) {
  const context = await createTestContext();
  const { id: jobId } = await createTestWorksheet(context, sections, fields);
  return {
    context,
    session: await openJobFormSession(context, jobId),
    readJob: () => getJob(context.database, jobId),
    readSections: () => getJobSections(context.database, jobId),
    handOver: () => context.database.runTransaction((transaction) => recordJobEvent(transaction, jobId, "handedOver")),
    readStateAfterRestart: async () =>
      (await openJobFormSession(await restartContext(context), jobId)).store.getState(),
  };
}

function addDefect(session, changes) {
  const rowId = session.addEntry("defects");
  session.updateRow("defects", rowId, changes);
  return rowId;
}

describe("status", () => {
  test.each([
    [{ title: "Boiler and flue" }, "draft"],
    [{ kind: "worksheet" }, "draft"],
    [{ siteAddress: "14 Mill Lane" }, "in_progress"],
  ])("saving %p leaves a new quick job in status %s", async (changes, expected) => {
    const { session, readJob } = await openWorksheet({}, { kind: "quick" });

    session.updateDetails(changes);
    await session.saveForm();

    expect(await readJob()).toMatchObject({ ...changes, status: expected });
  });

  test("unticking an item returns a handed-over job to in progress", async () => {
    const { session, readJob, handOver } = await openWorksheet(FULL_SECTIONS);
    await handOver();

    session.updateRow("workItems", "work-1", { isChecked: false });
    await session.saveForm();

    expect(await readJob()).toMatchObject({ status: "in_progress" });
  });

  test("edits that cancel out leave a handed-over job untouched", async () => {
    const { session, readJob, handOver } = await openWorksheet(FULL_SECTIONS);
    await handOver();
    const expected = await readJob();

    session.removeRow("materials", "material-1")();
    session.updateRow("materials", "material-1", { quantity: "6,50" });
    session.updateDetails({ title: "Boiler swap " });
    session.addEntry("defects");
    await session.saveForm();

    expect(await readJob()).toEqual(expected);
  });
});

describe("drafts", () => {
  test("a draft restores a half-typed row and its open sheet", async () => {
    const { session, readStateAfterRestart } = await openWorksheet();
    const rowId = session.addEntry("materials");
    session.updateRow("materials", rowId, { quantity: "2," });

    await session.flushDraft();

    expect(await readStateAfterRestart()).toMatchObject({
      form: { materials: [{ name: "", quantity: "2," }] },
      sheet: { type: "materials", rowId },
    });
  });

  test("opening a sheet of an unchanged job writes no draft", async () => {
    const { context, session } = await openWorksheet();

    session.setSheet({ type: "site" });
    await session.flushDraft();

    expect(await getLatestDraft(context.database)).toBeNull();
  });

  test("an autosave during a save does not leave a draft", async () => {
    const { context, session } = await openWorksheet();
    session.updateDetails({ siteAddress: "14 Mill Lane" });

    await Promise.all([session.flushDraft(), session.saveForm(), session.flushDraft()]);

    expect(await getLatestDraft(context.database)).toBeNull();
  });

  test("a draft that names a deleted customer resumes without one", async () => {
    const { context, session, readStateAfterRestart } = await openWorksheet();
    const customer = await createTestCustomer(context);
    session.updateDetails({ customerId: customer.id, siteAddress: "14 Mill Lane" });
    await session.flushDraft();

    await context.database.runTransaction((transaction) => transaction.run("DELETE FROM customers"));

    expect((await readStateAfterRestart()).form.details).toMatchObject({
      customerId: null,
      siteAddress: "14 Mill Lane",
    });
  });

  test("a draft that names a deleted photo resumes without it", async () => {
    const { context, session, readStateAfterRestart } = await openWorksheet();
    const photo = await createTestPhoto(context, session.jobId);
    addDefect(session, { description: "Crack", photoIds: [photo.id] });
    await session.flushDraft();

    await deletePhotos(context, [photo.id]);

    expect((await readStateAfterRestart()).form.defects).toMatchObject([{ description: "Crack", photoIds: [] }]);
  });
});

describe("saving", () => {
  test("text that is still in the add row is saved once", async () => {
    const { session, readSections } = await openWorksheet();
    session.setNewTaskText("workItems", "Fit flue");
    await session.saveForm();

    session.commitNewTask("workItems");
    await session.saveForm();

    expect((await readSections()).workItems).toMatchObject([{ description: "Fit flue", done: false }]);
  });

  test("a row made invalid keeps its saved value while the valid edits are saved", async () => {
    const { session, readSections } = await openWorksheet(FULL_SECTIONS);

    session.updateRow("materials", "material-1", { quantity: "0" });
    session.updateRow("workItems", "work-1", { text: "Drain the system" });
    await session.saveForm();

    expect(await readSections()).toMatchObject({
      materials: [MATERIAL],
      workItems: [{ description: "Drain the system" }],
    });
  });

  test("an invalid new row stays in the draft after a save", async () => {
    const { session, readStateAfterRestart } = await openWorksheet();
    addDefect(session, { location: "Hall" });

    await session.saveForm();

    expect((await readStateAfterRestart()).form.defects).toMatchObject([{ description: "", location: "Hall" }]);
  });

  test("a photo that is deleted while the editor is open does not return to its defect", async () => {
    const { context, session, readSections } = await openWorksheet();
    const photo = await createTestPhoto(context, session.jobId);
    addDefect(session, { description: "Crack", photoIds: [photo.id] });

    await deletePhotos(context, [photo.id]);
    await session.saveForm();

    expect((await readSections()).defects).toMatchObject([{ photoIds: [] }]);
  });
});

describe("defect numbers", () => {
  test("the number of a removed defect is not reused", async () => {
    const { session, readSections } = await openWorksheet(FULL_SECTIONS);

    session.removeRow("defects", "defect-1");
    addDefect(session, { description: "Loose socket" });
    await session.saveForm();

    expect((await readSections()).defects).toMatchObject([{ defectNumber: 2 }]);
  });

  test("a new defect that is closed empty uses no number", async () => {
    const { session, readSections } = await openWorksheet();

    session.addEntry("defects");
    session.setSheet(null);
    addDefect(session, { description: "Loose socket" });
    await session.saveForm();

    expect((await readSections()).defects).toMatchObject([{ defectNumber: 1 }]);
  });
});
