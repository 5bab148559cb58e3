export const SETTINGS_TABLES = `
CREATE TABLE company (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT NOT NULL DEFAULT '',
  addressLines TEXT NOT NULL DEFAULT '[]',
  taxId TEXT,
  phone TEXT,
  email TEXT,
  logoPath TEXT,
  logoWidth INTEGER,
  logoHeight INTEGER,
  contractorName TEXT,
  contractorSignaturePath TEXT,
  defaultPaper TEXT NOT NULL,
  defaultDocLang TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  appLanguage TEXT NOT NULL,
  isCompanyPromptDismissed INTEGER NOT NULL DEFAULT 0,
  lastBackupAt TEXT,
  backupReminderDismissedAt TEXT
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  basicUnlocked INTEGER NOT NULL,
  checkedAt TEXT
) STRICT;

CREATE TABLE pending_file_deletions (
  path TEXT PRIMARY KEY
) STRICT;
`;
