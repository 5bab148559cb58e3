import { requireNativeModule } from "expo";
import { createNativeFileStore } from "./file-store";

// jest-expo backs expo-file-system with an in-memory file system; the local module has no such mock.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const fileDurability = { excludeFromBackup: jest.fn(), syncFile: jest.fn() };
  return {
    ...expo,
    requireNativeModule: (name) => (name === "FileDurability" ? fileDurability : expo.requireNativeModule(name)),
  };
});

const files = createNativeFileStore();
const getUri = (name) => `${files.documentDirectory}/${name}`;

test("the document directory is excluded from system backups", () => {
  expect(requireNativeModule("FileDurability").excludeFromBackup).toHaveBeenCalledWith(
    expect.stringMatching(/\/jobseal\/?$/),
  );
});

test("a missing file has a size of null", async () => {
  expect(await files.getFileSize(getUri("missing.jpg"))).toBeNull();
});

test("an empty file has a size of 0", async () => {
  await files.writeBytes(getUri("committed"), new Uint8Array());

  expect(await files.getFileSize(getUri("committed"))).toBe(0);
});

test("a missing directory lists no entries", async () => {
  expect(await files.listDirectory(getUri("missing"))).toEqual([]);
});

test("deleting a missing file resolves", async () => {
  await expect(files.deleteFile(getUri("missing.jpg"))).resolves.toBeUndefined();
});

test("a reader continues where its last read ended", async () => {
  const writer = await files.openWriter(getUri("stream.bin"));
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();
  const reader = await files.openReader(getUri("stream.bin"));

  await reader.read(1);

  expect([...(await reader.read(5))]).toEqual([2, 3]);
});
