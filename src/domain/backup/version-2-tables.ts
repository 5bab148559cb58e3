import { z } from "zod";
import { reportOptionsSchema } from "../report/report-options";
import { createJsonSchema, defineTable, VERSION_1_TABLES } from "./version-1-tables";

export const VERSION_2_TABLES = [
  ...VERSION_1_TABLES,
  defineTable("report_drafts", { jobId: z.string(), options: createJsonSchema(reportOptionsSchema) }),
];
