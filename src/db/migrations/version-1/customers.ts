export const CUSTOMER_TABLES = `
CREATE TABLE customers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  contactPerson TEXT,
  phone TEXT,
  email TEXT,
  address TEXT,
  externalRef TEXT,
  searchText TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
`;
