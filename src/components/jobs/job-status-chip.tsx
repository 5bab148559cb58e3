import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { JobStatus } from "@/domain/job";
import { Chip } from "../ui/chip";
import type { Tone } from "../ui/tone";

const STATUS_TONES: Record<JobStatus, Tone> = {
  draft: "muted",
  in_progress: "info",
  ready: "primary",
  handed_over: "success",
};

export function JobStatusChip({ status }: { status: JobStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`jobStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
