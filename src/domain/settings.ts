import { z } from "zod";
import { LANGUAGE_CODES, type LanguageCode } from "./language";

export const PAPER_SIZES = ["A4", "Letter"] as const;
export const paperSizeSchema = z.enum(PAPER_SIZES);
export type PaperSize = z.infer<typeof paperSizeSchema>;

export interface Company {
  /** Empty until the user completes the company profile. */
  name: string;
  addressLines: string[];
  taxId: string | null;
  phone: string | null;
  email: string | null;
  logoPath: string | null;
  logoWidth: number | null;
  logoHeight: number | null;
  contractorName: string | null;
  contractorSignaturePath: string | null;
  defaultPaper: PaperSize;
  defaultDocLang: LanguageCode;
}

export interface Settings {
  appLanguage: LanguageCode;
  isCompanyPromptDismissed: boolean;
  lastBackupAt: string | null;
  backupReminderDismissedAt: string | null;
}

export interface Entitlement {
  basicUnlocked: boolean;
  checkedAt: string | null;
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

const LETTER_PAPER_REGIONS = ["US", "CA", "MX", "PR", "BZ", "CL", "CO", "CR", "GT", "NI", "PA", "PH", "SV", "VE"];

/** Returns the first supported language of `locales`, which are in the user's order of preference. */
export function getDefaultLanguage(locales: DeviceLocale[]): LanguageCode {
  const supportedLanguages = locales.flatMap((locale) => LANGUAGE_CODES.filter((code) => code === locale.languageCode));
  return supportedLanguages[0] ?? "en";
}

export function getDefaultPaper(locales: DeviceLocale[]): PaperSize {
  return LETTER_PAPER_REGIONS.includes(locales[0]?.regionCode ?? "") ? "Letter" : "A4";
}
