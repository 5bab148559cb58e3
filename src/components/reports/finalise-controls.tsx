import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Progress } from "@/domain/async";
import { Button } from "../ui/button";
import { ProgressCard } from "../ui/progress-card";

/** Cancel appears where Finalise was, so it ignores the second tap of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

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
  const [canCancel, setCanCancel] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <View className="-mx-3.5 -mb-2 -mt-3">
        <ProgressCard
          title={t("finalise.progress")}
          detail={progress ? t("common:progress", { ...progress }) : undefined}
          fraction={progress ? progress.completedCount / progress.totalCount : 0}
        />
      </View>
      <Button variant="secondary" label={t("common:actions.cancel")} disabled={!canCancel} onPress={onCancel} />
    </>
  );
}
