import { screen } from "@testing-library/react-native";
import { getJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { closeSheet, leaveEditor, openJob, openWorksheet } from "@tests/support/job-editor";
import { DEFECT } from "@tests/support/job-forms";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import { getDemoPhotoPath } from "@tests/support/test-context";

async function openDefectOfPhoto(photoFields) {
  const context = await createAppContext();
  const job = await createTestJob(context);
  const photo = await createTestPhoto(context, job.id, photoFields);
  await renderApp(context.device, `/job/${job.id}?defectPhotoId=${photo.id}`);
}

test("Save and add next offers the last location", async () => {
  const { readSections } = await openWorksheet({ defects: [DEFECT] });
  await press(/Cracked plaster/);

  await press("Save and add next");
  await enterText("Description", "Loose socket");
  await press("Use Kitchen");
  await closeSheet();
  await leaveEditor();

  expect((await readSections()).defects[1]).toMatchObject({ defectNumber: 2, location: "Kitchen" });
});

test("a photo taken in the sheet is linked to the defect", async () => {
  const { context, readSections } = await openWorksheet({ defects: [DEFECT] });
  context.device.script.cameraPaths = [getDemoPhotoPath("wall-crack")];
  await press(/Cracked plaster/);
  await screen.findByText("From job");

  await press("Take photo");
  await screen.findByLabelText("Remove photo 1 from this defect");
  await closeSheet();
  await leaveEditor();

  expect((await readSections()).defects[0].photoIds).toHaveLength(1);
});

test("Create defect on a photo expands a quick job to a worksheet with that defect", async () => {
  const context = await createAppContext();
  const job = await createTestJob(context);
  const photo = await createTestPhoto(context, job.id);
  await openJob(context);

  await press("Photo 1");
  await screen.findByTestId("photo-canvas");
  await press("More");
  await press(/Create defect/);
  await enterText("Description", "Leak");
  await closeSheet();
  await leaveEditor();

  expect(await getJob(context.database, job.id)).toMatchObject({ kind: "worksheet" });
  expect((await getJobSections(context.database, job.id)).defects).toMatchObject([{ photoIds: [photo.id] }]);
});

test("the note of the defect's photo is offered as its description", async () => {
  await openDefectOfPhoto({ note: "Flue is corroded" });

  await press("Use Flue is corroded");

  expect(screen.getByLabelText("Description")).toHaveDisplayValue("Flue is corroded");
});

test("the sheet reopens with its input after its photo was marked up", async () => {
  await openDefectOfPhoto();
  await enterText("Description", "Leak");
  await press("Mark up photo 1");
  await screen.findByTestId("photo-canvas");
  await waitUntilGone("From job");

  await press("Back");

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Leak");
});

test("Undo links a removed photo again", async () => {
  await openDefectOfPhoto();
  await press("Remove photo 1 from this defect");

  await press("Undo");

  expect(await screen.findByLabelText("Mark up photo 1")).toBeOnTheScreen();
});
