import { screen, waitFor } from "@testing-library/react-native";
import { getPhoto } from "@/db/photos";
import { addPhotos } from "@/services/photos/add-photos";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { createPickedImage } from "@dev/node/system-script";
import { createTestJob } from "../support/fixtures";
import { dragOnPhoto, renderViewer } from "../support/photo-viewer";
import { createAppContext, press } from "../support/render-app";
import { getDemoPhotoPath } from "../support/test-context";

test('"Show original" hides a drawn arrow, and the file keeps the hash that it had at capture', async () => {
  const context = await createAppContext();
  const { database, device } = context;
  const job = await createTestJob(context);
  const image = await createPickedImage(device.files, getDemoPhotoPath("pipework"));
  const { photoIds } = await addPhotos(context, job.id, [image]);
  const capturedPhoto = await getPhoto(database, photoIds[0]);
  await renderViewer(device, capturedPhoto);
  await press("Arrow");
  await dragOnPhoto(capturedPhoto, [80, 240], [140, 120]);
  await waitFor(async () => expect((await getPhoto(database, capturedPhoto.id)).markup).toHaveLength(1));
  expect(screen.getByTestId(`${capturedPhoto.id}-markup`)).toBeOnTheScreen();

  await press("Show original", "switch");

  expect(screen.queryByTestId(`${capturedPhoto.id}-markup`)).toBeNull();
  const markedPhoto = await getPhoto(database, capturedPhoto.id);
  expect(markedPhoto.markup).toMatchObject([{ type: "arrow" }]);
  expect(await device.files.hashFile(getStoredFileUri(context, markedPhoto.filePath))).toBe(capturedPhoto.sha256);
});
