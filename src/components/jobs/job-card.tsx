import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { JobSummary } from "@/db/job-summaries";
import { navigateToJob } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/use-language";
import { PhotoThumbnail } from "../photos/photo-thumbnail";
import { Icon, type IconName } from "../ui/icon";
import { PressableScale } from "../ui/pressable-scale";
import { Text } from "../ui/text";
import type { Tone } from "../ui/tone";
import { JobStatusChip } from "./job-status-chip";

function JobFact({ icon, label, tone = "muted" }: { icon: IconName; label: string; tone?: Tone }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface JobCardProps {
  job: JobSummary;
  onLongPress?: () => void;
}

export function JobCard({ job, onLongPress }: JobCardProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const { formatRelativeDate } = useFormatter();
  const subtitle = [job.customerName, job.siteAddress?.split(/[,\n]/)[0]].filter(Boolean).join(" · ");

  return (
    <PressableScale
      onPress={() => navigateToJob(job.id)}
      onLongPress={onLongPress}
      className="overflow-hidden rounded-card border-continuous bg-card"
    >
      {job.coverPhotos.length > 0 && (
        <View className="h-28 flex-row gap-0.5">
          {job.coverPhotos.map((photo, index) => (
            <PhotoThumbnail
              key={index}
              photo={photo}
              size={job.coverPhotos.length === 1 ? "large" : "small"}
              className="flex-1"
            />
          ))}
        </View>
      )}
      <View className="px-3.5 pb-3 pt-2.5">
        <View className="flex-row items-start gap-3">
          <Text weight="semibold" numberOfLines={2} className="flex-1 pt-px">
            {job.title}
          </Text>
          <JobStatusChip status={job.status} />
        </View>
        {subtitle !== "" && (
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        <View className="mt-1.5 flex-row flex-wrap gap-x-4 gap-y-1">
          <JobFact icon="calendar-clear-outline" label={formatRelativeDate(job.updatedAt)} />
          <JobFact icon="images-outline" label={t("common:counts.photos", { count: job.photoCount })} />
          {job.openDefectCount > 0 && (
            <JobFact icon="warning" tone="warning" label={t("card.openDefects", { count: job.openDefectCount })} />
          )}
          {job.hasPendingReport && <JobFact icon="create" tone="primary" label={t("card.pendingReport")} />}
        </View>
      </View>
    </PressableScale>
  );
}
