import { router, useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDefaultSections, type ReportOptions } from "@/domain/report/report-options";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useJobQueueState } from "@/hooks/use-photo-queue";
import type { ReportBuilderData } from "@/hooks/use-report-builder";
import { useReportOptions } from "@/hooks/use-report-options";
import { useServiceContext } from "@/hooks/use-services";
import { prepareReport } from "@/services/reports/prepare-report";
import { setPreviewedReport } from "@/store/report-builder-store";
import { FailedShotBanner } from "../photos/failed-shot-banner";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { ErrorBanner } from "../ui/error-banner";
import { BottomBar, ScreenScrollView } from "../ui/screen";
import { SectionHeader } from "../ui/section-header";
import { ClosingNoteRow } from "./closing-note-row";
import { FormatOptions } from "./format-options";
import { LockBanner } from "./lock-banner";
import { PhotosRow } from "./photos-row";
import { ReportTypePicker } from "./report-type-picker";
import { SectionsRow } from "./sections-row";

export function SetupStep({ data }: { data: ReportBuilderData }): ReactElement {
  const { job, company, photos, entryCounts } = data;
  const { t } = useTranslation("reports");
  const context = useServiceContext();
  const navigation = useNavigation();
  const form = useReportOptions(data);
  const { options } = form;
  const { failedShots } = useJobQueueState(job.id);
  const [error, setError] = useState<Error | null>(null);

  const preparation = useAppMutation({
    mutationFn: async () => ({ ...(await prepareReport(context, job.id, options)), options }),
    onError: setError,
    onSuccess(report) {
      setError(null);
      // The user can leave while the report waits for queued photos.
      if (navigation.isFocused()) {
        setPreviewedReport(report);
        router.navigate({ pathname: "/job/[jobId]/report/preview", params: { jobId: job.id } });
      }
    },
  });

  function changeOptions(changes: Partial<ReportOptions>): void {
    setError(null);
    form.changeOptions(changes);
  }

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        {failedShots.map((failedShot) => (
          <FailedShotBanner key={failedShot.shot.id} failedShot={failedShot} />
        ))}
        <LockBanner />
        {company.name === "" && (
          <Banner
            tone="info"
            icon="business"
            title={t("setup.companyTitle")}
            message={t("setup.companyMessage")}
            onPress={() => router.navigate("/company")}
          />
        )}
        <ReportTypePicker
          value={options.type}
          onChange={(type) => type !== options.type && changeOptions({ type, sections: getDefaultSections(type) })}
        />
        <FormatOptions options={options} onChange={changeOptions} />
        <SectionHeader title={t("setup.include")} />
        <RowGroup>
          <SectionsRow
            sections={options.sections}
            entryCounts={entryCounts}
            onChange={(sections) => changeOptions({ sections })}
          />
          <PhotosRow
            jobId={job.id}
            photos={photos}
            excludedPhotoIds={options.excludedPhotoIds}
            onChange={(excludedPhotoIds) => changeOptions({ excludedPhotoIds })}
          />
          <ClosingNoteRow note={options.closingNote} onChange={(closingNote) => changeOptions({ closingNote })} />
        </RowGroup>
      </ScreenScrollView>
      <BottomBar>
        {error && <ErrorBanner error={error} />}
        <Button icon="eye" label={t("setup.preview")} isLoading={preparation.isPending} onPress={preparation.mutate} />
      </BottomBar>
    </>
  );
}
