import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Job } from "@/domain/job";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useServiceContext } from "@/hooks/use-services";
import { duplicateJob } from "@/services/jobs/duplicate-job";
import { MenuSheet } from "../ui/menu-sheet";
import { DeleteJobSheet } from "./delete-job-sheet";

interface JobMenuSheetProps {
  isOpen: boolean;
  job: Pick<Job, "id" | "title">;
  onClose: () => void;
  /** Awaited before an action that reads the stored job. Resolve to false to cancel the action. */
  onBeforeAction?: () => Promise<boolean>;
  onDeleted?: () => void;
}

export function JobMenuSheet({ isOpen, job, onClose, onBeforeAction, onDeleted }: JobMenuSheetProps): ReactElement {
  const { t } = useTranslation("jobs");
  const context = useServiceContext();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const menuAction = useAppMutation({
    async mutationFn(action: () => void | Promise<void>) {
      if (!onBeforeAction || (await onBeforeAction())) {
        await action();
      }
    },
  });

  async function openDuplicate(): Promise<void> {
    const jobId = await duplicateJob(context, job.id, t("menu.copyTitle", { title: job.title }));
    router.push({ pathname: "/job/[jobId]", params: { jobId } });
  }

  function openPackage(): void {
    router.navigate({ pathname: "/job/[jobId]/package", params: { jobId: job.id } });
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={job.title}
        onClose={onClose}
        items={[
          {
            label: t("menu.duplicate"),
            subtitle: t("menu.duplicateHint"),
            icon: "copy",
            onPress: () => menuAction.mutate(openDuplicate),
          },
          {
            label: t("menu.package"),
            subtitle: t("menu.packageHint"),
            icon: "cube",
            onPress: () => menuAction.mutate(openPackage),
          },
          { label: t("menu.delete"), icon: "trash", isDestructive: true, onPress: () => setIsDeleteOpen(true) },
        ]}
      />
      <DeleteJobSheet isOpen={isDeleteOpen} job={job} onClose={() => setIsDeleteOpen(false)} onDeleted={onDeleted} />
    </>
  );
}
