import { FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestJob } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { getCompany, updateCompany } from "./company";

const renameCompany = (transaction) => updateCompany(transaction, { name: "Northgate" });

test("a rejected transaction is rolled back", async () => {
  const { database } = await createTestContext();

  await database
    .runTransaction((transaction) => renameCompany(transaction).then(() => Promise.reject(new Error("failure"))))
    .catch(() => undefined);

  expect(await getCompany(database)).toMatchObject({ name: "" });
});

test("a read waits for the transaction that started before it", async () => {
  const { database } = await createTestContext();

  void database.runTransaction(async (transaction) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    await renameCompany(transaction);
  });

  expect(await getCompany(database)).toMatchObject({ name: "Northgate" });
});

test.each([
  ["a write", renameCompany, { isSilent: false }, 1],
  ["a silent write", renameCompany, { isSilent: true }, 0],
  ["a read-only transaction", getCompany, { isSilent: false }, 0],
])("%s notifies subscribers the expected number of times", async (_description, task, options, expectedCount) => {
  const { database } = await createTestContext();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.runTransaction(task, options);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each(FAULT_MODES)("an insert is stored only when it resolves, with a %s fault at any write", async (mode) => {
  await runWithEveryFault(mode, {
    arrange: async () => undefined,
    act: (context) => createTestJob(context),
    async verify({ database }, { status }) {
      expect(await database.getAll("SELECT id FROM jobs")).toHaveLength(status === "resolved" ? 1 : 0);
    },
  });
});
