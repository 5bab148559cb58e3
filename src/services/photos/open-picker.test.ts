import { getPickerTarget } from "@/db/picker-target";
import { createTestJob } from "@tests/support/fixtures";
import { fillJob } from "@tests/support/photo-fixtures";
import { createTestContext } from "@tests/support/test-context";
import { openCamera } from "./open-picker";

let context;
let job;
let takePhoto;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context);
  takePhoto = jest.spyOn(context.device.photoPicker, "takePhoto");
});

test("announces the photo id, then awaits onBeforeLaunch, then opens the camera", async () => {
  const events = [];
  takePhoto.mockImplementation(async () => void events.push("camera"));

  await openCamera(context, job.id, {
    onPhotoId: () => events.push("photoId"),
    onBeforeLaunch: () => context.database.getAll("SELECT 1").then(() => events.push("saved")),
  });

  expect(events).toEqual(["photoId", "saved", "camera"]);
});

test("a cancelled shot leaves no picker target", async () => {
  expect(await openCamera(context, job.id)).toBeNull();
  expect(await getPickerTarget(context.database)).toBeNull();
});

test("calls onCancel when the camera fails", async () => {
  const onCancel = jest.fn();
  takePhoto.mockRejectedValue(new Error("No camera app is installed"));

  await expect(openCamera(context, job.id, { onCancel })).rejects.toThrow("No camera app is installed");
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test.each([
  ["photos:errors.limitReached", () => fillJob(context, job.id, 300)],
  ["common:errors.diskFull", () => (context.device.files.getAvailableByteLength = async () => 1_000_000)],
  ["photos:errors.cameraDenied", () => (context.device.script.cameraPermission = "denied")],
])("refuses with %s before the camera opens", async (messageKey, arrange) => {
  await arrange();

  await expect(openCamera(context, job.id)).rejects.toMatchObject({ messageKey });
  expect(takePhoto).not.toHaveBeenCalled();
});
