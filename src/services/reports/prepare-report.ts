import { format } from "date-fns/format";
import { customRandom } from "nanoid";
import { getCompany } from "@/db/company";
import { getCustomer } from "@/db/customers";
import type { SqlReader } from "@/db/database";
import { getJobSections } from "@/db/job-sections";
import { getRequiredJob } from "@/db/jobs";
import { listJobPhotos } from "@/db/photos";
import { UserError } from "@/domain/errors";
import type { PreparedReport } from "@/domain/report/report-content";
import type { ReportOptions } from "@/domain/report/report-options";
import { waitForPhotoQueue } from "../photos/photo-queue";
import type { ServiceContext } from "../service-context";
import { buildReportContent } from "./content/build-report-content";
import type { ReportSource } from "./content/report-source";

/** Without vowels, so that no word forms, and without 0, 1 and L, which are misread. */
const REPORT_NUMBER_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ";
const REPORT_NUMBER_RANDOM_LENGTH = 4;

/** The suffix is random, not a counter, so that neither a restore nor a second phone repeats a number. */
function createReportNumber({ device }: ServiceContext, date: Date): string {
  const createSuffix = customRandom(REPORT_NUMBER_ALPHABET, REPORT_NUMBER_RANDOM_LENGTH, device.crypto.getRandomBytes);
  return `${format(date, "yyMMdd")}-${createSuffix()}`;
}

async function readReportSource(reader: SqlReader, jobId: string): Promise<ReportSource> {
  const job = await getRequiredJob(reader, jobId);
  return {
    job,
    customer: job.customerId ? await getCustomer(reader, job.customerId) : null,
    company: await getCompany(reader),
    photos: await listJobPhotos(reader, jobId),
    ...(await getJobSections(reader, jobId)),
  };
}

/**
 * Builds the report's content, under a new report number, once the job's queued photos are stored.
 * An empty report rejects with a `UserError` that says what to add.
 */
export async function prepareReport(
  context: ServiceContext,
  jobId: string,
  options: ReportOptions,
): Promise<PreparedReport> {
  await waitForPhotoQueue(context, jobId);
  // One transaction, so that the revision belongs to exactly this data.
  const source = await context.database.runTransaction((transaction) => readReportSource(transaction, jobId));
  const now = new Date();
  const reportNumber = createReportNumber(context, now);
  const content = buildReportContent(source, options, { reportNumber, issuedAt: now.toISOString() });
  if (content.sections.length === 0) {
    throw new UserError(`document:errors.empty.${options.type}`);
  }
  return { jobId, jobRevision: source.job.revision, content };
}
