import { getStoredEntitlement } from "@/db/entitlement";
import { UserError } from "@/domain/errors";
import type { ServiceContext } from "../service-context";

/** The UI responds to this error by opening the purchase screen. */
export class LockedError extends UserError {
  constructor() {
    super("common:errors.locked");
    this.name = "LockedError";
  }
}

/** The one gate of finalising, spreadsheet export, backups and packages. */
export async function assertUnlocked(context: ServiceContext): Promise<void> {
  const { basicUnlocked } = await getStoredEntitlement(context.database);
  if (!basicUnlocked) {
    throw new LockedError();
  }
}
