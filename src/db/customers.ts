import type { Customer } from "@/domain/customer";
import type { CustomerSummary } from "@/domain/customer-list";
import { buildSearchText } from "@/domain/search-text";
import type { SqlReader, Transaction } from "./database";
import { insertRows, updateRow } from "./rows";

const COLUMNS = "id, name, contactPerson, phone, email, address, externalRef, createdAt, updatedAt";

function toRow(customer: Customer): Customer & { searchText: string } {
  const { name, contactPerson, phone, email, address, externalRef } = customer;
  const phoneDigits = phone?.replace(/\D/g, "") ?? null;
  return {
    ...customer,
    searchText: buildSearchText(name, contactPerson, phone, phoneDigits, email, address, externalRef),
  };
}

export async function insertCustomers(transaction: Transaction, customers: Customer[]): Promise<void> {
  await insertRows(transaction, "customers", customers.map(toRow));
}

export async function updateCustomerRow(transaction: Transaction, customer: Customer): Promise<void> {
  await updateRow(transaction, "customers", customer.id, toRow(customer));
}

export async function deleteCustomerRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.run("DELETE FROM customers WHERE id = ?", [id]);
}

export function getCustomer(reader: SqlReader, id: string): Promise<Customer | null> {
  return reader.getFirst<Customer>(`SELECT ${COLUMNS} FROM customers WHERE id = ?`, [id]);
}

export function listCustomers(reader: SqlReader): Promise<Customer[]> {
  return reader.getAll<Customer>(`SELECT ${COLUMNS} FROM customers`);
}

/** In the order of the names without case and accents, which is close to every language's order. */
export function listCustomerSummaries(reader: SqlReader): Promise<CustomerSummary[]> {
  return reader.getAll<CustomerSummary>(
    `SELECT ${COLUMNS}, searchText, (SELECT count(*) FROM jobs WHERE customerId = customers.id) AS jobCount
     FROM customers ORDER BY searchText`,
  );
}

export async function countCustomerJobs(reader: SqlReader, customerId: string): Promise<number> {
  const row = await reader.getFirst<{ jobCount: number }>(
    "SELECT count(*) AS jobCount FROM jobs WHERE customerId = ?",
    [customerId],
  );
  return row?.jobCount ?? 0;
}
