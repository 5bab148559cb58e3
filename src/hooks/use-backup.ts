import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { getDataCounts, type DataCounts } from "@/db/data-counts";
import { hasWorkBetween } from "@/db/work-times";
import { yieldToEventLoop } from "@/domain/async";
import { i18n } from "@/i18n/i18n";
import { getBackupStatus, type BackupStatus } from "@/services/backup/backup-status";
import { importPackage } from "@/services/backup/import-package";
import type { OpenedContainer } from "@/services/backup/open-container";
import { deleteReplacedData, restoreBackup } from "@/services/backup/restore-backup";
import { estimateContainer, type ContainerEstimate } from "@/services/backup/snapshot";
import { showToast } from "@/store/toast-store";
import { navigateToJob } from "./navigation";
import { useContainerTask, type ContainerTask } from "./use-container-task";
import { useDatabaseQuery } from "./use-database-query";
import { useDeviceServices, useOptionalServiceContext, useServiceContext } from "./use-services";
import { useActivateContext } from "./use-startup";

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useDatabaseQuery(["backupStatus"], getBackupStatus);
}

export function useDataCounts(): UseQueryResult<DataCounts> {
  return useDatabaseQuery(["dataCounts"], (context) => getDataCounts(context.database));
}

export function useHasWorkAfter(instant: string): UseQueryResult<boolean> {
  return useDatabaseQuery(["hasWorkAfter", instant], (context) => hasWorkBetween(context.database, instant, null));
}

/** Describes the package of `jobId`, or the backup when it is null. */
export function useContainerEstimate(jobId: string | null): UseQueryResult<ContainerEstimate> {
  return useDatabaseQuery(["containerEstimate", jobId], (context) => estimateContainer(context, jobId));
}

/** With missing files it is an error toast, which stays until the user dismisses it. */
function showResultToast(key: "backup:restore.done" | "backup:import.done", missingFileCount: number): void {
  const message = i18n.t(key);
  showToast(
    missingFileCount === 0
      ? { message }
      : { kind: "error", message: `${message} ${i18n.t("backup:open.missingFiles", { count: missingFileCount })}` },
  );
}

/** Also works on the recovery screen, where there is no database and no router. */
export function useRestore(container: OpenedContainer): ContainerTask {
  const device = useDeviceServices();
  const currentContext = useOptionalServiceContext();
  const activateContext = useActivateContext();
  return useContainerTask(
    async (options) => {
      const { context, missingFileCount } = await restoreBackup(device, container, { ...options, currentContext });
      await activateContext(context);
      // Mounted screens move to the new context before the old database closes.
      await yieldToEventLoop();
      await deleteReplacedData(context, currentContext);
      return { missingFileCount, hasRouter: currentContext !== null };
    },
    ({ missingFileCount, hasRouter }) => {
      if (hasRouter) {
        router.dismissTo("/");
      }
      showResultToast("backup:restore.done", missingFileCount);
    },
  );
}

export function usePackageImport(container: OpenedContainer): ContainerTask {
  const context = useServiceContext();
  return useContainerTask(
    (options) => importPackage(context, container, options),
    ({ jobId, missingFileCount }) => {
      router.dismissTo("/");
      navigateToJob(jobId);
      showResultToast("backup:import.done", missingFileCount);
    },
  );
}
