import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LanguageCode } from "@/domain/language";
import { PAPER_SIZES, type Company, type Settings } from "@/domain/settings";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useCompany } from "@/hooks/use-company";
import { useIsLocked } from "@/hooks/use-entitlement";
import { useFormatter } from "@/hooks/use-language";
import { useServiceContext } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { setAppLanguage, setReportDefaults, type ReportDefaults } from "@/services/settings/preferences";
import { RowGroup } from "../ui/card";
import { Chip } from "../ui/chip";
import { ErrorState } from "../ui/empty-state";
import { Row } from "../ui/row";
import { Screen, ScreenScrollView } from "../ui/screen";
import { LargeTitleHeader } from "../ui/screen-header";
import { SectionHeader } from "../ui/section-header";
import { SegmentedControl } from "../ui/segmented-control";
import { SkeletonList } from "../ui/skeleton";
import { useTabBarInset } from "../ui/tab-bar";
import { Text } from "../ui/text";
import { CompanyCard } from "./company-card";
import { LanguageRow } from "./language-row";

const PAPER_OPTIONS = PAPER_SIZES.map((paper) => ({ value: paper, label: paper }));

function SettingsList({ company, settings }: { company: Company; settings: Settings }): ReactElement {
  const { t } = useTranslation("settings");
  const { formatRelativeDate } = useFormatter();
  const context = useServiceContext();
  const isLocked = useIsLocked();
  const bottomInset = useTabBarInset();
  const languageMutation = useAppMutation({
    mutationFn: (language: LanguageCode) => setAppLanguage(context, language),
    allowsOverlap: true,
  });
  const defaultsMutation = useAppMutation({
    mutationFn: (defaults: ReportDefaults) => setReportDefaults(context, defaults),
    allowsOverlap: true,
  });
  const { lastBackupAt } = settings;

  return (
    <ScreenScrollView bottomInset={bottomInset}>
      <CompanyCard company={company} />

      <SectionHeader title={t("sections.language")} />
      <RowGroup>
        <LanguageRow
          icon="language"
          title={t("appLanguage")}
          hint={t("appLanguageHint")}
          value={settings.appLanguage}
          onChange={languageMutation.mutate}
        />
        <LanguageRow
          icon="document-text"
          title={t("reportLanguage")}
          hint={t("reportLanguageHint")}
          value={company.defaultDocLang}
          onChange={(defaultDocLang) => defaultsMutation.mutate({ defaultDocLang })}
        />
        <Row
          icon="print"
          iconTone="info"
          title={t("paper")}
          trailing={
            <SegmentedControl
              label={t("paper")}
              options={PAPER_OPTIONS}
              value={company.defaultPaper}
              onChange={(defaultPaper) => defaultsMutation.mutate({ defaultPaper })}
            />
          }
        />
      </RowGroup>

      <SectionHeader title={t("sections.data")} />
      <RowGroup>
        <Row
          icon="lock-closed"
          iconTone="success"
          title={t("backup")}
          subtitle={lastBackupAt ? t("lastBackup", { date: formatRelativeDate(lastBackupAt) }) : t("noBackup")}
          onPress={() => router.navigate("/backup")}
        />
        <Row
          icon="download"
          iconTone="success"
          title={t("importPackage")}
          onPress={() => router.navigate("/backup/import-package")}
        />
      </RowGroup>

      <RowGroup>
        <Row
          icon="key"
          iconTone="primary"
          title={t("edition")}
          subtitle={isLocked ? t("editionHint") : null}
          trailing={
            isLocked ? <Chip tone="warning" label={t("locked")} /> : <Chip tone="success" label={t("unlocked")} />
          }
          onPress={() => router.navigate("/purchase")}
        />
        <Row icon="information-circle" title={t("about.title")} onPress={() => router.navigate("/about")} />
      </RowGroup>

      <Text variant="caption" tone="muted" className="text-center">
        {`${t("noTracking")}\n${t("staysOnPhone")}`}
      </Text>
    </ScreenScrollView>
  );
}

function SettingsContent(): ReactElement {
  const companyQuery = useCompany();
  const settingsQuery = useSettings();
  const failedQuery = [companyQuery, settingsQuery].find((query) => query.isError);
  if (failedQuery) {
    return <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
  }
  if (!companyQuery.data || !settingsQuery.data) {
    return <SkeletonList />;
  }
  return <SettingsList company={companyQuery.data} settings={settingsQuery.data} />;
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitleHeader title={t("tabs.settings")} />
      <SettingsContent />
    </Screen>
  );
}
