import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { JobStatus } from "@/domain/job";
import { validateDetails } from "@/domain/job-form/validation";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { JobReports } from "../../archive/job-reports";
import { PendingReportBanner } from "../../reports/pending-report-banner";
import { TextButton } from "../../ui/button";
import { Text } from "../../ui/text";
import { TextInput } from "../../ui/text-field";
import { JobStatusChip } from "../job-status-chip";
import { DetailRows } from "./detail-rows";
import { ErrorText } from "./error-text";

function TitleField(): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const title = useJobForm(({ form }) => form.details.title);
  const errorKey = useJobForm(({ form }) => validateDetails(form.details).title);
  return (
    <View>
      <TextInput
        multiline
        scrollEnabled={false}
        aria-label={t("details.title")}
        placeholder={t("details.title")}
        value={title}
        maxFontSizeMultiplier={1.4}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => session.updateDetails({ title: text.replace(/\n/g, " ") })}
        className="py-2 font-bold text-[26px] leading-[32px] tracking-[-0.6px]"
      />
      {errorKey && <ErrorText messageKey={errorKey} className="-mt-1 pb-2" />}
    </View>
  );
}

interface JobOverviewProps {
  status: JobStatus;
  onMarkReady: () => void;
  onOpenReport: () => void;
}

/** The top of the editor: title, status, details, and the job's pending and archived reports. */
export function JobOverview({ status, onMarkReady, onOpenReport }: JobOverviewProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const { jobId } = useJobFormSession();
  const kind = useJobForm(({ form }) => form.details.kind);
  return (
    <View>
      <TitleField />
      <View className="gap-3">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
          <JobStatusChip status={status} />
          <Text variant="secondary" tone="muted" className="grow">
            {t(`common:jobKind.${kind}`)}
          </Text>
          {(status === "draft" || status === "in_progress") && (
            <TextButton label={t("markReady")} onPress={onMarkReady} />
          )}
        </View>
        <PendingReportBanner jobId={jobId} onPress={onOpenReport} />
        <DetailRows />
        <JobReports jobId={jobId} />
      </View>
    </View>
  );
}
