import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Progress } from "@/domain/async";
import { Button } from "../ui/button";
import { DelayedButton } from "../ui/delayed-button";
import { ProgressCard } from "../ui/progress-card";

interface FinaliseButtonProps {
  isLocked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function FinaliseButton({ isLocked, disabled, onPress }: FinaliseButtonProps): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <Button
      icon={isLocked ? "lock-closed" : "checkmark-done"}
      label={t("finalise.action")}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

interface FinaliseProgressProps {
  progress: Progress | null;
  onCancel: () => void;
}

export function FinaliseProgress({ progress, onCancel }: FinaliseProgressProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  return (
    <>
      <View className="-mx-3.5 -mb-2 -mt-3">
        <ProgressCard
          title={t("finalise.progress")}
          detail={progress ? t("common:progress", { ...progress }) : undefined}
          fraction={progress ? progress.completedCount / progress.totalCount : 0}
        />
      </View>
      <DelayedButton variant="secondary" label={t("common:actions.cancel")} onPress={onCancel} />
    </>
  );
}
