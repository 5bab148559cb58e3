import type { PurchaseOutcome } from "@/device/billing";
import type { ServiceContext } from "../service-context";
import { awaitStoreAnswer, storeUnlock } from "./entitlement";

export type StoreOutcome = PurchaseOutcome | "restored" | "nothingToRestore" | "unreachable";

const RESTORE_OUTCOMES = {
  owned: "restored",
  notOwned: "nothingToRestore",
  pending: "pending",
  cancelled: "cancelled",
} as const;

export function isUnlockOutcome(outcome: StoreOutcome): outcome is "purchased" | "alreadyOwned" | "restored" {
  return outcome === "purchased" || outcome === "alreadyOwned" || outcome === "restored";
}

/** Resolves to null when the store is unreachable or slow. */
export function getStorePrice(context: ServiceContext): Promise<string | null> {
  return awaitStoreAnswer(context.device.billing.getPrice());
}

/** `showDialog` waits for the user and has no timeout, so a price query first establishes that the store answers. */
async function runStoreDialog(context: ServiceContext, showDialog: () => Promise<StoreOutcome>): Promise<StoreOutcome> {
  if ((await getStorePrice(context)) === null) {
    return "unreachable";
  }
  const outcome = await showDialog().catch(() => "unreachable" as const);
  if (isUnlockOutcome(outcome)) {
    await storeUnlock(context);
  }
  return outcome;
}

export function purchaseUnlock(context: ServiceContext): Promise<StoreOutcome> {
  return runStoreDialog(context, () => context.device.billing.purchaseBasic());
}

export function restoreUnlock(context: ServiceContext): Promise<StoreOutcome> {
  return runStoreDialog(context, async () => RESTORE_OUTCOMES[await context.device.billing.restore()]);
}
