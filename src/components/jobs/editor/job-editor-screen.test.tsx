import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getDraftJson } from "@/db/drafts";
import { getJob } from "@/db/jobs";
import { showToast } from "@/store/toast-store";
import { createTestCustomer, createTestJob } from "@tests/support/fixtures";
import { closeSheet, leaveEditor, openJob, openWorksheet, waitForJobsList } from "@tests/support/job-editor";
import { CHECKLIST_ITEM, createTestWorksheet, MATERIAL, WORK_ITEM } from "@tests/support/job-forms";
import { createAppContext, enterText, press, renderApp, setAppState, waitUntilGone } from "@tests/support/render-app";

const SECOND_WORK_ITEM = { id: "work-2", description: "Fit flue", done: false };

describe("leaving", () => {
  test("the system's back action saves the job", async () => {
    const { context, job } = await openWorksheet();
    await enterText("Job title", "Boiler and flue");

    await act(() => router.back());
    await waitForJobsList();

    expect(await getJob(context.database, job.id)).toMatchObject({ title: "Boiler and flue" });
  });

  test("opening and closing a job changes nothing", async () => {
    const context = await createAppContext();
    const job = await createTestWorksheet(context, { workItems: [WORK_ITEM] });
    const expected = await getJob(context.database, job.id);

    await openJob(context);
    await leaveEditor();

    expect(await getJob(context.database, job.id)).toEqual(expected);
  });

  test("Report reopens a row that cannot be saved", async () => {
    await openWorksheet();
    await press("Add material");
    await enterText("Name", "Lever valve");
    await closeSheet();

    await press("Report");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Lever valve");
  });

  test("a second Back leaves an invalid title in the draft", async () => {
    await openWorksheet();
    await enterText("Job title", "");
    await press("Back");
    await screen.findByText("1 entry is incomplete. It stays in the draft until you finish it.");

    await leaveEditor();

    expect(await screen.findByText("Resume draft")).toBeOnTheScreen();
  });

  test("a failed save keeps the input on screen", async () => {
    const { context } = await openWorksheet();
    await context.database.runTransaction((transaction) =>
      transaction.execute(
        "CREATE TRIGGER reject_update BEFORE UPDATE ON jobs BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
      ),
    );
    await enterText("Job title", "Boiler and flue");

    await press("Back");

    await screen.findByText("This phone is out of storage. Free some space, then try again.");
    expect(screen.getByLabelText("Job title")).toHaveDisplayValue("Boiler and flue");
  });

  test("deleting a job with an invalid row returns to the Jobs list", async () => {
    await openWorksheet();
    await enterText("Job title", "");

    await press("More");
    await press(/Delete job/);
    await screen.findByText("Delete “Boiler swap”?");
    await press("Delete job");

    expect(await screen.findByText("No jobs yet")).toBeOnTheScreen();
  });

  test("discarding the draft of a backgrounded app keeps the saved job", async () => {
    const { context, job, app } = await openWorksheet();
    await enterText("Job title", "Boiler and flue");
    await setAppState("background");
    await waitFor(async () => expect(await getDraftJson(context.database, job.id)).not.toBeNull(), { timeout: 3000 });
    await app.forceQuit();
    await renderApp(context.device);

    await press("Discard draft");
    await press("Discard");
    await waitUntilGone("Resume draft");

    expect(await getJob(context.database, job.id)).toMatchObject({ title: "Boiler swap" });
  });
});

describe("details", () => {
  test("Mark ready saves the edits and sets the status", async () => {
    const { context, job } = await openWorksheet();
    await enterText("Add work item", "Fit flue");

    await press("Mark ready");
    await waitUntilGone("Mark ready");

    expect(await getJob(context.database, job.id)).toMatchObject({ status: "ready", revision: 1 });
  });

  test("the site takes the customer's address and a GPS pin", async () => {
    const context = await createAppContext();
    await createTestCustomer(context, { address: "8 Quay Street" });
    const job = await createTestJob(context);
    await openJob(context);

    await press(/Add customer/);
    await press(/Harbour Lettings/);
    await press(/Add site address/);
    await press(/Use the customer’s address/);
    await press(/Add GPS pin/);
    await screen.findByText("51.45451, -2.58791");
    await closeSheet();
    await leaveEditor();

    expect(await getJob(context.database, job.id)).toMatchObject({ siteAddress: "8 Quay Street", lat: 51.45451 });
  });

  test("denied location access points to the address field", async () => {
    const { context } = await openWorksheet();
    context.device.script.locationPermission = "denied";

    await press(/Add site address/);
    await press(/Add GPS pin/);

    expect(await screen.findByText("You can still type the address.")).toBeOnTheScreen();
  });
});

describe("rows", () => {
  test("Undo puts a removed work item back at its index", async () => {
    await openWorksheet({ workItems: [WORK_ITEM, SECOND_WORK_ITEM] });
    await fireEvent(screen.getByLabelText("Work item 1"), "focus");
    await press("Remove Remove old boiler");

    await press("Undo");

    expect(await screen.findByLabelText("Work item 1")).toHaveDisplayValue("Remove old boiler");
  });

  test("opening a sheet keeps an error that offers Retry", async () => {
    await openWorksheet();
    await act(() =>
      showToast({ kind: "error", message: "Not stored", action: { label: "Retry", onPress: jest.fn() } }),
    );

    await press("Add material");

    await screen.findByLabelText("Quantity");
    expect(await screen.findByText("Not stored")).toBeOnTheScreen();
  });

  test("a screen reader can move a work item up", async () => {
    await openWorksheet({ workItems: [WORK_ITEM, SECOND_WORK_ITEM] });

    await fireEvent(screen.getByLabelText("Reorder Fit flue"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });

    expect(await screen.findByLabelText("Work item 1")).toHaveDisplayValue("Fit flue");
  });

  test("a copied checklist arrives unticked", async () => {
    const context = await createAppContext();
    await createTestWorksheet(context, { checklistItems: [CHECKLIST_ITEM] }, { title: "Annual service" });
    await createTestWorksheet(context);
    await openJob(context);

    await press("Copy from a job");
    await press(/Annual service.*Gas tightness test/);

    expect(await screen.findByRole("checkbox", { name: "Gas tightness test" })).not.toBeChecked();
  });

  test("a suggested material of another job brings its unit", async () => {
    const context = await createAppContext();
    await createTestWorksheet(context, { materials: [MATERIAL] }, { title: "Annual service" });
    await createTestWorksheet(context);
    await openJob(context);

    await press("Add material");
    await press("Use Copper pipe, 22 mm");

    expect(screen.getByLabelText("Unit")).toHaveDisplayValue("m");
  });
});
