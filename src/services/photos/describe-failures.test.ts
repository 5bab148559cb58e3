import { describePhotoFailures } from "./describe-failures";

function createFailures(reason, fileNames) {
  return fileNames.map((fileName) => ({ origin: "library", reason, fileName }));
}

test("names unreadable files and counts those past the limit", () => {
  const failures = [...createFailures("limitReached", ["a", "b"]), ...createFailures("unreadable", ["notes.jpg"])];

  expect(describePhotoFailures(failures, "en")).toBe(
    "1 file could not be read as a photo: notes.jpg. 2 photos were not added: a job holds at most 300.",
  );
});

test("names at most three files", () => {
  expect(describePhotoFailures(createFailures("unreadable", ["a", null, "c", "d"]), "en")).toBe(
    "4 files could not be read as photos: a, unnamed file, c (+1).",
  );
});
