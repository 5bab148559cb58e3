import { createContent, createContentPhoto } from "@tests/support/report-content";
import { reportContentSchema } from "./report-content";
import { listReportFilePaths, mapReportFilePaths } from "./report-files";

const content = createContent({
  sections: [
    { kind: "pairs", heading: "", roleLabels: ["", ""], pairs: [[createContentPhoto(1), createContentPhoto(2)]] },
    { kind: "photos", heading: "", photos: [createContentPhoto(2)] },
  ],
  signature: { signerName: "", remarks: "", pngPath: "signatures/a.png", signedAt: "2027-01-10T09:32:00Z", time: "" },
});

test("every file is listed once", () => {
  expect(listReportFilePaths(content)).toEqual([
    "photos/photo1.jpg",
    "photos/photo2.jpg",
    "logos/logo.png",
    "signatures/contractor.png",
    "signatures/a.png",
  ]);
});

test("mapping replaces every listed path", () => {
  const getNewPath = (path) => path.replace("/", "/new-");

  const mappedContent = mapReportFilePaths(content, getNewPath);

  expect(listReportFilePaths(mappedContent)).toEqual(listReportFilePaths(content).map(getNewPath));
});

test("the schema refuses a path outside the data directory", () => {
  const photos = [createContentPhoto(1, { filePath: "photos/../../other.jpg" })];

  const result = reportContentSchema.safeParse({ ...content, sections: [{ kind: "photos", heading: "", photos }] });

  expect(result.error.issues.map((issue) => issue.path.at(-1))).toEqual(["filePath"]);
});
