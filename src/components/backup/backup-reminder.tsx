import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServiceContext } from "@/hooks/use-services";
import { dismissBackupReminder, getBackupReminder } from "@/services/backup/backup-status";
import { Banner } from "../ui/banner";

export function BackupReminder({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation("backup");
  const context = useServiceContext();
  const { data: reason } = useDatabaseQuery(["backupReminder"], () => getBackupReminder(context, new Date()));
  const dismissal = useAppMutation({ mutationFn: () => dismissBackupReminder(context, new Date()) });

  if (!reason) {
    return null;
  }
  return (
    <View className={className}>
      <Banner
        tone="warning"
        icon="shield-half"
        title={t(`reminder.${reason}`)}
        message={t("notInSystemBackup")}
        action={{ label: t("reminder.action"), onPress: () => router.navigate("/backup/create") }}
        onDismiss={() => dismissal.mutate()}
      />
    </View>
  );
}
