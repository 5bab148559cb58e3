import type { SqlReader } from "./database";

export interface DataCounts {
  jobCount: number;
  customerCount: number;
  photoCount: number;
  reportCount: number;
}

/** `rowCounts` is keyed by table name; a missing table has no rows. */
export function toDataCounts(rowCounts: Record<string, number>): DataCounts {
  const { jobs = 0, customers = 0, photos = 0, reports = 0 } = rowCounts;
  return { jobCount: jobs, customerCount: customers, photoCount: photos, reportCount: reports };
}

export async function getDataCounts(reader: SqlReader): Promise<DataCounts> {
  const rowCounts = await reader.getFirst<Record<string, number>>(
    `SELECT (SELECT count(*) FROM jobs) AS jobs, (SELECT count(*) FROM customers) AS customers,
            (SELECT count(*) FROM photos) AS photos, (SELECT count(*) FROM reports) AS reports`,
  );
  return toDataCounts(rowCounts ?? {});
}
