import { screen, waitFor } from "@testing-library/react-native";
import { listJobPhotos } from "@/db/photos";
import { pairPhotos } from "@/services/photos/pair-photos";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { arrangeViewerJob, getViewerUrl, openViewer, renderViewer } from "@tests/support/photo-viewer";
import { enterText, press, renderApp, setAppState, waitUntilGone } from "@tests/support/render-app";
import { getDemoPhotoPath } from "@tests/support/test-context";

const ARROW = { type: "arrow", color: "red", start: { x: 0.25, y: 0.5 }, end: { x: 0.5, y: 0.5 } };

describe("the note", () => {
  test("is saved to the photo that it was typed on", async () => {
    const { expectStored } = await openViewer();

    await enterText("Note", "Flue is corroded");
    await press("Next photo");

    await expectStored({ note: "Flue is corroded" });
  });

  test("is saved when the viewer closes", async () => {
    const { expectStored } = await openViewer();

    await enterText("Note", "Flue is corroded");
    await press("Back");

    await expectStored({ note: "Flue is corroded" });
  });
});

describe("after a failed save", () => {
  async function failToSaveNote() {
    const arranged = await openViewer();
    const execute = (sql) => arranged.context.database.runTransaction((transaction) => transaction.execute(sql));
    await execute(
      "CREATE TRIGGER full_disk BEFORE UPDATE ON photos BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
    );
    await enterText("Note", "Flue is corroded");
    await setAppState("background");
    await screen.findByText(/out of storage/);
    return { ...arranged, freeStorage: () => execute("DROP TRIGGER full_disk") };
  }

  test("the input stays and Retry saves it", async () => {
    const { expectStored, freeStorage } = await failToSaveNote();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Flue is corroded");
    await freeStorage();

    await press("Retry");

    await waitUntilGone("Your note or marks are not saved");
    await expectStored({ note: "Flue is corroded" });
  });

  test("leaving needs a confirmation", async () => {
    await failToSaveNote();
    await press("Back");
    await screen.findByText("Discard your changes?");

    await press("Discard");

    await waitFor(() => expect(screen.queryByText("1 of 2")).toBeNull());
  });
});

describe("states", () => {
  test("a photo without a capture time says when it was added", async () => {
    await openViewer({ takenAt: null, addedAt: "2027-01-05T12:00:00.000Z" });

    expect(screen.getByText("Added 5 Jan")).toBeOnTheScreen();
  });

  test("a missing file is explained and the tools are disabled", async () => {
    const { context, photo } = await arrangeViewerJob();
    await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));

    await renderViewer(context.device, photo);

    expect(await screen.findByText("Photo unavailable")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Arrow" })).toBeDisabled();
  });

  test("an unknown photo id shows the not-found screen", async () => {
    const { context, photo } = await arrangeViewerJob();

    await renderApp(context.device, getViewerUrl({ ...photo, id: "unknown" }));

    expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
  });
});

describe("the menu", () => {
  test("shares a JPEG", async () => {
    const { context } = await openViewer({ markup: [ARROW] });

    await press("More");
    await press(/Share with markup/);

    await waitFor(() => expect(context.device.script.sharedFiles).toMatchObject([{ type: "jpeg" }]));
  });

  test("takes an after photo and pairs it", async () => {
    const { context, expectStored } = await openViewer();
    context.device.script.cameraPaths = [getDemoPhotoPath("boiler-after")];

    await press("More");
    await press(/Take after photo/);

    expect(await screen.findByRole("button", { name: "Before" })).toBeOnTheScreen();
    await expectStored({ pairRole: "before" });
  });

  async function openPairedViewer() {
    const arranged = await arrangeViewerJob();
    const { context, photo, secondPhoto } = arranged;
    await pairPhotos(context, { beforePhotoId: photo.id, afterPhotoId: secondPhoto.id });
    await renderViewer(context.device, photo);
    return arranged;
  }

  test("swaps before and after", async () => {
    await openPairedViewer();

    await press("More");
    await press(/Swap before and after/);

    expect(await screen.findByRole("button", { name: "After" })).toBeOnTheScreen();
  });

  test("dissolves the pair", async () => {
    const { expectStored } = await openPairedViewer();

    await press("More");
    await press(/Unpair/);

    await expectStored({ pairId: null, pairRole: null });
  });

  test("opens a new defect in the job editor", async () => {
    await openViewer();

    await press("More");
    await press(/Create defect/);

    expect(await screen.findByLabelText("Description")).toBeOnTheScreen();
  });

  test("deletes the photo and shows the next one", async () => {
    const { context, secondPhoto } = await openViewer();

    await press("More");
    await press(/Delete photo/);
    await press("Delete");

    expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
    expect(await listJobPhotos(context.database, secondPhoto.jobId)).toMatchObject([{ id: secondPhoto.id }]);
  });
});
