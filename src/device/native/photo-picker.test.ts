import * as ImagePicker from "expo-image-picker";
import { nativePhotoPicker } from "./photo-picker";

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

test("the library picker returns originals with EXIF, in selection order, without a limit", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await nativePhotoPicker.pickImages({ allowsMultiple: true });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    quality: 1,
    exif: true,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 0,
  });
});

test("an asset is mapped with its EXIF time", async () => {
  const exif = { DateTimeOriginal: "2027:01:10 09:32:00", OffsetTimeOriginal: "+01:00" };
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a.jpg", exif }] });

  expect(await nativePhotoPicker.takePhoto()).toEqual({
    uri: "file:///a.jpg",
    fileName: null,
    exifDateTime: "2027:01:10 09:32:00",
    exifUtcOffset: "+01:00",
  });
});

test("a cancelled camera gives null", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await nativePhotoPicker.takePhoto()).toBeNull();
});

test.each(["granted", "denied", "undetermined"])("the camera permission %s is mapped", async (status) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status, granted: status === "granted" });

  expect(await nativePhotoPicker.getCameraPermission()).toBe(status);
});

test("no pending result gives no images", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await nativePhotoPicker.getPendingImages()).toEqual([]);
});

test("a pending error rejects", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "E_FAILED", message: "No data" });

  await expect(nativePhotoPicker.getPendingImages()).rejects.toThrow("E_FAILED: No data");
});
