import type { UseQueryResult } from "@tanstack/react-query";
import { getCustomer, listCustomerSummaries } from "@/db/customers";
import type { Customer } from "@/domain/customer";
import { buildCustomerIndex, type IndexedCustomer } from "@/domain/customer-list";
import { useDatabaseQuery } from "./use-database-query";
import { useAppLanguage } from "./use-language";

/** The data is null when `id` is null or names no customer. */
export function useCustomer(id: string | null): UseQueryResult<Customer | null> {
  return useDatabaseQuery(["customer", id], async ({ database }) => (id === null ? null : getCustomer(database, id)));
}

/** Every customer, in the alphabetical order of the app language. */
export function useCustomerIndex(): UseQueryResult<IndexedCustomer[]> {
  const language = useAppLanguage();
  return useDatabaseQuery(["customerIndex", language], async ({ database }) =>
    buildCustomerIndex(await listCustomerSummaries(database), language),
  );
}
