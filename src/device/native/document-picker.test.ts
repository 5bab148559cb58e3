import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { nativeDocumentPicker } from "./document-picker";

const mockFile = { size: 10, copy: jest.fn(), move: jest.fn() };

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));

function pickDocumentOfSize(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "content://1", name: "customers.csv", size }] });
  return nativeDocumentPicker.pickDocument();
}

test("the picker offers every type and makes no copy", async () => {
  await pickDocumentOfSize(10);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: false });
});

test("a cancelled picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

test("saveTo moves the private copy on iOS and copies the user's file on Android", async () => {
  const document = await pickDocumentOfSize(10);

  await document.saveTo("file:///copy.csv");

  expect(mockFile[Platform.select({ ios: "move", android: "copy" })]).toHaveBeenCalledTimes(1);
});

test("an incomplete copy rejects", async () => {
  const document = await pickDocumentOfSize(11);

  await expect(document.saveTo("file:///copy.csv")).rejects.toThrow("The copy has 10 bytes, expected 11");
});
