import { fireEvent, screen } from "@testing-library/react-native";
import { insertJob } from "@/db/jobs";
import { buildJob } from "@/services/jobs/create-job";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";

async function renderTwoJobs() {
  const context = await createAppContext();
  const boilerJob = await createTestJob(context, { title: "Boiler swap", siteAddress: "14 Mill Lane" });
  await createTestPhoto(context, boilerJob.id);
  await createTestJob(context, { title: "Gutter repair" });
  await renderApp(context.device);
  await screen.findByText("Gutter repair");
}

async function openDeleteSheet(title) {
  await fireEvent(screen.getByRole("button", { name: new RegExp(title) }), "longPress");
  await press(/Delete job/);
  await screen.findByText(`Delete “${title}”?`);
}

test("an empty list offers to create a job", async () => {
  const { device } = await createAppContext();

  await renderApp(device);

  expect(await screen.findByText("No jobs yet")).toBeOnTheScreen();
});

test("a job without a title is refused beside the field", async () => {
  const { device } = await createAppContext();
  await renderApp(device);

  await press("New job");
  await press("Create job");

  expect(await screen.findByText("Give the job a title.")).toBeOnTheScreen();
});

test("a double tap on Create job creates one job", async () => {
  const { device, database } = await createAppContext();
  await renderApp(device);
  await press("New job");
  await enterText("Title", "Boiler swap");
  const button = screen.getByRole("button", { name: "Create job" });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByRole("button", { name: "Take photo" });
  expect(await database.getAll("SELECT title FROM jobs")).toEqual([{ title: "Boiler swap" }]);
});

test("a status pill filters the list", async () => {
  await renderTwoJobs();

  await press("Draft 1", "tab");

  await waitUntilGone("Boiler swap");
  expect(screen.getByText("Gutter repair")).toBeOnTheScreen();
});

test("a search without a match shows the no-results state", async () => {
  await renderTwoJobs();

  await enterText("Search title or customer", "roof");

  expect(await screen.findByText("No matching jobs")).toBeOnTheScreen();
});

test("the delete confirmation names what is deleted and what stays", async () => {
  await renderTwoJobs();

  await openDeleteSheet("Boiler swap");

  expect(
    await screen.findByText(
      "This deletes for good: the job and its details, 1 photo. Archived reports stay in the Archive.",
    ),
  ).toBeOnTheScreen();
});

test("a deleted job leaves the list", async () => {
  await renderTwoJobs();
  await openDeleteSheet("Boiler swap");

  await press("Delete job");

  expect(await screen.findByRole("tab", { name: "All 1" })).toBeOnTheScreen();
  await waitUntilGone("Boiler swap");
});

test("a list of 5,000 jobs mounts only the cards near the screen", async () => {
  const context = await createAppContext();
  await context.database.runTransaction(async (transaction) => {
    for (let index = 0; index < 5000; index += 1) {
      await insertJob(transaction, buildJob(context, { title: `Call-out ${index}`, kind: "quick" }));
    }
  });

  await renderApp(context.device);

  expect((await screen.findAllByText(/^Call-out/)).length).toBeLessThan(30);
});
