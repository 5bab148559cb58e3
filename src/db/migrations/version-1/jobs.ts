export const JOB_TABLES = `
CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('quick', 'worksheet')),
  title TEXT NOT NULL,
  customerId TEXT REFERENCES customers (id) ON DELETE RESTRICT,
  siteAddress TEXT,
  lat REAL,
  lng REAL,
  startAt TEXT,
  endAt TEXT,
  status TEXT NOT NULL CHECK (status IN ('draft', 'in_progress', 'ready', 'handed_over')),
  revision INTEGER NOT NULL,
  nextDefectNumber INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX jobs_by_update ON jobs (updatedAt DESC, id);
CREATE INDEX jobs_by_status ON jobs (status, updatedAt DESC, id);
CREATE INDEX jobs_by_customer ON jobs (customerId);

CREATE TABLE work_items (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  description TEXT NOT NULL,
  done INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX work_items_by_job ON work_items (jobId, sortOrder);

CREATE TABLE checklist_items (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  checked INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX checklist_items_by_job ON checklist_items (jobId, sortOrder);

CREATE TABLE defects (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  defectNumber INTEGER NOT NULL,
  description TEXT NOT NULL,
  severity TEXT NOT NULL CHECK (severity IN ('low', 'medium', 'high')),
  photoIds TEXT NOT NULL,
  resolved INTEGER NOT NULL,
  location TEXT,
  dueDate TEXT,
  isOutOfScope INTEGER NOT NULL,
  UNIQUE (jobId, defectNumber)
) STRICT;

CREATE TABLE time_entries (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 1440),
  note TEXT,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX time_entries_by_job ON time_entries (jobId, sortOrder);

CREATE TABLE materials (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  quantity REAL NOT NULL CHECK (quantity > 0),
  unit TEXT NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX materials_by_job ON materials (jobId, sortOrder);

CREATE TABLE drafts (
  jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
  payload TEXT NOT NULL,
  savedAt TEXT NOT NULL
) STRICT;
`;
