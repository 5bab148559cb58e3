import { UserError } from "@/domain/errors";
import { getErrorMessage } from "./i18n";

test("a UserError is translated into the given language", () => {
  expect(getErrorMessage(new UserError("editor:errors.title"), "de")).toBe("Geben Sie dem Auftrag einen Titel.");
});

test.each([
  ["SQLite", new Error("Error code 13: database or disk is full")],
  ["Android", new Error("write failed: ENOSPC (No space left on device)")],
  ["a nested cause", new Error("Call to write was rejected", { cause: new Error("NSCocoaErrorDomain Code=640") })],
])("a full disk reported by %s asks the user to free space", (_source, error) => {
  expect(getErrorMessage(error, "en")).toBe("This phone is out of storage. Free some space, then try again.");
});

test("an unexpected error does not show its technical text", () => {
  expect(getErrorMessage(new TypeError("undefined is not a function"), "en")).toBe(
    "That didn’t work. Your saved work is safe. Please try again.",
  );
});
