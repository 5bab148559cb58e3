import { z } from "zod";

export const LANGUAGE_CODES = ["en", "hu", "ro", "de", "fr", "es"] as const;
export const languageCodeSchema = z.enum(LANGUAGE_CODES);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

/** Endonyms, so that a user finds their language whichever one is active. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: "English",
  hu: "Magyar",
  ro: "Română",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
};
