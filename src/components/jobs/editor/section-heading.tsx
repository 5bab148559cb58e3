import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { RowSection } from "@/domain/job-form/job-form";
import { getTotalMinutes } from "@/domain/job-form/validation";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { formatDuration } from "@/i18n/format";
import { TextButton } from "../../ui/button";
import { SectionHeader } from "../../ui/section-header";
import { Text } from "../../ui/text";

function TimeTotal(): ReactElement | null {
  const { t } = useTranslation("editor");
  const totalMinutes = useJobForm(({ form }) => getTotalMinutes(form));
  if (totalMinutes === 0) {
    return null;
  }
  return (
    <Text variant="secondary" weight="semibold" className="tabular-nums">
      {t("timeEntries.total", { duration: formatDuration(totalMinutes) })}
    </Text>
  );
}

export function SectionHeading({ section }: { section: RowSection }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  return (
    <View className="py-3">
      <SectionHeader title={t(`${section}.title`)}>
        {section === "checklistItems" && (
          <TextButton label={t("copyChecklist.action")} onPress={() => session.setSheet({ type: "copyChecklist" })} />
        )}
        {section === "timeEntries" && <TimeTotal />}
      </SectionHeader>
    </View>
  );
}
