import type { Customer } from "@/domain/customer";
import { buildSearchText } from "@/domain/search-text";
import type { SqlReader, Transaction } from "./database";
import { insertRows } from "./rows";

const COLUMNS = "id, name, contactPerson, phone, email, address, externalRef, createdAt, updatedAt";

function toRow(customer: Customer): Customer & { searchText: string } {
  const { name, contactPerson, phone, email, address, externalRef } = customer;
  return { ...customer, searchText: buildSearchText(name, contactPerson, phone, email, address, externalRef) };
}

export async function insertCustomers(transaction: Transaction, customers: Customer[]): Promise<void> {
  await insertRows(transaction, "customers", customers.map(toRow));
}

export function getCustomer(reader: SqlReader, id: string): Promise<Customer | null> {
  return reader.getFirst<Customer>(`SELECT ${COLUMNS} FROM customers WHERE id = ?`, [id]);
}
