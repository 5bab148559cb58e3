import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, TextButton } from "../ui/button";
import { cn } from "../ui/class-names";
import { Text } from "../ui/text";
import type { PhotoGrid } from "./use-photo-grid";

/** The content of the editor's bottom bar while `grid.isSelecting`. */
export function PhotoSelectionBar({ grid }: { grid: PhotoGrid }): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const photos = grid.selectedPhotos;
  const count = photos.length;
  const pairPrompt = t(count === 0 ? "selection.chooseTwo" : "selection.chooseSecond");
  const selectionSummary = count === 0 ? t("selection.none") : t("selection.count", { count });
  const isPairing = grid.selectionMode === "pair";

  return (
    <View className="shrink grow gap-3">
      <View className={cn("flex-row items-center gap-4 px-1", isPairing && "min-h-[54px]")}>
        <Text aria-live="polite" weight="semibold" maxFontSizeMultiplier={1.4} className="flex-1">
          {isPairing ? pairPrompt : selectionSummary}
        </Text>
        <TextButton label={t("common:actions.cancel")} onPress={grid.endSelection} />
      </View>
      {!isPairing && (
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            icon="link"
            label={t("actions.pair")}
            disabled={count !== 2}
            onPress={() => grid.setSheet({ kind: "pair", photos })}
            className="flex-1"
          />
          <Button
            variant="danger"
            icon="trash"
            label={t("common:actions.delete")}
            disabled={count === 0}
            onPress={() => grid.setSheet({ kind: "delete", photos })}
            className="flex-1"
          />
        </View>
      )}
    </View>
  );
}
