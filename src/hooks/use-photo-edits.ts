import { useEffect, useRef, useState } from "react";
import type { LanguageCode } from "@/domain/language";
import type { MarkupHistory } from "@/domain/markup/history";
import type { Photo } from "@/domain/photo";
import { getErrorMessage, i18n } from "@/i18n/i18n";
import { createPhotoEditSaver, type PhotoEditSaver } from "@/services/photos/photo-edit-saver";
import { createPhotoEditsStore, type PhotoEditsStore } from "@/store/photo-edits-store";
import { showToast } from "@/store/toast-store";
import { useForegroundChange } from "./use-app-state";
import { useServiceContext } from "./use-services";

const NOTE_SAVE_DELAY_MS = 400;

export interface PhotoEdits {
  store: PhotoEditsStore;
  /** The error of the last save, until a save succeeds. */
  saveError: Error | null;
  updateMarkup(photo: Photo, update: (history: MarkupHistory) => MarkupHistory): void;
  setNote(photoId: string, note: string): void;
  /** Resolves to whether everything is saved. */
  saveEdits(): Promise<boolean>;
  discardEdits(): void;
}

/** The viewer has closed, so the toast's action holds the only copy of the edits. */
function saveAfterClosing(saver: PhotoEditSaver): void {
  saver.saveEdits().catch((error: unknown) =>
    showToast({
      kind: "error",
      message: `${i18n.t("markup:saveFailed.title")}. ${getErrorMessage(error, i18n.language as LanguageCode)}`,
      action: { label: i18n.t("common:actions.retry"), onPress: () => saveAfterClosing(saver) },
    }),
  );
}

/** Keeps the viewer's edits and saves them: marks at once, a note after a pause in typing or on leaving. */
export function usePhotoEdits(): PhotoEdits {
  const context = useServiceContext();
  const [store] = useState(createPhotoEditsStore);
  const [saver] = useState(() => createPhotoEditSaver(context));
  const [saveError, setSaveError] = useState<Error | null>(null);
  const noteTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function saveEdits(): Promise<boolean> {
    clearTimeout(noteTimer.current);
    const error = await saver.saveEdits().then(
      () => null,
      (reason: Error) => reason,
    );
    setSaveError(error);
    return error === null;
  }

  useForegroundChange(() => void saveEdits());

  useEffect(
    () => () => {
      clearTimeout(noteTimer.current);
      saveAfterClosing(saver);
    },
    [saver],
  );

  return {
    store,
    saveError,
    saveEdits,
    updateMarkup(photo, update) {
      saver.stageMarkup(photo.id, store.getState().updateHistory(photo, update));
      void saveEdits();
    },
    setNote(photoId, note) {
      store.getState().setNote(photoId, note);
      saver.stageNote(photoId, note);
      clearTimeout(noteTimer.current);
      noteTimer.current = setTimeout(() => void saveEdits(), NOTE_SAVE_DELAY_MS);
    },
    discardEdits() {
      saver.discardEdits();
      setSaveError(null);
    },
  };
}
