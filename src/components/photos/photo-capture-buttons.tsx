import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { Button, IconButton } from "../ui/button";

/** For a `flex-row` parent. Without camera access, import becomes the primary action. */
export function PhotoCaptureButtons({ capture }: { capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation("photos");
  if (capture.isCameraDenied) {
    return <Button icon="images" label={t("actions.importPhotos")} onPress={capture.importPhotos} className="flex-1" />;
  }
  return (
    <>
      <Button icon="camera" label={t("actions.takePhoto")} onPress={() => capture.takePhoto()} className="flex-1" />
      <IconButton
        icon="images"
        variant="secondary"
        label={t("actions.importPhotos")}
        onPress={capture.importPhotos}
        className="h-auto min-h-[54px] w-[54px] rounded-2xl border-continuous"
      />
    </>
  );
}
