import { getCustomer, listCustomerSummaries } from "@/db/customers";
import { searchCustomers } from "@/domain/customer-list";
import { createTestContext } from "@tests/support/test-context";
import { createCustomer, updateCustomer } from "./save-customer";

test("fields are trimmed, and empty ones are stored as null", async () => {
  const context = await createTestContext();

  const { id } = await createCustomer(context, { name: " Ann  Lee ", phone: " ", address: " 1 Quay \r\n\nHull" });

  expect(await getCustomer(context.database, id)).toMatchObject({
    name: "Ann Lee",
    phone: null,
    address: "1 Quay\nHull",
  });
});

test("a blank name is refused", async () => {
  await expect(createCustomer(await createTestContext(), { name: " " })).rejects.toThrow("nameRequired");
});

test("an edited phone number is found without its spaces", async () => {
  const context = await createTestContext();
  const customer = await createCustomer(context, { name: "Ann" });

  await updateCustomer(context, customer.id, { ...customer, phone: "0117 496 0142" });

  expect(searchCustomers(await listCustomerSummaries(context.database), "4960142")).toMatchObject([{ name: "Ann" }]);
});
