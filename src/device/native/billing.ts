import { Platform } from "react-native";
import { storeBilling } from "@modules/store-billing";
import type { BillingService, PurchaseOutcome, StoreEntitlement } from "../billing";

/** The non-consumable product, under the same id in both stores. */
const PRODUCT_ID = "jobseal_basic";

/** Play refunds a purchase that stays unacknowledged for three days. A failure is retried at the next query. */
function startAcknowledgement(): void {
  storeBilling.acknowledgePurchases(PRODUCT_ID).catch(() => undefined);
}

/** Resolves to null when the store lists no purchase at all. */
async function queryListedEntitlement(): Promise<StoreEntitlement | null> {
  const states = await storeBilling.listPurchaseStates(PRODUCT_ID);
  if (states.includes("purchased")) {
    startAcknowledgement();
    return "owned";
  }
  if (states.includes("unverified")) {
    throw new Error(`StoreKit could not verify the purchase of ${PRODUCT_ID}`);
  }
  if (states.includes("pending")) {
    return "pending";
  }
  return states.includes("revoked") ? "notOwned" : null;
}

/** An empty list can be an empty offline cache, so it must not lock out a paying user. */
async function getEntitlement(): Promise<StoreEntitlement> {
  const entitlement = await queryListedEntitlement();
  if (entitlement !== null) {
    return entitlement;
  }
  // StoreKit lists a refund as revoked, so its empty list never needs to be trusted.
  if (Platform.OS === "ios") {
    throw new Error(`StoreKit has no cached transaction for ${PRODUCT_ID}`);
  }
  // Play drops a refund from the list. The price query rejects unless Play is reachable.
  await storeBilling.getPrice(PRODUCT_ID);
  return "notOwned";
}

async function purchaseBasic(): Promise<PurchaseOutcome> {
  const result = await storeBilling.purchaseProduct(PRODUCT_ID);
  switch (result) {
    case "purchased":
      startAcknowledgement();
      return "purchased";
    case "alreadyOwned": {
      // Play also gives this answer for an unpaid purchase, and from a stale cache after a refund.
      const entitlement = (await queryListedEntitlement()) ?? "notOwned";
      return ({ owned: "alreadyOwned", pending: "pending", notOwned: "refused" } as const)[entitlement];
    }
    case "revoked":
    case "unverified":
      return "refused";
    default:
      return result;
  }
}

async function restore(): Promise<StoreEntitlement | "cancelled"> {
  if (Platform.OS !== "ios") {
    return getEntitlement();
  }
  if (!(await storeBilling.syncPurchases())) {
    return "cancelled";
  }
  return (await queryListedEntitlement()) ?? "notOwned";
}

export const nativeBilling: BillingService = {
  getEntitlement,
  getPrice: () => storeBilling.getPrice(PRODUCT_ID),
  purchaseBasic,
  restore,
  subscribe(listener) {
    const subscription = storeBilling.addListener("onPurchasesChange", listener);
    return () => subscription.remove();
  },
};
