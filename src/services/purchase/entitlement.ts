import { getStoredEntitlement, setStoredEntitlement } from "@/db/entitlement";
import { awaitWithTimeout } from "@/domain/async";
import type { ServiceContext } from "../service-context";

const STORE_TIMEOUT_MS = 10_000;

/** Resolves to null when the store is unreachable or exceeds the timeout. Not for a call that shows a store dialog. */
export function awaitStoreAnswer<Answer>(query: Promise<Answer>): Promise<Answer | null> {
  return awaitWithTimeout(query, STORE_TIMEOUT_MS).catch(() => null);
}

export function storeUnlock(context: ServiceContext): Promise<void> {
  return context.database.runTransaction((transaction) =>
    setStoredEntitlement(transaction, { basicUnlocked: true, checkedAt: new Date().toISOString() }),
  );
}

/** Stores the store's answer. An unreachable or slow store leaves the stored entitlement unchanged. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const { basicUnlocked: wasUnlocked } = await getStoredEntitlement(context.database);
  const answer = await awaitStoreAnswer(context.device.billing.getEntitlement());
  if (answer === null) {
    return;
  }
  const basicUnlocked = answer === "owned";
  await context.database.runTransaction(
    async (transaction) => {
      // A purchase that completed during the query is newer than its answer.
      const isAnswerStale = (await getStoredEntitlement(transaction)).basicUnlocked !== wasUnlocked;
      if (!isAnswerStale) {
        await setStoredEntitlement(transaction, { basicUnlocked, checkedAt: new Date().toISOString() });
      }
    },
    // This runs at every return from the camera; an unchanged answer must not reload the open screen.
    { isSilent: basicUnlocked === wasUnlocked },
  );
}
