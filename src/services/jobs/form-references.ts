import { getCustomer } from "@/db/customers";
import type { SqlReader } from "@/db/database";
import { getLinkablePhotoIds } from "@/db/job-sections";
import type { JobForm } from "@/domain/job-form/job-form";

/** Returns `form` without the ids of a customer or of photos that no longer exist. */
export async function removeDeletedReferences(reader: SqlReader, jobId: string, form: JobForm): Promise<JobForm> {
  const { customerId } = form.details;
  const customer = customerId === null ? null : await getCustomer(reader, customerId);
  const photoIds = await getLinkablePhotoIds(reader, jobId);
  return {
    ...form,
    details: { ...form.details, customerId: customer?.id ?? null },
    defects: form.defects.map((defect) => ({ ...defect, photoIds: defect.photoIds.filter((id) => photoIds.has(id)) })),
  };
}
