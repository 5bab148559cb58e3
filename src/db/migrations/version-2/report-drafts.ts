export const REPORT_DRAFT_TABLES = `
-- The report builder's options, from the user's first change until a report of that type is finalised.
CREATE TABLE report_drafts (
  jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
  options TEXT NOT NULL
) STRICT;
`;
