import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { ScopedTheme } from "uniwind";
import type { LanguageCode } from "@/domain/language";
import { i18n } from "@/i18n/i18n";

/** For the screens that the customer holds: everything inside is in `language` and in the light theme. */
export function CustomerScope({ language, children }: { language: LanguageCode; children: ReactNode }): ReactElement {
  const [documentI18n] = useState(() => i18n.cloneInstance({ lng: language }));
  return (
    <I18nextProvider i18n={documentI18n}>
      <StatusBar style="dark" />
      <ScopedTheme theme="light">{children}</ScopedTheme>
    </I18nextProvider>
  );
}
