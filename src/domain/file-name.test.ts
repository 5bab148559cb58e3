import { buildFileName } from "./file-name";

test("parts are joined with a dash", () => {
  expect(buildFileName(["Handover document", "Boiler swap", "270110-K7Q4"], "pdf")).toBe(
    "Handover document - Boiler swap - 270110-K7Q4.pdf",
  );
});

test("path separators and reserved characters become spaces", () => {
  expect(buildFileName(['../Flat 2/3: "50%" done?'], "pdf")).toBe("Flat 2 3 50 done.pdf");
});

test("a part without a valid character is omitted", () => {
  expect(buildFileName(["Photo report", "???", "270110-K7Q4"], "pdf")).toBe("Photo report - 270110-K7Q4.pdf");
});

test("a long title of emoji stays within 255 bytes", () => {
  const fileName = buildFileName(["Átadás-átvételi jegyzőkönyv", "🔧".repeat(300), "270110-K7Q4"], "pdf");

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
