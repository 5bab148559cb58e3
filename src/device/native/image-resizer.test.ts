import { ImageManipulator } from "expo-image-manipulator";
import { nativeImageResizer } from "./image-resizer";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const OPTIONS = { maxEdge: 2560, format: "jpeg", quality: 0.8 };

function mockManipulation() {
  const image = { saveAsync: jest.fn(async () => ({ uri: "file:///b.jpg", width: 4, height: 3 })), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test("the image is downsampled while it is decoded", async () => {
  mockManipulation();

  await nativeImageResizer.resizeImage("file:///a.heic", OPTIONS);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///a.heic", { maxWidth: 2560, maxHeight: 2560 });
});

test.each(["jpeg", "png"])("the image is saved as %s with the given quality", async (format) => {
  const { image } = mockManipulation();

  await nativeImageResizer.resizeImage("file:///a.heic", { ...OPTIONS, format });

  expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
});

test("native objects are released when saving fails", async () => {
  const { image, context } = mockManipulation();
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(nativeImageResizer.resizeImage("file:///a.heic", OPTIONS)).rejects.toThrow("ENOSPC");

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
