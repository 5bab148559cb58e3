import { printToFileAsync } from "expo-print";
import { nativePdfPrinter } from "./pdf-printer";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///a.pdf", numberOfPages: 9 })),
}));

test("HTML is printed at the page size, without margins or font scaling", async () => {
  await nativePdfPrinter.printHtml("<p>", { width: 595, height: 842 });

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "<p>", width: 595, height: 842, textZoom: 100 });
});

test("the result is the URI of the PDF", async () => {
  expect(await nativePdfPrinter.printHtml("<p>", { width: 612, height: 792 })).toBe("file:///a.pdf");
});
