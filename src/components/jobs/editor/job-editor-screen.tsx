import type { FlashListRef } from "@shopify/flash-list";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { Keyboard } from "react-native";
import type { Job } from "@/domain/job";
import { useDraftAutosave } from "@/hooks/use-drafts";
import { JobFormSessionProvider, useJobForm, useJobFormSession, useJobFormSessionQuery } from "@/hooks/use-job-form";
import { useActionAfterSave, useMarkReady, useSaveJob } from "@/hooks/use-job-saving";
import { useJob } from "@/hooks/use-jobs";
import { usePhotoCapture } from "@/hooks/use-photo-capture";
import { PhotoGridSheets } from "../../photos/photo-grid-sheets";
import { PhotoSelectionBar } from "../../photos/photo-selection-bar";
import { usePhotoGrid } from "../../photos/use-photo-grid";
import { QueryScreen } from "../../ui/query-screen";
import { BottomBar, Screen } from "../../ui/screen";
import { DefectNumbersProvider } from "./defect-numbers-provider";
import { EditorActions } from "./editor-actions";
import { EditorHeader } from "./editor-header";
import { useEditorItems, type EditorItem } from "./editor-items";
import { EditorList } from "./editor-list";
import { EditorSheets } from "./editor-sheets";
import { JobOverview } from "./job-overview";
import { SectionPills } from "./section-pills";
import { useEditorScroll } from "./use-editor-scroll";
import { hideActionToast } from "./use-undo-toast";

/** Opens a new defect for the photo that the route names, then clears the parameter. */
function useDefectFromPhoto(photoId: string | undefined, scrollToPhoto: (photoId: string) => void): void {
  const session = useJobFormSession();
  // The new row pushes the grid down, and the user continues from this photo.
  const followPhoto = useEffectEvent(scrollToPhoto);
  useEffect(() => {
    if (photoId) {
      session.updateDetails({ kind: "worksheet" });
      session.updateRow("defects", session.addEntry("defects"), { photoIds: [photoId] });
      router.setParams({ defectPhotoId: undefined });
      followPhoto(photoId);
    }
  }, [session, photoId]);
}

function JobEditor({ job, defectPhotoId }: { job: Job; defectPhotoId?: string }): ReactElement {
  const session = useJobFormSession();
  const isWorksheet = useJobForm(({ form }) => form.details.kind === "worksheet");
  const grid = usePhotoGrid(session.jobId);
  const items = useEditorItems(isWorksheet, grid.rows);
  const listRef = useRef<FlashListRef<EditorItem>>(null);
  const { currentSection, isTitleHidden, onScroll, scrollToSection, scrollToPhoto, revealError } = useEditorScroll(
    listRef,
    items,
  );
  const capture = usePhotoCapture(session.jobId, {
    onBeforeLaunch: session.flushDraft,
    // In a worksheet, the import's progress and its Stop button are below the other sections.
    onImportStarted: isWorksheet ? () => scrollToSection("photos") : undefined,
  });
  const saveJob = useSaveJob(revealError);
  const afterSave = useActionAfterSave(saveJob);
  const markReady = useMarkReady(saveJob);
  useDraftAutosave(session);
  useDefectFromPhoto(defectPhotoId, scrollToPhoto);
  useFocusEffect(useCallback(() => hideActionToast, []));
  // A sheet of the grid can delete the photo that the toast's action would open.
  useEffect(() => {
    if (grid.sheet) {
      hideActionToast();
    }
  }, [grid.sheet]);

  function openReport(): void {
    Keyboard.dismiss();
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
          <EditorActions capture={capture} onOpenReport={openReport} />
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
          <DefectNumbersProvider>
            <QueryScreen query={jobQuery}>{(job) => <JobEditor job={job} defectPhotoId={defectPhotoId} />}</QueryScreen>
          </DefectNumbersProvider>
        </JobFormSessionProvider>
      )}
    </QueryScreen>
  );
}
