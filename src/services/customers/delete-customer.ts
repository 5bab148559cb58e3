import { countCustomerJobs, deleteCustomerRow } from "@/db/customers";
import { UserError } from "@/domain/errors";
import type { ServiceContext } from "../service-context";

/** Refuses while a job references the customer. */
export function deleteCustomer(context: ServiceContext, id: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const jobCount = await countCustomerJobs(transaction, id);
    if (jobCount > 0) {
      throw new UserError("customers:errors.hasJobs", { count: jobCount });
    }
    await deleteCustomerRow(transaction, id);
  });
}
