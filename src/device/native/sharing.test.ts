import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { nativeSharing } from "./sharing";

const mockFile = { canPreview: jest.fn(), preview: jest.fn() };

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));

const PDF_OPTIONS = { mimeType: "application/pdf", UTI: "com.adobe.pdf" };

test("a PDF is shared with its type", async () => {
  await nativeSharing.shareFile("file:///a.pdf", "pdf");

  expect(shareAsync).toHaveBeenLastCalledWith("file:///a.pdf", PDF_OPTIONS);
});

test("a backup declares a type on Android only", async () => {
  await nativeSharing.shareFile("file:///a.jobseal", "jobseal");

  expect(shareAsync).toHaveBeenLastCalledWith(
    "file:///a.jobseal",
    Platform.select({ ios: {}, android: { mimeType: "application/octet-stream" } }),
  );
});

test("a PDF opens in the system viewer", async () => {
  mockFile.canPreview.mockResolvedValue(true);

  await nativeSharing.openPdf("file:///b.pdf");

  expect(mockFile.preview).toHaveBeenCalledWith({ mimeType: "application/pdf" });
});

test("without a viewer, opening a PDF shares it", async () => {
  mockFile.canPreview.mockResolvedValue(false);

  await nativeSharing.openPdf("file:///c.pdf");

  expect(shareAsync).toHaveBeenLastCalledWith("file:///c.pdf", PDF_OPTIONS);
});
