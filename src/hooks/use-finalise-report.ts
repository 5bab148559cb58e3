import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Progress } from "@/domain/async";
import type { Report } from "@/domain/report";
import type { PreparedReport } from "@/domain/report/report-content";
import { finaliseReport } from "@/services/reports/finalise-report";
import { showToast } from "@/store/toast-store";
import { useAppMutation } from "./use-app-mutation";
import { useCancellableTask } from "./use-cancellable-task";
import { useIsLocked } from "./use-entitlement";
import { useKeepAwake } from "./use-keep-awake";
import { useServiceContext } from "./use-services";

export interface Finalisation<Source extends PreparedReport = PreparedReport> {
  /** The report that is being printed. It stays set after success, while the screen leaves. */
  activeReport: Source | null;
  progress: Progress | null;
  isLocked: boolean;
  /** Opens the purchase screen instead when `isLocked` is set. */
  start: (report: Source) => void;
  cancel: () => void;
}

export function navigateToPurchase({ isSigned }: { isSigned: boolean }): void {
  router.navigate({ pathname: "/purchase", params: isSigned ? { context: "signedReport" } : {} });
}

/**
 * Finalises a report, then replaces the builder with the archived report, which opens the share sheet.
 * `onBeforeReplace` dismisses the screens that are above the builder's first one.
 */
export function useFinaliseReport<Source extends PreparedReport>(onBeforeReplace?: () => void): Finalisation<Source> {
  const { t } = useTranslation("reports");
  const context = useServiceContext();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const task = useCancellableTask<Progress>();
  const [activeReport, setActiveReport] = useState<Source | null>(null);
  useKeepAwake(activeReport !== null);

  function showArchivedReport(report: Report): void {
    // Leaving the screen cancels the task, but that comes too late once the report is committed.
    if (!navigation.isFocused()) {
      showToast({ message: t("finalise.archived") });
      return;
    }
    onBeforeReplace?.();
    router.replace({ pathname: "/report/[reportId]", params: { reportId: report.id, source: "builder" } });
  }

  const mutation = useAppMutation({
    mutationFn(source: Source) {
      setActiveReport(source);
      return finaliseReport(context, source, task.start()).catch((error: unknown) => {
        setActiveReport(null);
        throw error;
      });
    },
    onSuccess: showArchivedReport,
  });

  return {
    activeReport,
    isLocked,
    progress: task.progress,
    cancel: task.cancel,
    start(source) {
      if (isLocked) {
        navigateToPurchase({ isSigned: source.content.signature !== null });
      } else {
        mutation.mutate(source);
      }
    },
  };
}
