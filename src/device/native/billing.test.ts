import { Platform } from "react-native";
import { storeBilling } from "@modules/store-billing";
import { nativeBilling } from "./billing";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const nativeModule = {};
  return {
    ...expo,
    requireNativeModule: (name) => (name === "StoreBilling" ? nativeModule : expo.requireNativeModule(name)),
  };
});

beforeEach(() => {
  Object.assign(storeBilling, {
    getPrice: jest.fn().mockResolvedValue("14,99 €"),
    listPurchaseStates: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(),
    acknowledgePurchases: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(true),
    addListener: jest.fn(),
  });
});

test("the price is the store's text for the product", async () => {
  expect(await nativeBilling.getPrice()).toBe("14,99 €");
  expect(storeBilling.getPrice).toHaveBeenCalledWith("jobseal_basic");
});

test.each([
  [["purchased"], "owned"],
  [["revoked", "purchased"], "owned"],
  [["pending"], "pending"],
  [["revoked"], "notOwned"],
])("the listed states %j mean %s, even offline", async (states, expectedEntitlement) => {
  storeBilling.listPurchaseStates.mockResolvedValue(states);
  storeBilling.getPrice.mockRejectedValue(new Error("Offline"));

  expect(await nativeBilling.getEntitlement()).toBe(expectedEntitlement);
});

test("an empty list while offline is no answer", async () => {
  storeBilling.getPrice.mockRejectedValue(new Error("Offline"));

  await expect(nativeBilling.getEntitlement()).rejects.toThrow(/Offline|no cached transaction/);
});

test("an unverified purchase neither unlocks nor locks", async () => {
  storeBilling.listPurchaseStates.mockResolvedValue(["unverified"]);

  await expect(nativeBilling.getEntitlement()).rejects.toThrow("could not verify");
});

test("a listed purchase is acknowledged", async () => {
  storeBilling.listPurchaseStates.mockResolvedValue(["purchased"]);

  await nativeBilling.getEntitlement();

  expect(storeBilling.acknowledgePurchases).toHaveBeenCalledWith("jobseal_basic");
});

test("a failed acknowledgement does not undo the purchase", async () => {
  storeBilling.purchaseProduct.mockResolvedValue("purchased");
  storeBilling.acknowledgePurchases.mockRejectedValue(new Error("Offline"));

  expect(await nativeBilling.purchaseBasic()).toBe("purchased");
  expect(storeBilling.acknowledgePurchases).toHaveBeenCalledTimes(1);
});

test.each([
  ["pending", "pending"],
  ["cancelled", "cancelled"],
  ["refused", "refused"],
  ["unverified", "refused"],
  ["revoked", "refused"],
])("the payment result %s is %s, and is not acknowledged", async (result, expectedOutcome) => {
  storeBilling.purchaseProduct.mockResolvedValue(result);

  expect(await nativeBilling.purchaseBasic()).toBe(expectedOutcome);
  expect(storeBilling.acknowledgePurchases).not.toHaveBeenCalled();
});

test.each([
  [["purchased"], "alreadyOwned"],
  [["pending"], "pending"],
  [[], "refused"],
])("an already-owned result with the listed states %j is %s", async (states, expectedOutcome) => {
  storeBilling.purchaseProduct.mockResolvedValue("alreadyOwned");
  storeBilling.listPurchaseStates.mockResolvedValue(states);

  expect(await nativeBilling.purchaseBasic()).toBe(expectedOutcome);
});

test("unsubscribing removes the native listener", () => {
  const subscription = { remove: jest.fn() };
  const listener = jest.fn();
  storeBilling.addListener.mockReturnValue(subscription);

  nativeBilling.subscribe(listener)();

  expect(storeBilling.addListener).toHaveBeenCalledWith("onPurchasesChange", listener);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

describe("StoreKit", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "ios"));

  test("an empty list is no answer even when the store is reachable", async () => {
    await expect(nativeBilling.getEntitlement()).rejects.toThrow("no cached transaction");
  });

  test("a restore finds a purchase that the sync loads", async () => {
    storeBilling.syncPurchases.mockImplementation(async () => {
      storeBilling.listPurchaseStates.mockResolvedValue(["purchased"]);
      return true;
    });

    expect(await nativeBilling.restore()).toBe("owned");
  });

  test("an empty list after a sync means not owned", async () => {
    expect(await nativeBilling.restore()).toBe("notOwned");
  });

  test("a dismissed sign-in cancels the restore", async () => {
    storeBilling.syncPurchases.mockResolvedValue(false);

    expect(await nativeBilling.restore()).toBe("cancelled");
  });
});

describe("Play", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "android"));

  test("an empty list from a reachable store means not owned", async () => {
    expect(await nativeBilling.getEntitlement()).toBe("notOwned");
  });

  test("a restore does not trust an empty list while offline", async () => {
    storeBilling.getPrice.mockRejectedValue(new Error("Offline"));

    await expect(nativeBilling.restore()).rejects.toThrow("Offline");
  });
});
