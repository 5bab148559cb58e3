import type { Company } from "@/domain/settings";
import type { SqlReader, Transaction } from "./database";
import { insertRows, updateRow, type StoredRow } from "./rows";

export async function insertCompany(
  transaction: Transaction,
  defaults: Pick<Company, "defaultPaper" | "defaultDocLang">,
): Promise<void> {
  await insertRows(transaction, "company", [{ id: 1, ...defaults }]);
}

export async function getCompany(reader: SqlReader): Promise<Company> {
  const row = await reader.getFirst<StoredRow<Company>>(
    `SELECT name, addressLines, taxId, phone, email, logoPath, logoWidth, logoHeight, contractorName,
            contractorSignaturePath, defaultPaper, defaultDocLang
     FROM company`,
  );
  if (!row) {
    throw new Error("The company table has no row");
  }
  return { ...row, addressLines: JSON.parse(row.addressLines) };
}

export async function updateCompany(transaction: Transaction, changes: Partial<Company>): Promise<void> {
  await updateRow(transaction, "company", 1, changes);
}
