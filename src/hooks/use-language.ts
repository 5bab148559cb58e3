import { useTranslation } from "react-i18next";
import type { LanguageCode } from "@/domain/language";
import { getFormatter, type Formatter } from "@/i18n/format";
import { getErrorMessage } from "@/i18n/i18n";

export function useAppLanguage(): LanguageCode {
  return useTranslation().i18n.language as LanguageCode;
}

export function useFormatter(): Formatter {
  return getFormatter(useAppLanguage());
}

export function useErrorMessage(): (error: unknown) => string {
  const language = useAppLanguage();
  return (error) => getErrorMessage(error, language);
}
