import { readFile, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

const PAGE_SIZE = 4096;

/** Closes the database and flips one bit in the first page of `table`. */
export async function damageTable({ device, database, dataDirectory }, table) {
  const { rootpage } = await database.getFirst("SELECT rootpage FROM sqlite_master WHERE name = ?", [table]);
  await device.closeConnections();
  const path = fileURLToPath(`${dataDirectory}/jobseal.db`);
  const bytes = await readFile(path);
  bytes[(rootpage - 1) * PAGE_SIZE + 500] ^= 1;
  await writeFile(path, bytes);
}
