import { updateCompany } from "@/db/company";
import { updateSettings } from "@/db/settings";
import type { LanguageCode } from "@/domain/language";
import type { Company } from "@/domain/settings";
import { i18n } from "@/i18n/i18n";
import type { ServiceContext } from "../service-context";

export type ReportDefaults = Partial<Pick<Company, "defaultDocLang" | "defaultPaper">>;

/** Stores `appLanguage`, then switches every mounted screen to it. The report language is unaffected. */
export async function setAppLanguage(context: ServiceContext, appLanguage: LanguageCode): Promise<void> {
  await context.database.runTransaction((transaction) => updateSettings(transaction, { appLanguage }));
  await i18n.changeLanguage(appLanguage);
}

export function setReportDefaults(context: ServiceContext, defaults: ReportDefaults): Promise<void> {
  return context.database.runTransaction((transaction) => updateCompany(transaction, defaults));
}

export function dismissCompanyPrompt(context: ServiceContext): Promise<void> {
  return context.database.runTransaction((transaction) =>
    updateSettings(transaction, { isCompanyPromptDismissed: true }),
  );
}
