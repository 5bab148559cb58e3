import { render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Profiler } from "react";
import { getPhoto, listJobPhotos } from "@/db/photos";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import {
  dragOnPhoto,
  getViewerUrl,
  layoutViewer,
  pinchPhoto,
  renderViewer,
  startDrag,
  tapPhoto,
} from "@tests/support/photo-viewer";
import { createAppContext, enterText, press, renderApp, setAppState, waitUntilGone } from "@tests/support/render-app";
import { getDemoPhotoPath } from "@tests/support/test-context";
import { AppProviders } from "../app/app-providers";

const ARROW = { type: "arrow", color: "red", start: { x: 0.25, y: 0.5 }, end: { x: 0.5, y: 0.5 } };
const LABEL = { type: "text", color: "red", position: { x: 0.5, y: 0.5 }, text: "Leak" };

/** A job with two photos; `fields` apply to the first. */
async function arrangeJob(fields = {}) {
  const context = await createAppContext();
  const job = await createTestJob(context);
  const photo = await createTestPhoto(context, job.id, { width: 1600, height: 1200, ...fields });
  const secondPhoto = await createTestPhoto(context, job.id, { name: "boiler-after", note: "New boiler" });
  const expectStored = (expected) =>
    waitFor(async () => expect(await getPhoto(context.database, photo.id)).toMatchObject(expected));
  return { context, photo, secondPhoto, expectStored };
}

async function openViewer(fields) {
  const arranged = await arrangeJob(fields);
  await renderViewer(arranged.context.device, arranged.photo);
  return arranged;
}

describe("drawing", () => {
  test("a mark is saved as it is drawn, in the chosen colour", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Circle");
    await press("Yellow", "radio");

    await dragOnPhoto(photo, [100, 75], [150, 100], [200, 150]);

    await expectStored({
      markup: [{ type: "circle", color: "yellow", start: { x: 0.25, y: 0.25 }, end: { x: 0.5, y: 0.5 } }],
    });
  });

  test("a mark drawn while zoomed in is stored in image coordinates", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Rectangle");
    await pinchPhoto(photo, [400, 300], 4);

    await dragOnPhoto(photo, [0, 0], [200, 150]);

    await expectStored({ markup: [{ start: { x: 0.75, y: 0.75 }, end: { x: 0.875, y: 0.875 } }] });
  });

  test("a second finger drops the stroke that the first began", async () => {
    const { photo } = await openViewer();
    await press("Freehand");
    const drag = await startDrag(photo, [100, 100]);
    await drag.moveTo([150, 150]);

    await drag.moveTo([180, 180], 2);
    await drag.release();

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("the finger that stays down after a pinch does not draw", async () => {
    const { photo } = await openViewer();
    await press("Arrow");
    const drag = await startDrag(photo, [100, 100]);
    await pinchPhoto(photo, [200, 150], 2);

    await drag.moveTo([150, 150]);
    await drag.release();

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("without a tool a drag turns the page and draws nothing", async () => {
    const { photo, expectStored } = await openViewer();

    await dragOnPhoto(photo, [350, 150], [50, 150]);

    expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("New boiler");
    await expectStored({ markup: [] });
  });

  test("a drawing move renders nothing", async () => {
    const { context, photo } = await arrangeJob();
    const onRender = jest.fn();
    await render(
      <Profiler id="app" onRender={onRender}>
        <AppProviders device={context.device}>
          <ExpoRoot context={getMockContext("./src/app")} location={getViewerUrl(photo)} />
        </AppProviders>
      </Profiler>,
    );
    await layoutViewer();
    await press("Freehand");
    await waitFor(() => expect(screen.container.queryAll((node) => node.props.source?.[0]?.uri)).toHaveLength(2));
    const drag = await startDrag(photo, [0, 0]);
    onRender.mockClear();

    for (let step = 1; step <= 50; step += 1) {
      await drag.moveTo([step * 5, step * 4]);
    }

    expect(onRender).not.toHaveBeenCalled();
    await drag.release();
    await waitFor(async () => expect((await getPhoto(context.database, photo.id)).markup[0].points).toHaveLength(51));
  });

  test("undo and redo are saved", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Arrow");
    await dragOnPhoto(photo, [100, 150], [200, 150]);
    await expectStored({ markup: [ARROW] });

    await press("Undo");
    await expectStored({ markup: [] });

    await press("Redo");
    await expectStored({ markup: [ARROW] });
  });
});

describe("a tapped mark", () => {
  async function selectArrow() {
    const arranged = await openViewer({ markup: [ARROW] });
    await tapPhoto(arranged.photo, [150, 155]);
    await screen.findByRole("button", { name: "Delete mark" });
    return arranged;
  }

  test("moves with a drag", async () => {
    const { photo, expectStored } = await selectArrow();

    await dragOnPhoto(photo, [150, 150], [250, 75]);

    await expectStored({ markup: [{ start: { x: 0.5, y: 0.25 }, end: { x: 0.75, y: 0.25 } }] });
  });

  test("takes a new colour", async () => {
    const { expectStored } = await selectArrow();

    await press("Blue", "radio");

    await expectStored({ markup: [{ ...ARROW, color: "blue" }] });
  });

  test("can be deleted and brought back", async () => {
    const { expectStored } = await selectArrow();
    await press("Delete mark");
    await screen.findByText("Mark deleted");
    await expectStored({ markup: [] });

    await press("Undo");

    await expectStored({ markup: [ARROW] });
  });
});

describe("text", () => {
  test("is added where the user taps", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Text");
    await tapPhoto(photo, [0, 0]);

    await enterText("Text on the photo", " Cracked  tile ");
    await press("Done");

    await expectStored({ markup: [{ type: "text", text: "Cracked tile", position: { x: 0, y: 0 } }] });
  });

  test("keeps an edit when its sheet is dismissed", async () => {
    const { photo, expectStored } = await openViewer({ markup: [LABEL] });
    await tapPhoto(photo, [210, 160]);
    await press("Edit text");

    await enterText("Text on the photo", "Slow leak");
    await press("Close");

    await expectStored({ markup: [{ ...LABEL, text: "Slow leak" }] });
  });

  test("with a character that cannot be drawn is refused", async () => {
    const { photo } = await openViewer();
    await press("Text");
    await tapPhoto(photo, [200, 150]);

    await enterText("Text on the photo", "Hot 🔥");

    expect(screen.getByRole("alert")).toHaveTextContent("These characters can’t be drawn on a photo: 🔥");
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  });
});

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
    const { context, photo } = await arrangeJob();
    await context.device.files.deleteFile(getStoredFileUri(context, photo.filePath));

    await renderViewer(context.device, photo);

    expect(await screen.findByText("Photo unavailable")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Arrow" })).toBeDisabled();
  });

  test("an unknown photo id shows the not-found screen", async () => {
    const { context, photo } = await arrangeJob();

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
