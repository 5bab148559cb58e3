import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { getDefaultReportOptions, type ReportOptions } from "@/domain/report/report-options";
import { saveReportDraft } from "@/services/reports/report-draft";
import { showErrorToast } from "./use-app-mutation";
import { useForegroundChange } from "./use-app-state";
import type { ReportBuilderData } from "./use-report-builder";
import { useServiceContext } from "./use-services";

const SAVE_DELAY_MS = 400;

interface ReportOptionsForm {
  options: ReportOptions;
  changeOptions: (changes: Partial<ReportOptions>) => void;
}

/** Starts from the job's report draft, and saves it after a pause, in the background and on leaving the screen. */
export function useReportOptions({ job, company, draftOptions }: ReportBuilderData): ReportOptionsForm {
  const context = useServiceContext();
  const isFocused = useIsFocused();
  const [changedOptions, setChangedOptions] = useState(draftOptions);
  const savedOptions = useRef(draftOptions);
  const defaultOptions = getDefaultReportOptions(company);

  function saveOptions(): void {
    if (changedOptions && changedOptions !== savedOptions.current) {
      savedOptions.current = changedOptions;
      saveReportDraft(context, job.id, changedOptions).catch((error: unknown) => {
        savedOptions.current = null;
        showErrorToast(error);
      });
    }
  }
  const saveLatestOptions = useEffectEvent(saveOptions);

  useForegroundChange(saveOptions);
  useEffect(() => (isFocused ? () => saveLatestOptions() : undefined), [isFocused]);
  useEffect(() => {
    const timer = changedOptions ? setTimeout(() => saveLatestOptions(), SAVE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [changedOptions]);

  return {
    options: changedOptions ?? defaultOptions,
    changeOptions: (changes) => setChangedOptions((options) => ({ ...(options ?? defaultOptions), ...changes })),
  };
}
