import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { listJobPhotos } from "@/db/photos";
import { persistShot } from "@/services/photos/camera-shots";
import { pairPhotos } from "@/services/photos/pair-photos";
import { deleteAllPhotoCopies } from "@/services/photos/photo-copies-directory";
import { createTestJob } from "@tests/support/fixtures";
import { fillJob, takeShot, writeImageFile, writeUnreadableFile } from "@tests/support/photo-fixtures";
import { createAppContext, press, renderApp, waitUntilGone } from "@tests/support/render-app";

let context;
let job;

beforeEach(async () => {
  context = await createAppContext();
  job = await createTestJob(context);
});

const openEditor = () => renderApp(context.device, `/job/${job.id}`);
const findCell = (name) => screen.findByRole("button", { name });
const listPhotoIds = async () => (await listJobPhotos(context.database, job.id)).map((photo) => photo.id);

/** Holds every resize until the returned function is called. */
function pauseResizing() {
  const { resizeImage } = context.device.imageResizer;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  context.device.imageResizer.resizeImage = (...parameters) => resumed.then(() => resizeImage(...parameters));
  return resume;
}

describe("adding photos", () => {
  test("the camera is ready again while earlier shots wait behind placeholders", async () => {
    context.device.script.cameraPaths = [await writeImageFile(context), await writeImageFile(context)];
    const resumeResizing = pauseResizing();
    await openEditor();

    await press("Take photo");
    await screen.findByText("Photos · adding 1 of 1");
    await press("Take photo");
    await screen.findByText("Photos · adding 1 of 2");

    expect(screen.getAllByLabelText("Adding photo")).toHaveLength(2);
    resumeResizing();
    await screen.findByText("Photos · 2");
  });

  test("Mark up opens the shot that was just added", async () => {
    await fillJob(context, job.id, 2);
    context.device.script.cameraPaths = [await writeImageFile(context)];
    await openEditor();
    await press("Take photo");

    await press("Mark up");

    expect(await screen.findByText("3 of 3")).toBeOnTheScreen();
  });

  test("a double tap opens the camera once", async () => {
    const takePhoto = jest.spyOn(context.device.photoPicker, "takePhoto");
    context.device.script.cameraPaths = [await writeImageFile(context)];
    await openEditor();
    const button = await screen.findByRole("button", { name: "Take photo" });

    await fireEvent.press(button);
    await fireEvent.press(button);

    await screen.findByText("Photos · 1");
    expect(takePhoto).toHaveBeenCalledTimes(1);
  });

  test("Stop removes the placeholders of an import", async () => {
    context.device.script.libraryPaths = [await writeImageFile(context), await writeImageFile(context)];
    pauseResizing();
    await openEditor();
    await press("Import photos");

    await press("Stop");

    expect(await screen.findByText("No photos yet")).toBeOnTheScreen();
  });

  test("the message names an unreadable file", async () => {
    context.device.script.libraryPaths = [
      await writeUnreadableFile(context, "notes.jpg"),
      await writeImageFile(context),
    ];
    await openEditor();

    await press("Import photos");

    expect(await screen.findByText("1 file could not be read as a photo: notes.jpg.")).toBeOnTheScreen();
  });

  test("a shot that was pending at a kill arrives at the next start", async () => {
    await persistShot(context, await takeShot(context, job.id));

    await openEditor();

    expect(await findCell("Photo 1")).toBeOnTheScreen();
  });

  test("a shot that met a full disk waits behind a banner until Retry adds it", async () => {
    context.device.script.cameraPaths = [await writeImageFile(context)];
    jest.spyOn(context.device.files, "moveFile").mockRejectedValueOnce(new Error("ENOSPC: no space left on device"));
    await openEditor();
    await press("Take photo");

    await press(/A photo is waiting to be added/);
    await press(/Retry/);

    expect(await findCell("Photo 1")).toBeOnTheScreen();
    await waitUntilGone("A photo is waiting to be added");
  });
});

describe("the grid", () => {
  test("mounts only the cells near the screen when the job has 300 photos", async () => {
    await fillJob(context, job.id, 300);

    await openEditor();

    await findCell("Photo 1");
    await screen.findByText("Photos · 300");
    expect(screen.getAllByLabelText(/^Photo \d+$/).length).toBeLessThan(75);
  });

  test("deletes the selected photos after a confirmation", async () => {
    const photos = await fillJob(context, job.id, 3);
    await openEditor();
    await press("Select");
    await press("Photo 1", "checkbox");
    await press("Photo 3", "checkbox");

    await press("Delete");
    await screen.findByText("Delete 2 photos?");
    await press("Delete");

    await screen.findByText("Photos · 1");
    expect(await listPhotoIds()).toEqual([photos[1].id]);
  });

  test("pairs two photos in the swapped order", async () => {
    await fillJob(context, job.id, 2);
    await openEditor();
    await press("Pair");
    await press("Photo 2", "checkbox");
    await press("Photo 1", "checkbox");

    await press("Swap before and after");
    await press("Pair photos");

    expect(await findCell("Photo 1, After")).toBeOnTheScreen();
    expect(await findCell("Photo 2, Before")).toBeOnTheScreen();
  });

  test("Take after photo captures and pairs in one step", async () => {
    await fillJob(context, job.id, 1);
    context.device.script.cameraPaths = [await writeImageFile(context)];
    await openEditor();

    await fireEvent(await findCell("Photo 1"), "longPress");
    await press(/Take after photo/);

    expect(await findCell("Photo 2, After")).toBeOnTheScreen();
  });

  test("Undo restores a pair that was dissolved in its side-by-side view", async () => {
    const [before, after] = await fillJob(context, job.id, 2);
    await pairPhotos(context, { beforePhotoId: before.id, afterPhotoId: after.id });
    await openEditor();
    await fireEvent(await findCell("Photo 1, Before"), "longPress");
    await press(/View pair/);
    await screen.findByRole("radio", { name: "Side by side" });
    await press(/Unpair/);
    await findCell("Photo 1");

    await press("Undo");

    expect(await findCell("Photo 1, Before")).toBeOnTheScreen();
  });

  test("a thumbnail that fails to load after an emptied cache is rebuilt", async () => {
    const { files } = context.device;
    await fillJob(context, job.id, 1);
    await openEditor();
    const image = await waitFor(() => {
      const images = screen.container.queryAll((node) => node.props.source?.[0]?.uri);
      expect(images).toHaveLength(1);
      return images[0];
    });
    await deleteAllPhotoCopies(files);

    await fireEvent(image, "error", { nativeEvent: { error: "File not found" } });

    await waitFor(async () => expect(await files.getFileSize(image.props.source[0].uri)).toBeGreaterThan(0));
  });

  test("Create defect labels the photo with the defect's number", async () => {
    await fillJob(context, job.id, 1);
    await openEditor();

    await fireEvent(await findCell("Photo 1"), "longPress");
    await press(/Create defect/);
    await press("From job");

    expect(await screen.findByRole("checkbox", { name: "Photo 1, defect 1" })).toBeChecked();
  });
});

describe("the Reorder screen", () => {
  const openReorderScreen = () => renderApp(context.device, `/job/${job.id}/photos/reorder`);

  async function moveFirstPhotoLater() {
    await fireEvent(await screen.findByLabelText(/^Photo 1/), "accessibilityAction", {
      nativeEvent: { actionName: "moveLater" },
    });
  }

  test("mounts only the cells near the screen when the job has 300 photos", async () => {
    await fillJob(context, job.id, 300);

    await openReorderScreen();

    expect((await screen.findAllByLabelText(/^Photo \d+$/)).length).toBeLessThan(40);
  });

  test("an accessibility action moves a photo", async () => {
    const [first, second, third] = await fillJob(context, job.id, 3);
    await openReorderScreen();

    await moveFirstPhotoLater();

    await waitFor(async () => expect(await listPhotoIds()).toEqual([second.id, first.id, third.id]));
  });

  test("a failed save shows the stored order again", async () => {
    const [before, after] = await fillJob(context, job.id, 2);
    await pairPhotos(context, { beforePhotoId: before.id, afterPhotoId: after.id });
    await context.database.runTransaction((transaction) =>
      transaction.execute(
        "CREATE TRIGGER reject_update BEFORE UPDATE ON photos BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
      ),
    );
    await openReorderScreen();

    await moveFirstPhotoLater();

    await screen.findByText(/out of storage/);
    expect(await screen.findByLabelText("Photo 1, Before")).toBeOnTheScreen();
  });
});

test("the picker sheet adds a checked photo to the selection", async () => {
  const photos = await fillJob(context, job.id, 3);
  await renderApp(context.device, `/job/${job.id}?defectPhotoId=${photos[2].id}`);
  await press("From job");

  await press("Photo 1", "checkbox");

  expect(await screen.findByText("2 selected")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Photo 2" })).not.toBeChecked();
});
