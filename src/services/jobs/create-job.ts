import { insertJob } from "@/db/jobs";
import { UserError } from "@/domain/errors";
import type { Job } from "@/domain/job";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";

export type NewJob = Pick<Job, "title" | "kind"> & Partial<Pick<Job, "customerId" | "siteAddress">>;

export function buildJob(context: ServiceContext, fields: NewJob): Job {
  const title = fields.title.trim();
  if (title === "") {
    throw new UserError("editor:errors.title");
  }
  const now = new Date().toISOString();
  return {
    id: createId(context.device),
    kind: fields.kind,
    title,
    customerId: fields.customerId ?? null,
    siteAddress: fields.siteAddress ?? null,
    lat: null,
    lng: null,
    startAt: null,
    endAt: null,
    status: fields.customerId || fields.siteAddress ? "in_progress" : "draft",
    revision: 0,
    nextDefectNumber: 1,
    createdAt: now,
    updatedAt: now,
  };
}

export async function createJob(context: ServiceContext, fields: NewJob): Promise<Job> {
  const job = buildJob(context, fields);
  await context.database.runTransaction((transaction) => insertJob(transaction, job));
  return job;
}
