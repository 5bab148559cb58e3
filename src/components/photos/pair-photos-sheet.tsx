import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findPair, suggestPair } from "@/domain/pairing";
import type { PairedPhotos, Photo } from "@/domain/photo";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useServiceContext } from "@/hooks/use-services";
import { pairPhotos } from "@/services/photos/pair-photos";
import { showToast } from "@/store/toast-store";
import { Banner } from "../ui/banner";
import { Button, IconButton } from "../ui/button";
import { playSuccessHaptic } from "../ui/haptics";
import { Sheet } from "../ui/sheet";
import { PairComparison } from "./pair-comparison";
import { openPairScreen } from "./photo-routes";

/** Two photos that are already a pair keep their roles. */
function getInitialPair(photos: Photo[]): PairedPhotos | null {
  const [first, second] = photos;
  return first && second ? (findPair(photos, first.pairId) ?? suggestPair(first, second)) : null;
}

interface PairPhotosSheetProps {
  isOpen: boolean;
  /** Two photos, in any order. */
  photos: Photo[];
  onClose: () => void;
  onPaired: () => void;
}

export function PairPhotosSheet({ isOpen, photos, onClose, onPaired }: PairPhotosSheetProps): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const context = useServiceContext();
  const [swappedPair, setSwappedPair] = useState<PairedPhotos | null>(null);
  const pair = swappedPair ?? getInitialPair(photos);
  const replacesPair = pair !== null && pair.before.pairId !== pair.after.pairId;

  function closeSheet(): void {
    setSwappedPair(null);
    onClose();
  }

  const pairing = useAppMutation({
    mutationFn: ({ before, after }: PairedPhotos) =>
      pairPhotos(context, { beforePhotoId: before.id, afterPhotoId: after.id }),
    onSuccess(pairId, { before }) {
      playSuccessHaptic();
      closeSheet();
      onPaired();
      showToast({
        message: t("pair.paired"),
        action: { label: t("actions.viewPair"), onPress: () => openPairScreen(before.jobId, pairId) },
      });
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("pair.title")}
      subtitle={t("pair.subtitle")}
      headerTrailing={
        <IconButton icon="close" variant="secondary" label={t("common:actions.close")} onPress={closeSheet} />
      }
      footer={
        pair && (
          <>
            <Button
              variant="secondary"
              icon="swap-horizontal"
              label={t("actions.swap")}
              onPress={() => setSwappedPair({ before: pair.after, after: pair.before })}
            />
            <Button label={t("pair.confirm")} isLoading={pairing.isPending} onPress={() => pairing.mutate(pair)} />
          </>
        )
      }
    >
      {replacesPair && (
        <Banner
          tone="info"
          icon="information-circle"
          title={t("pair.replacesPair")}
          message={t("pair.replacesPairMessage")}
        />
      )}
      {pair && <PairComparison pair={pair} />}
    </Sheet>
  );
}
