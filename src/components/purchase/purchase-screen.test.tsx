import { act, fireEvent, screen } from "@testing-library/react-native";
import { getStoredEntitlement } from "@/db/entitlement";
import { refreshEntitlement } from "@/services/purchase/entitlement";
import { addCleanup } from "@tests/support/cleanup";
import { createAppContext, press, renderApp, setAppState, waitUntilGone } from "@tests/support/render-app";

const BUY_LABEL = "Unlock for £14.99";

async function openLockedSettings(scenario) {
  const context = await createAppContext();
  context.device.billing.setScenario("success");
  await refreshEntitlement(context);
  context.device.billing.setScenario(scenario);
  await renderApp(context.device, "/settings");
  await screen.findByText("Locked");
  return context;
}

async function openPurchaseScreen(scenario) {
  const context = await openLockedSettings(scenario);
  await press(/Basic edition/);
  return context;
}

test.each([
  ["success", BUY_LABEL, "Jobseal is unlocked. Thank you."],
  ["alreadyOwned", BUY_LABEL, "You already own Jobseal. It is unlocked at no charge."],
  ["alreadyOwned", "Restore purchase", "Purchase restored. Jobseal is unlocked."],
])("with %s, %s unlocks and returns to the previous screen", async (scenario, label, expectedMessage) => {
  await openPurchaseScreen(scenario);

  await press(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
  expect(screen.queryByText("Finalise PDF reports")).toBeNull();
});

test.each([
  ["cancel", BUY_LABEL, "Cancelled"],
  ["refusal", BUY_LABEL, "The store refused the purchase"],
  ["pending", BUY_LABEL, "Waiting for the payment"],
  ["success", "Restore purchase", "Nothing to restore"],
])("with %s, %s stays locked and shows: %s", async (scenario, label, expectedMessage) => {
  const context = await openPurchaseScreen(scenario);

  await press(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await getStoredEntitlement(context.database)).toMatchObject({ basicUnlocked: false });
});

test("a pending payment that completes unlocks and closes the screen", async () => {
  const { device } = await openPurchaseScreen("pending");
  await press(BUY_LABEL);
  await screen.findByText("Waiting for the payment");

  await act(() => device.billing.setScenario("owned"));

  expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
  await waitUntilGone("Finalise PDF reports");
});

test("without a store there is no price until Retry reaches it", async () => {
  const { device } = await openPurchaseScreen("unreachable");
  await screen.findByText("The store is not answering");
  expect(screen.queryByText(/Unlock for/)).toBeNull();
  await act(() => device.billing.setScenario("success"));

  await press("Retry");

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText("The store is not answering")).toBeNull();
});

test("a restore that cannot reach the store does not say that there is nothing to restore", async () => {
  const { device } = await openPurchaseScreen("success");
  await screen.findByText(BUY_LABEL);
  await act(() => device.billing.setScenario("unreachable"));

  await press("Restore purchase");

  expect(await screen.findByText("The store is not answering")).toBeOnTheScreen();
  expect(screen.queryByText("Nothing to restore")).toBeNull();
});

test("a double tap opens one payment sheet", async () => {
  const { device } = await openPurchaseScreen("cancel");
  const purchaseBasic = jest.spyOn(device.billing, "purchaseBasic").mockReturnValue(new Promise(() => undefined));
  const button = await screen.findByRole("button", { name: BUY_LABEL });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByRole("button", { name: BUY_LABEL, busy: true });
  expect(purchaseBasic).toHaveBeenCalledTimes(1);
});

test("a purchase made on another phone unlocks on returning to the foreground", async () => {
  const { device } = await openLockedSettings("success");
  device.billing.getEntitlement = async () => "owned";

  await setAppState("active");

  expect(await screen.findByText("Unlocked")).toBeOnTheScreen();
});

test("a paying user starts unlocked while the store never answers", async () => {
  const { device } = await createAppContext();
  device.billing.getEntitlement = () => new Promise((resolve) => addCleanup("test", () => resolve("owned")));

  await renderApp(device, "/purchase");

  expect(await screen.findByRole("heading", { name: "Jobseal is unlocked" })).toBeOnTheScreen();
});
