import type { TFunction } from "i18next";
import type { Customer } from "@/domain/customer";
import type { Job, JobSections } from "@/domain/job";
import type { LanguageCode } from "@/domain/language";
import type { Photo } from "@/domain/photo";
import type { Company } from "@/domain/settings";
import { getFormatter, type Formatter } from "@/i18n/format";
import { i18n } from "@/i18n/i18n";

/** The stored data that a report is built from. */
export interface ReportSource extends JobSections {
  job: Job;
  customer: Customer | null;
  company: Company;
  /** In grid order. */
  photos: Photo[];
}

/** User text is joined to translations and never interpolated, because it could contain a placeholder. */
export interface DocumentLocale extends Formatter {
  t: TFunction<["document", "common"]>;
}

export function getDocumentLocale(language: LanguageCode): DocumentLocale {
  return { ...getFormatter(language), t: i18n.getFixedT(language, ["document", "common"]) };
}

export function omitBlanks(texts: (string | null | undefined)[]): string[] {
  return texts.map((text) => text?.trim() ?? "").filter((text) => text !== "");
}
