import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Photo, PhotoPair } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { usePhotoCapture } from "@/hooks/use-photo-capture";
import type { PhotoEdits } from "@/hooks/use-photo-edits";
import { useServiceContext } from "@/hooks/use-services";
import { sharePhoto } from "@/services/photos/share-photo";
import { DeletePhotosSheet } from "../photos/delete-photos-sheet";
import { openNewDefect } from "../photos/photo-routes";
import { usePairMenuItems } from "../photos/use-pair-menu-items";
import { IconButton } from "../ui/button";
import { MenuSheet, type MenuItem } from "../ui/menu-sheet";

interface PhotoMenuProps {
  /** With the markup that is on screen, saved or not. */
  photo: Photo;
  pair: PhotoPair | null;
  photoNumber: number;
  isPhotoAvailable: boolean;
  edits: PhotoEdits;
}

/** The viewer's More button and its sheets. */
export function PhotoMenu({ photo, pair, photoNumber, isPhotoAvailable, edits }: PhotoMenuProps): ReactElement {
  const { t } = useTranslation(["markup", "photos", "common"]);
  const context = useServiceContext();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  // Android can end the process behind the camera.
  const capture = usePhotoCapture(photo.jobId, { onBeforeLaunch: edits.saveEdits });
  const getPairItems = usePairMenuItems(capture);
  const action = useAppMutation({ mutationFn: (runAction: () => Promise<void>) => runAction() });

  async function createDefect(): Promise<void> {
    if (await edits.saveEdits()) {
      openNewDefect(photo);
    }
  }

  const items: MenuItem[] = [
    {
      label: t(photo.markup.length > 0 ? "menu.shareWithMarkup" : "menu.share"),
      icon: "share",
      disabled: !isPhotoAvailable,
      onPress: () => action.mutate(() => sharePhoto(context, photo, photoNumber)),
    },
    { label: t("photos:actions.createDefect"), icon: "warning", onPress: () => action.mutate(createDefect) },
    ...getPairItems(photo, pair),
    {
      label: t("photos:actions.deletePhoto"),
      icon: "trash",
      isDestructive: true,
      onPress: () => setOpenSheet("delete"),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common:actions.more")}
        disabled={action.isPending}
        onPress={() => setOpenSheet("menu")}
      />
      <MenuSheet
        isOpen={openSheet === "menu"}
        title={t("photos:cell.photo", { number: photoNumber })}
        items={items}
        onClose={() => setOpenSheet(null)}
      />
      <DeletePhotosSheet isOpen={openSheet === "delete"} photos={[photo]} onClose={() => setOpenSheet(null)} />
    </>
  );
}
