import type { Entitlement } from "@/domain/settings";
import type { SqlReader, Transaction } from "./database";
import type { StoredRow } from "./rows";

/** Locked until the store has answered once. */
export async function getStoredEntitlement(reader: SqlReader): Promise<Entitlement> {
  const row = await reader.getFirst<StoredRow<Entitlement>>("SELECT basicUnlocked, checkedAt FROM entitlement");
  return { basicUnlocked: row?.basicUnlocked === 1, checkedAt: row?.checkedAt ?? null };
}

export async function setStoredEntitlement(transaction: Transaction, entitlement: Entitlement): Promise<void> {
  await transaction.run("INSERT OR REPLACE INTO entitlement (id, basicUnlocked, checkedAt) VALUES (1, ?, ?)", [
    Number(entitlement.basicUnlocked),
    entitlement.checkedAt,
  ]);
}
