import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBackupStatus, useDataCounts } from "@/hooks/use-backup";
import { useIsLocked } from "@/hooks/use-entitlement";
import { useFormatter } from "@/hooks/use-language";
import type { BackupStatus } from "@/services/backup/backup-status";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { QueryScreen } from "../ui/query-screen";
import { Row } from "../ui/row";
import { BottomBar, Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { SectionHeader } from "../ui/section-header";
import { StepHero } from "../ui/step-hero";
import { CountTable } from "./count-table";

function StatusHero({ status: { lastBackupAt, hasNewerWork } }: { status: BackupStatus }): ReactElement {
  const { t } = useTranslation("backup");
  const { formatDateTime } = useFormatter();
  if (lastBackupAt === null) {
    return (
      <StepHero
        icon="shield-half"
        tone="warning"
        title={t("overview.noBackup")}
        message={t("overview.noBackupMessage")}
      />
    );
  }
  const message = t("overview.lastBackup", { date: formatDateTime(lastBackupAt) });
  return hasNewerWork ? (
    <StepHero icon="shield-half" tone="warning" title={t("overview.outdated")} message={message} />
  ) : (
    <StepHero icon="shield-checkmark" tone="success" title={t("overview.upToDate")} message={message} />
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation("backup");
  const statusQuery = useBackupStatus();
  const { data: counts } = useDataCounts();
  const isLocked = useIsLocked();

  return (
    <QueryScreen query={statusQuery}>
      {(status) => (
        <Screen>
          <ScreenHeader title={t("title")} />
          <ScreenScrollView bottomInset={16}>
            <StatusHero status={status} />
            <Banner
              tone="info"
              icon="phone-portrait"
              title={t("overview.systemBackupTitle")}
              message={t("notInSystemBackup")}
            />
            <SectionHeader title={t("overview.fromFile")} />
            <RowGroup>
              <Row
                icon="arrow-undo"
                iconTone="success"
                title={t("open.backup.title")}
                subtitle={t("overview.restoreHint")}
                onPress={() => router.navigate("/backup/restore")}
              />
              <Row
                icon="download"
                iconTone="success"
                title={t("open.package.title")}
                subtitle={t("overview.importHint")}
                onPress={() => router.navigate("/backup/import-package")}
              />
            </RowGroup>
            <SectionHeader title={t("overview.onPhone")} />
            <CountTable columns={[{ title: t("restore.onPhone"), counts }]} />
          </ScreenScrollView>
          <BottomBar>
            <Button
              icon={isLocked ? "lock-closed" : undefined}
              label={t("create.backup.title")}
              onPress={() => router.navigate("/backup/create")}
            />
          </BottomBar>
        </Screen>
      )}
    </QueryScreen>
  );
}
