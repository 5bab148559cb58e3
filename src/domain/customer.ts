export interface CustomerFields {
  name: string;
  contactPerson: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  externalRef: string | null;
}

export interface Customer extends CustomerFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** In display order. */
export const CUSTOMER_FIELD_NAMES = ["name", "contactPerson", "phone", "email", "address", "externalRef"] as const;
export type CustomerFieldName = (typeof CUSTOMER_FIELD_NAMES)[number];

export const MAX_CUSTOMER_FIELD_LENGTH = 500;

/** Converts every run of white space and control characters to one space. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}\u200b]+/gu, " ").trim();
}

/** Like `normalizeLine` for each line; drops empty lines. */
export function normalizeLines(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map(normalizeLine)
    .filter((line) => line !== "")
    .join("\n");
}

/** Empty optional fields become null. Only the address keeps its line breaks. */
export function normalizeCustomerFields(fields: Partial<CustomerFields>): CustomerFields {
  return {
    name: normalizeLine(fields.name ?? ""),
    contactPerson: normalizeLine(fields.contactPerson ?? "") || null,
    phone: normalizeLine(fields.phone ?? "") || null,
    email: normalizeLine(fields.email ?? "") || null,
    address: normalizeLines(fields.address ?? "") || null,
    externalRef: normalizeLine(fields.externalRef ?? "") || null,
  };
}

export function hasOverlongField(fields: CustomerFields): boolean {
  return CUSTOMER_FIELD_NAMES.some((fieldName) => (fields[fieldName]?.length ?? 0) > MAX_CUSTOMER_FIELD_LENGTH);
}
