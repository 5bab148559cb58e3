import { screen } from "@testing-library/react-native";
import { createTestJob } from "@tests/support/fixtures";
import { createAppContext, press, renderApp, setAppState, waitUntilGone } from "@tests/support/render-app";
import { getDemoPhotoPath } from "@tests/support/test-context";

let script;

beforeEach(async () => {
  const context = await createAppContext();
  const job = await createTestJob(context);
  script = context.device.script;
  script.cameraPermission = "denied";
  await renderApp(context.device, `/job/${job.id}`);
  await screen.findByText("Camera access is off");
});

test("with camera access denied, import works and the settings banner shows", async () => {
  script.libraryPaths = [getDemoPhotoPath("radiator")];

  await press("Import photos");

  expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
});

test("the banner opens the system settings and goes once access is granted", async () => {
  await press("Open settings");
  await setAppState("background");
  script.cameraPermission = "granted";
  await setAppState("active");

  await waitUntilGone("Camera access is off");
  expect(script.openedUris).toEqual(["app-settings:"]);
  expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});
