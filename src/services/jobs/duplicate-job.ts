import { getJobSections, replaceJobSections } from "@/db/job-sections";
import { getRequiredJob, insertJob, recordJobEvent } from "@/db/jobs";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";
import { buildJob } from "./create-job";

/** Copies the customer, the site, and the work items and checklist, unticked. Returns the id of the new job. */
export function duplicateJob(context: ServiceContext, sourceJobId: string, title: string): Promise<string> {
  return context.database.runTransaction(async (transaction) => {
    const { kind, customerId, siteAddress, lat, lng } = await getRequiredJob(transaction, sourceJobId);
    const { workItems, checklistItems } = await getJobSections(transaction, sourceJobId);
    const job = { ...buildJob(context, { title, kind, customerId, siteAddress }), lat, lng };
    await insertJob(transaction, job);
    await replaceJobSections(transaction, job.id, {
      workItems: workItems.map((item) => ({ ...item, id: createId(context.device), done: false })),
      checklistItems: checklistItems.map((item) => ({ ...item, id: createId(context.device), checked: false })),
      defects: [],
      timeEntries: [],
      materials: [],
    });
    if (lat !== null || workItems.length + checklistItems.length > 0) {
      await recordJobEvent(transaction, job.id, "contentChanged");
    }
    return job.id;
  });
}
