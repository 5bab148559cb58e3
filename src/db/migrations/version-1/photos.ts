export const PHOTO_TABLES = `
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  filePath TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  takenAt TEXT,
  addedAt TEXT NOT NULL,
  note TEXT,
  sortOrder INTEGER NOT NULL,
  markup TEXT NOT NULL,
  pairId TEXT,
  pairRole TEXT CHECK (pairRole IN ('before', 'after')),
  CHECK ((pairId IS NULL) = (pairRole IS NULL))
) STRICT;
CREATE INDEX photos_by_job ON photos (jobId, sortOrder);
CREATE UNIQUE INDEX photos_by_pair ON photos (pairId, pairRole) WHERE pairId IS NOT NULL;

-- Camera shots that are not yet resized. The id becomes the id of the photo.
CREATE TABLE pending_photos (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  filePath TEXT NOT NULL,
  takenAt TEXT,
  beforePhotoId TEXT REFERENCES photos (id) ON DELETE SET NULL
) STRICT;

-- Library images that are not yet resized. The uri names the picker's copy in this device's cache directory.
CREATE TABLE pending_imports (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  uri TEXT NOT NULL,
  fileName TEXT,
  takenAt TEXT
) STRICT;

-- The destination of the open camera or library picker, for recovery after Android destroys the activity.
CREATE TABLE picker_target (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('camera', 'library')),
  photoId TEXT NOT NULL,
  beforePhotoId TEXT REFERENCES photos (id) ON DELETE SET NULL
) STRICT;
`;
