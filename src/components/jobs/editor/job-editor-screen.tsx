import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import type { Job } from "@/domain/job";
import { useDraftAutosave } from "@/hooks/use-drafts";
import { JobFormSessionProvider, useJobForm, useJobFormSession, useJobFormSessionQuery } from "@/hooks/use-job-form";
import { useActionAfterSave, useMarkReady, useSaveJob } from "@/hooks/use-job-saving";
import { useJob } from "@/hooks/use-jobs";
import { usePhotoCapture } from "@/hooks/use-photo-capture";
import { PhotoCaptureButtons } from "../../photos/photo-capture-buttons";
import { PhotoGridSheets } from "../../photos/photo-grid-sheets";
import { PhotoSelectionBar } from "../../photos/photo-selection-bar";
import { usePhotoGrid } from "../../photos/use-photo-grid";
import { Button } from "../../ui/button";
import { QueryScreen } from "../../ui/query-screen";
import { BottomBar, Screen } from "../../ui/screen";
import { EditorHeader } from "./editor-header";
import { useEditorItems, type EditorItem } from "./editor-items";
import { EditorList } from "./editor-list";
import { EditorSheets } from "./editor-sheets";
import { JobOverview } from "./job-overview";
import { SectionPills } from "./section-pills";
import { useEditorScroll } from "./use-editor-scroll";
import { hideUndoToast } from "./use-undo-toast";

/** Below this width, in points at the default text size, the camera button needs the room of the Report icon. */
const NARROW_WIDTH = 360;

/** Opens a new defect for the photo that the viewer named in the route, then clears the parameter. */
function useDefectFromPhoto(photoId: string | undefined): void {
  const session = useJobFormSession();
  useEffect(() => {
    if (photoId) {
      session.updateDetails({ kind: "worksheet" });
      session.updateRow("defects", session.addEntry("defects"), { photoIds: [photoId] });
      router.setParams({ defectPhotoId: undefined });
    }
  }, [session, photoId]);
}

function JobEditor({ job, defectPhotoId }: { job: Job; defectPhotoId?: string }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const isWorksheet = useJobForm(({ form }) => form.details.kind === "worksheet");
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const grid = usePhotoGrid(session.jobId);
  const capture = usePhotoCapture(session.jobId, { onBeforeLaunch: session.flushDraft });
  const items = useEditorItems(isWorksheet, grid.rows);
  const listRef = useRef<FlashListRef<EditorItem>>(null);
  const { currentSection, isTitleHidden, onScroll, scrollToSection, revealError } = useEditorScroll(listRef, items);
  const saveJob = useSaveJob(revealError);
  const afterSave = useActionAfterSave(saveJob);
  const markReady = useMarkReady(saveJob);
  useDraftAutosave(session);
  useDefectFromPhoto(defectPhotoId);
  useEffect(() => hideUndoToast, []);

  function openReport(): void {
    Keyboard.dismiss();
    hideUndoToast();
    afterSave.mutate(() => router.navigate({ pathname: "/job/[jobId]/report", params: { jobId: session.jobId } }));
  }

  return (
    <Screen>
      <EditorHeader savedTitle={job.title} isTitleShown={isTitleHidden} saveJob={saveJob} />
      {isWorksheet && (
        <SectionPills currentSection={currentSection} photoCount={grid.photoCount} onSelect={scrollToSection} />
      )}
      <EditorList
        listRef={listRef}
        items={items}
        overview={<JobOverview status={job.status} onMarkReady={markReady} onOpenReport={openReport} />}
        grid={grid}
        capture={capture}
        canExpand={!isWorksheet && !grid.isSelecting}
        onScroll={onScroll}
      />
      <BottomBar>
        {grid.isSelecting ? (
          <PhotoSelectionBar grid={grid} />
        ) : (
          <View className="flex-row gap-2.5">
            <PhotoCaptureButtons capture={capture} />
            <Button
              variant="secondary"
              icon={isNarrow ? undefined : "document-text"}
              label={t("report")}
              onPress={openReport}
              className={isNarrow ? "px-3" : "px-4"}
            />
          </View>
        )}
      </BottomBar>
      <EditorSheets capture={capture} />
      <PhotoGridSheets grid={grid} capture={capture} />
    </Screen>
  );
}

interface JobEditorScreenProps {
  jobId: string;
  defectPhotoId?: string;
}

export function JobEditorScreen({ jobId, defectPhotoId }: JobEditorScreenProps): ReactElement {
  const sessionQuery = useJobFormSessionQuery(jobId);
  const jobQuery = useJob(jobId);
  return (
    <QueryScreen query={sessionQuery}>
      {(session) => (
        <JobFormSessionProvider key={session.jobId} value={session}>
          <QueryScreen query={jobQuery}>{(job) => <JobEditor job={job} defectPhotoId={defectPhotoId} />}</QueryScreen>
        </JobFormSessionProvider>
      )}
    </QueryScreen>
  );
}
