import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_PHOTOS_PER_JOB } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { reportPhotoFailures } from "@/hooks/use-photo-queue";
import { useServiceContext } from "@/hooks/use-services";
import { discardFailedShot, retryFailedShots, shareFailedShot } from "@/services/photos/camera-shots";
import type { FailedShot } from "@/services/photos/photo-queue";
import { hideToast } from "@/store/toast-store";
import { Banner } from "../ui/banner";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { MenuSheet } from "../ui/menu-sheet";

/** Shows a camera shot that could not be added, until a retry succeeds or the user deletes it. */
export function FailedShotBanner({ failedShot }: { failedShot: FailedShot }): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const context = useServiceContext();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const sharing = useAppMutation({ mutationFn: () => shareFailedShot(context, failedShot) });
  const discarding = useAppMutation({ mutationFn: () => discardFailedShot(context, failedShot) });

  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t("failedShot.title")}
        message={t(`failedShot.reasons.${failedShot.reason}`, { limit: MAX_PHOTOS_PER_JOB })}
        onPress={() => {
          // The toast about this failure would cover the menu.
          hideToast();
          setOpenSheet("menu");
        }}
      />
      <MenuSheet
        isOpen={openSheet === "menu"}
        title={t("failedShot.title")}
        items={[
          {
            label: t("common:actions.retry"),
            icon: "refresh",
            onPress: () => reportPhotoFailures(retryFailedShots(context, failedShot.shot.jobId)),
          },
          { label: t("failedShot.share"), icon: "share-outline", onPress: () => sharing.mutate() },
          {
            label: t("actions.deletePhoto"),
            icon: "trash",
            isDestructive: true,
            onPress: () => setOpenSheet("delete"),
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === "delete"}
        title={t("delete.title", { count: 1 })}
        message={t("failedShot.deleteMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={() => discarding.mutate()}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
