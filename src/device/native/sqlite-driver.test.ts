import { openDatabaseAsync } from "expo-sqlite";
import { nativeSqliteDriver } from "./sqlite-driver";

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ runAsync: async () => ({ changes: 3, lastInsertRowId: 9 }) })),
}));

test("the database opens on a new connection in the given directory", async () => {
  await nativeSqliteDriver.openConnection("file:///data-1", "jobseal.db");

  expect(openDatabaseAsync).toHaveBeenLastCalledWith("jobseal.db", { useNewConnection: true }, "file:///data-1");
});

test("run returns the number of changed rows", async () => {
  const connection = await nativeSqliteDriver.openConnection("file:///data-1", "jobseal.db");

  expect(await connection.run("DELETE FROM jobs", [])).toBe(3);
});
