export const REPORT_TABLES = `
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
  reportNumber TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('photo', 'defects', 'work', 'handover')),
  paper TEXT NOT NULL,
  docLang TEXT NOT NULL,
  jobTitle TEXT NOT NULL,
  customerName TEXT,
  pdfPath TEXT NOT NULL,
  coverPath TEXT,
  pageCount INTEGER NOT NULL,
  byteLength INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  signerName TEXT,
  signaturePngPath TEXT,
  acceptedAt TEXT,
  finalisedAt TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX reports_by_date ON reports (finalisedAt DESC, id);
CREATE INDEX reports_by_job ON reports (jobId);

-- The report builder's options, from the user's first change until a report of that type is finalised.
CREATE TABLE report_drafts (
  jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
  options TEXT NOT NULL
) STRICT;

-- Signed report content that is not yet finalised. A row is inserted and deleted, never updated.
CREATE TABLE pending_reports (
  jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
  content TEXT NOT NULL,
  jobRevision INTEGER NOT NULL,
  signaturePngPath TEXT NOT NULL,
  signedAt TEXT NOT NULL
) STRICT;

-- Stored files that a pending report prints. They are kept even after their own rows are deleted.
CREATE TABLE pending_report_files (
  jobId TEXT NOT NULL REFERENCES pending_reports (jobId) ON DELETE CASCADE,
  path TEXT NOT NULL,
  PRIMARY KEY (jobId, path)
) STRICT;
`;
