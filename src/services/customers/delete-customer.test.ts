import { createTestCustomer, createTestJob } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { deleteCustomer } from "./delete-customer";

test("a customer with jobs is not deleted, and the refusal counts them", async () => {
  const context = await createTestContext();
  const customer = await createTestCustomer(context);
  await createTestJob(context, { customerId: customer.id });
  await createTestJob(context, { customerId: customer.id });

  await expect(deleteCustomer(context, customer.id)).rejects.toThrow('hasJobs {"count":2}');
});
