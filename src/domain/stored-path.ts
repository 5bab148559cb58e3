import { z } from "zod";

export const FILE_DIRECTORIES = ["photos", "captures", "logos", "signatures", "reports", "covers"] as const;
export type FileDirectory = (typeof FILE_DIRECTORIES)[number];

/** Accepts only `<directory>/<id>.<extension>`, which cannot name a file outside `directories`. */
export function createStoredPathSchema(directories: readonly FileDirectory[] = FILE_DIRECTORIES): z.ZodString {
  return z.string().regex(new RegExp(`^(${directories.join("|")})/[\\w-]{1,64}\\.(jpg|png|pdf)$`));
}

/** Returns `path` with `id` as its base name. */
export function replacePathId(path: string, id: string): string {
  return path.replace(/\/[\w-]+\./, `/${id}.`);
}
