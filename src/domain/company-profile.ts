import { z } from "zod";
import type { MessageKey } from "./errors";
import type { Company } from "./settings";

/** The company's text as the form holds it. `address` has one address line per text line. */
export interface CompanyFields {
  name: string;
  address: string;
  taxId: string;
  phone: string;
  email: string;
  contractorName: string;
}

export type CompanyFieldErrors = Partial<Record<keyof CompanyFields, MessageKey>>;

/** The limits keep the company block within the header of a report's first page. */
export const COMPANY_LIMITS = { maxLength: 120, maxLineCount: 5 };

const lineSchema = z.string().trim().max(COMPANY_LIMITS.maxLength, "settings:company.errors.tooLong");
const optionalLineSchema = lineSchema.transform((text) => text || null);

function splitAddressLines(address: string): string[] {
  return address.split("\n").filter((line) => line.trim() !== "");
}

/** Every issue's message is a `MessageKey`, to be interpolated with `COMPANY_LIMITS`. */
export const companyFieldsSchema = z.object({
  name: lineSchema.min(1, "settings:company.errors.nameRequired"),
  address: z
    .string()
    .transform(splitAddressLines)
    .pipe(z.array(lineSchema).max(COMPANY_LIMITS.maxLineCount, "settings:company.errors.tooManyLines")),
  taxId: optionalLineSchema,
  phone: optionalLineSchema,
  email: optionalLineSchema.pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: "settings:company.errors.emailInvalid" }).nullable(),
  ),
  contractorName: optionalLineSchema,
});

export function getCompanyFieldErrors(fields: CompanyFields): CompanyFieldErrors {
  const issues = companyFieldsSchema.safeParse(fields).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

export function toCompanyFields(company: Company): CompanyFields {
  return {
    name: company.name,
    address: company.addressLines.join("\n"),
    taxId: company.taxId ?? "",
    phone: company.phone ?? "",
    email: company.email ?? "",
    contractorName: company.contractorName ?? "",
  };
}
