import { getStoredEntitlement } from "@/db/entitlement";
import { createTestContext } from "@tests/support/test-context";
import { refreshEntitlement } from "./entitlement";
import { purchaseUnlock, restoreUnlock } from "./purchase";

async function createLockedContext(scenario) {
  const context = await createTestContext();
  context.device.billing.setScenario("success");
  await refreshEntitlement(context);
  context.device.billing.setScenario(scenario);
  return context;
}

async function isUnlocked(context) {
  return (await getStoredEntitlement(context.database)).basicUnlocked;
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

afterEach(() => jest.useRealTimers());

describe("refreshEntitlement", () => {
  test("unlocks when the store account owns the product", async () => {
    const context = await createLockedContext("owned");

    await refreshEntitlement(context);

    expect(await isUnlocked(context)).toBe(true);
  });

  test("locks after a refund", async () => {
    const context = await createTestContext();
    context.device.billing.setScenario("success");

    await refreshEntitlement(context);

    expect(await isUnlocked(context)).toBe(false);
  });

  test("keeps the unlock while the store is unreachable", async () => {
    const context = await createTestContext();
    context.device.billing.setScenario("unreachable");

    await refreshEntitlement(context);

    expect(await isUnlocked(context)).toBe(true);
  });

  test.each([
    [9_999, false],
    [10_001, true],
  ])("with a refund reported after %i ms, unlocked is %s", async (delayMs, expectedUnlocked) => {
    const context = await createTestContext();
    context.device.billing.getEntitlement = () => resolveAfter(delayMs, "notOwned");
    jest.useFakeTimers();

    await Promise.all([refreshEntitlement(context), jest.advanceTimersByTimeAsync(11_000)]);

    expect(await isUnlocked(context)).toBe(expectedUnlocked);
  });

  test("does not undo a purchase that completed while it waited for the store", async () => {
    const context = await createLockedContext("success");
    context.device.billing.getEntitlement = async () => {
      await purchaseUnlock(context);
      return "notOwned";
    };

    await refreshEntitlement(context);

    expect(await isUnlocked(context)).toBe(true);
  });

  test("does not notify readers of an unchanged answer", async () => {
    const context = await createTestContext();
    const listener = jest.fn();
    context.database.subscribe(listener);

    await refreshEntitlement(context);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe.each([
  ["purchaseUnlock", purchaseUnlock, "purchaseBasic", "purchased"],
  ["restoreUnlock", restoreUnlock, "restore", "owned"],
])("%s", (_name, runAction, dialogMethod, unlockingAnswer) => {
  test("reports an unreachable store after 10 s without an answer", async () => {
    const context = await createLockedContext("timeout");
    jest.useFakeTimers();

    const [outcome] = await Promise.all([runAction(context), jest.advanceTimersByTimeAsync(10_000)]);

    expect(outcome).toBe("unreachable");
  });

  test("reports an unreachable store when the connection drops in the store's dialog", async () => {
    const context = await createLockedContext("success");
    context.device.billing[dialogMethod] = () => Promise.reject(new Error("Offline"));

    expect(await runAction(context)).toBe("unreachable");
  });

  test("does not time out the store's dialog", async () => {
    const context = await createLockedContext("success");
    context.device.billing[dialogMethod] = () => resolveAfter(600_000, unlockingAnswer);
    jest.useFakeTimers();

    await Promise.all([runAction(context), jest.advanceTimersByTimeAsync(600_000)]);

    expect(await isUnlocked(context)).toBe(true);
  });
});
