import { nativeFontLoader } from "./font-loader";

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///inter.ttf" }) }) },
}));
jest.mock("expo-file-system", () => ({ File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })) }));

test("a font is read from the asset's local file", async () => {
  expect(await nativeFontLoader.loadFont("bold")).toBe("bytes of file:///inter.ttf");
});
