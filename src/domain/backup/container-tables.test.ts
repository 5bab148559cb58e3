import { SCHEMA_VERSION } from "@/db/migrations/migrate";
import { createTestContext } from "@tests/support/test-context";
import { getRecordTables } from "./container-tables";

const DEVICE_TABLES = ["entitlement", "pending_imports", "picker_target"];
const tables = getRecordTables("backup", SCHEMA_VERSION);

async function listDatabaseColumns() {
  const { database } = await createTestContext();
  const columns = await database.getAll(
    `SELECT tables.name AS tableName, columns.name, "notnull" OR pk > 0 AS isRequired
     FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
  );
  return columns.filter((column) => !DEVICE_TABLES.includes(column.tableName));
}

test("the row schemas have the tables, columns and nullability of the database", async () => {
  const expectedColumns = (await listDatabaseColumns()).map(
    ({ tableName, name, isRequired }) => `${tableName}.${name}${isRequired ? "" : "?"}`,
  );

  const columns = tables.flatMap((table) =>
    Object.entries(table.rowSchema.shape).map(
      ([name, schema]) => `${table.name}.${name}${schema.safeParse(null).success ? "?" : ""}`,
    ),
  );

  expect(columns.sort()).toEqual(expectedColumns.sort());
});

test("every column that references a stored file is a path column", async () => {
  const expectedColumns = (await listDatabaseColumns())
    .filter(({ tableName, name }) => /path$/i.test(name) && tableName !== "pending_file_deletions")
    .map(({ tableName, name }) => `${tableName}.${name}`);

  const pathColumns = tables.flatMap((table) => table.pathColumns.map((name) => `${table.name}.${name}`));

  expect(pathColumns.sort()).toEqual(expectedColumns.sort());
});
