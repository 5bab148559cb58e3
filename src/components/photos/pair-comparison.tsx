import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PairedPhotos, PairRole, Photo } from "@/domain/photo";
import { cn } from "../ui/class-names";
import { PressableScale } from "../ui/pressable-scale";
import { Text } from "../ui/text";
import { PhotoThumbnail } from "./photo-thumbnail";
import { usePhotoLabels } from "./use-photo-labels";

export type PairLayout = "sideBySide" | "stacked";

const PAIR_ROLES: PairRole[] = ["before", "after"];
const CARD_CLASSES = "overflow-hidden rounded-card border-continuous bg-card";
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2;

/** Both frames have the shape of the taller photo, so they line up and neither photo is cropped. */
function getFrameAspectRatio({ before, after }: PairedPhotos): number {
  const aspectRatio = Math.min(before.width / before.height, after.width / after.height);
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
}

interface PairComparisonProps {
  pair: PairedPhotos;
  layout?: PairLayout;
  onPressPhoto?: (photo: Photo) => void;
}

export function PairComparison({ pair, layout = "sideBySide", onPressPhoto }: PairComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { getTimeLabel } = usePhotoLabels();
  const isSideBySide = layout === "sideBySide";
  const aspectRatio = getFrameAspectRatio(pair);

  return (
    <View className={isSideBySide ? "flex-row gap-2" : "gap-3"}>
      {PAIR_ROLES.map((role) => {
        const photo = pair[role];
        const className = cn(CARD_CLASSES, isSideBySide && "flex-1");
        const content = (
          <>
            <PhotoThumbnail photo={photo} size="large" contentFit="contain" style={{ aspectRatio }} />
            <View className="gap-0.5 px-3 py-2.5">
              <Text weight="semibold">{t(`pairRole.${role}`)}</Text>
              <Text variant="caption" tone="muted">
                {getTimeLabel(photo)}
              </Text>
              {!!photo.note && (
                <Text variant="secondary" numberOfLines={4} className="mt-1">
                  {photo.note}
                </Text>
              )}
            </View>
          </>
        );
        return onPressPhoto ? (
          <PressableScale key={role} onPress={() => onPressPhoto(photo)} className={className}>
            {content}
          </PressableScale>
        ) : (
          <View key={role} accessible className={className}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
