import { useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { showToast, useToastStore } from "@/store/toast-store";
import { openPhotoViewer } from "../../photos/photo-routes";
import { Button, IconButton } from "../../ui/button";

/** Below this width, in points at the default text size, the camera button needs the room of the Report icon. */
const NARROW_WIDTH = 360;

interface EditorActionsProps {
  capture: PhotoCapture;
  onOpenReport: () => void;
}

/** The editor's bottom bar. Without camera access, import becomes the primary action. */
export function EditorActions({ capture, onOpenReport }: EditorActionsProps): ReactElement {
  const { t } = useTranslation(["editor", "photos"]);
  const { jobId, store } = useJobFormSession();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;

  /** The new photo's cell is the last of the list, which is often far off screen. */
  function offerMarkup(photoId: string): void {
    const isErrorShown = useToastStore.getState().toast?.kind === "error";
    if (navigation.isFocused() && store.getState().sheet === null && !isErrorShown) {
      showToast({
        message: t("photoAdded.message"),
        action: { label: t("photoAdded.action"), onPress: () => openPhotoViewer({ id: photoId, jobId }) },
      });
    }
  }

  const importLabel = t("photos:actions.importPhotos");
  return (
    <View className="flex-row gap-2.5">
      {capture.isCameraDenied ? (
        <Button icon="images" label={importLabel} onPress={capture.importPhotos} className="flex-1" />
      ) : (
        <>
          <Button
            icon="camera"
            label={t("photos:actions.takePhoto")}
            onPress={() => capture.takePhoto({ onAdded: offerMarkup })}
            className="flex-1"
          />
          <IconButton
            icon="images"
            variant="secondary"
            label={importLabel}
            onPress={capture.importPhotos}
            className="h-auto min-h-[54px] w-[54px] rounded-2xl border-continuous"
          />
        </>
      )}
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : "document-text"}
        label={t("report")}
        onPress={onOpenReport}
        className={isNarrow ? "px-3" : "px-4"}
      />
    </View>
  );
}
