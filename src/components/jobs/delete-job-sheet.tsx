import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Job } from "@/domain/job";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useJobContentCounts } from "@/hooks/use-jobs";
import { useServiceContext } from "@/hooks/use-services";
import { deleteJob } from "@/services/jobs/delete-job";
import { ConfirmSheet } from "../ui/confirm-sheet";

interface DeleteJobSheetProps {
  isOpen: boolean;
  job: Pick<Job, "id" | "title">;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteJobSheet({ isOpen, job, onClose, onDeleted }: DeleteJobSheetProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const context = useServiceContext();
  const { data: counts } = useJobContentCounts(job.id);
  const deletion = useAppMutation({ mutationFn: () => deleteJob(context, job.id), onSuccess: onDeleted });

  const items = [
    t("delete.details"),
    counts?.photoCount && t("common:counts.photos", { count: counts.photoCount }),
    counts?.defectCount && t("delete.defects", { count: counts.defectCount }),
    counts?.pendingReportCount && t("delete.pendingReport"),
  ].filter(Boolean);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t("delete.title", { title: job.title })}
      message={`${t("delete.message", { items: items.join(", ") })} ${t("delete.reportsStay")}`}
      confirmLabel={t("menu.delete")}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
