import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Photo, PhotoPair } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { usePhotoCapture } from "@/hooks/use-photo-capture";
import type { PhotoEdits } from "@/hooks/use-photo-edits";
import { useServiceContext } from "@/hooks/use-services";
import { useUnpairPhotos } from "@/hooks/use-unpair-photos";
import { swapPair } from "@/services/photos/pair-photos";
import { sharePhoto } from "@/services/photos/share-photo";
import { DeletePhotosSheet } from "../photos/delete-photos-sheet";
import { openPairScreen } from "../photos/photo-routes";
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
  const { id: photoId, jobId } = photo;
  // Android can end the process behind the camera.
  const capture = usePhotoCapture(jobId, { onBeforeLaunch: async () => void (await edits.saveEdits()) });
  const unpairing = useUnpairPhotos();
  const action = useAppMutation({ mutationFn: (runAction: () => Promise<void>) => runAction() });

  async function createDefect(): Promise<void> {
    if (await edits.saveEdits()) {
      router.dismissTo({ pathname: "/job/[jobId]", params: { jobId, defectPhotoId: photoId } });
    }
  }

  const pairItems: MenuItem[] = pair
    ? [
        { label: t("photos:actions.viewPair"), icon: "eye", onPress: () => openPairScreen(jobId, pair.pairId) },
        {
          label: t("photos:actions.swap"),
          icon: "swap-horizontal",
          onPress: () => action.mutate(() => swapPair(context, pair.pairId)),
        },
        { label: t("photos:actions.unpair"), icon: "unlink", onPress: () => unpairing.mutate(pair) },
      ]
    : [
        {
          label: t("photos:actions.takeAfterPhoto"),
          icon: "camera",
          onPress: () => capture.takePhoto({ beforePhotoId: photoId }),
        },
      ];
  const items: MenuItem[] = [
    {
      label: t(photo.markup.length > 0 ? "menu.shareWithMarkup" : "menu.share"),
      icon: "share",
      disabled: !isPhotoAvailable,
      onPress: () => action.mutate(() => sharePhoto(context, photo, photoNumber)),
    },
    ...pairItems,
    { label: t("menu.createDefect"), icon: "warning", onPress: () => action.mutate(createDefect) },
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
