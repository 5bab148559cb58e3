import { screen } from "@testing-library/react-native";
import { createTestWorksheet } from "@tests/support/job-forms";
import { createAppContext, enterText, renderApp } from "@tests/support/render-app";

let mockRenderedNames = null;

// Every compiled component calls `c` once per render, so the caller's stack frame names the component.
jest.mock("react/compiler-runtime", () => {
  const runtime = jest.requireActual("react/compiler-runtime");
  return {
    c(cacheSize) {
      mockRenderedNames?.push(new Error().stack.split("\n")[2].trim().split(" ")[1]);
      return runtime.c(cacheSize);
    },
  };
});

async function listRenderedComponents(action) {
  const names = (mockRenderedNames = []);
  await action();
  mockRenderedNames = null;
  return names.filter((name) => /^[A-Z]/.test(name));
}

async function openLargeWorksheet() {
  const context = await createAppContext();
  const workItems = Array.from({ length: 200 }, (_, index) => ({ id: `w${index}`, description: "Fit", done: false }));
  const job = await createTestWorksheet(context, { workItems });
  await renderApp(context.device, `/job/${job.id}`);
  await screen.findByLabelText("Work item 3");
}

test("a keystroke in a 200-row worksheet renders only its row", async () => {
  await openLargeWorksheet();
  // The first keystroke also changes the header from "Saved" to "Saving…".
  await enterText("Work item 3", "Fit f");

  const names = await listRenderedComponents(() => enterText("Work item 3", "Fit fl"));

  expect(names).toEqual(["TaskRow", "GroupedCell", "Checkbox", "PressableScale", "TextInput", "TaskDragHandle"]);
});

test("a 200-row worksheet mounts only the rows near the screen", async () => {
  await openLargeWorksheet();

  expect(screen.getAllByLabelText(/^Work item \d+$/).length).toBeLessThan(30);
});
