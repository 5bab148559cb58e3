import { setStoredEntitlement } from "@/db/entitlement";
import { awaitWithTimeout } from "@/domain/async";
import type { ServiceContext } from "../service-context";

const STORE_TIMEOUT_MS = 10_000;

/** Stores the store's answer. An unreachable or slow store leaves the stored entitlement unchanged. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const answer = await awaitWithTimeout(context.device.billing.getEntitlement(), STORE_TIMEOUT_MS).catch(() => null);
  if (answer !== null) {
    await context.database.runTransaction((transaction) =>
      setStoredEntitlement(transaction, { basicUnlocked: answer === "owned", checkedAt: new Date().toISOString() }),
    );
  }
}
