import { listCustomerSummaries } from "@/db/customers";
import { CancelledError } from "@/domain/errors";
import { FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestCustomer } from "@tests/support/fixtures";
import { previewContent } from "@tests/support/spreadsheets";
import { createTestContext } from "@tests/support/test-context";
import { applyCustomerImport } from "./import-customers";

const CSV = "Name,Phone,Address\nAnn,222,\nBob,333,\nCy,,\n,444,\n";
const STORED_CUSTOMERS = [
  { name: "Ann", phone: "111", address: "1 Quay" },
  { name: "Cy", phone: null },
];
const IMPORTED_CUSTOMERS = [
  { name: "Ann", phone: "222", address: "1 Quay" },
  { name: "Bob", phone: "333" },
  { name: "Cy", phone: null },
];

async function previewImport(context, csv = CSV) {
  for (const fields of STORED_CUSTOMERS) {
    await createTestCustomer(context, fields);
  }
  return previewContent(context, csv);
}

test("a preview writes nothing", async () => {
  const context = await createTestContext();

  await previewImport(context);

  expect(await listCustomerSummaries(context.database)).toMatchObject(STORED_CUSTOMERS);
});

test("applying reports what happened to each row", async () => {
  const context = await createTestContext();

  const result = await applyCustomerImport(context, await previewImport(context));

  expect(result).toEqual({ addedCount: 1, updatedCount: 1, unchangedCount: 1, skippedCount: 1 });
});

test("cancelling after some rows were written leaves the customers as they were", async () => {
  const context = await createTestContext();
  const rows = await previewImport(context, CSV + Array.from({ length: 500 }, (_, index) => `N${index}`).join("\n"));
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount > 0 && controller.abort();

  await expect(applyCustomerImport(context, rows, { signal: controller.signal, onProgress })).rejects.toThrow(
    CancelledError,
  );

  expect(await listCustomerSummaries(context.database)).toMatchObject(STORED_CUSTOMERS);
});

test.each(FAULT_MODES)("an import is applied wholly or not at all (%s at every write)", async (mode) => {
  await runWithEveryFault(mode, {
    arrange: previewImport,
    act: applyCustomerImport,
    async verify(context, { status }) {
      const expectedCustomers = status === "resolved" ? IMPORTED_CUSTOMERS : STORED_CUSTOMERS;
      expect(await listCustomerSummaries(context.database)).toMatchObject(expectedCustomers);
    },
  });
});
