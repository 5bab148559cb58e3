import { createInstance, type i18n as I18n } from "i18next";
import { isDatabaseDamagedError, isDiskFullError, UserError } from "@/domain/errors";
import type { LanguageCode } from "@/domain/language";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { hu } from "./locales/hu";
import { ro } from "./locales/ro";

export const RESOURCES = { en, hu, ro, de, fr, es };

/** Its current language is the app language. Reports use `getFixedT` with the document language. */
export const i18n: I18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React and the report renderer escape text where they output it.
  interpolation: { escapeValue: false },
});

/** Returns the sentence that tells the user what happened and what to do. */
export function getErrorMessage(error: unknown, language: LanguageCode): string {
  const translate = i18n.getFixedT(language) as (key: string, options?: object) => string;
  if (error instanceof UserError) {
    return translate(error.messageKey, error.messageValues);
  }
  if (isDatabaseDamagedError(error)) {
    return translate("common:errors.dataDamaged");
  }
  return translate(isDiskFullError(error) ? "common:errors.diskFull" : "common:errors.unexpected");
}
