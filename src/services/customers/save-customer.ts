import { getCustomer, insertCustomers, updateCustomerRow } from "@/db/customers";
import {
  hasOverlongField,
  MAX_CUSTOMER_FIELD_LENGTH,
  normalizeCustomerFields,
  type Customer,
  type CustomerFields,
} from "@/domain/customer";
import { UserError } from "@/domain/errors";
import { createId } from "../create-id";
import type { ServiceContext } from "../service-context";

function parseCustomerFields(input: Partial<CustomerFields>): CustomerFields {
  const fields = normalizeCustomerFields(input);
  if (fields.name === "") {
    throw new UserError("customers:errors.nameRequired");
  }
  if (hasOverlongField(fields)) {
    throw new UserError("customers:errors.fieldTooLong", { maxLength: MAX_CUSTOMER_FIELD_LENGTH });
  }
  return fields;
}

export async function createCustomer(context: ServiceContext, fields: Partial<CustomerFields>): Promise<Customer> {
  const now = new Date().toISOString();
  const customer = { ...parseCustomerFields(fields), id: createId(context.device), createdAt: now, updatedAt: now };
  await context.database.runTransaction((transaction) => insertCustomers(transaction, [customer]));
  return customer;
}

export function updateCustomer(context: ServiceContext, id: string, fields: CustomerFields): Promise<Customer> {
  return context.database.runTransaction(async (transaction) => {
    const storedCustomer = await getCustomer(transaction, id);
    if (!storedCustomer) {
      throw new Error(`No customer has id ${id}`);
    }
    const customer = { ...storedCustomer, ...parseCustomerFields(fields), updatedAt: new Date().toISOString() };
    await updateCustomerRow(transaction, customer);
    return customer;
  });
}
