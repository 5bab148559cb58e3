import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DamagedContainerError } from "@/domain/backup/container-format";
import type { ContainerTaskState } from "@/hooks/use-container-task";
import { useErrorMessage, useFormatter } from "@/hooks/use-language";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { DelayedButton } from "../ui/delayed-button";
import { ProgressCard } from "../ui/progress-card";
import { BottomBar } from "../ui/screen";

/** The part of the progress bar that records take; files take the rest. */
const RECORDS_SHARE = 0.05;

interface TaskBarProps {
  task: ContainerTaskState;
  direction: "write" | "read";
  /** The actions, shown while the task is not running. */
  children: ReactNode;
}

function TaskProgress({ task: { progress }, direction }: Omit<TaskBarProps, "children">): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const { formatNumber } = useFormatter();
  if (!progress) {
    return <ProgressCard title={t("progress.preparing")} fraction={0} />;
  }
  const { phase, completedCount, totalCount } = progress;
  const phaseFraction = completedCount / totalCount;
  return (
    <ProgressCard
      title={t(`progress.${direction}.${phase}`)}
      detail={t("common:progress", {
        completedCount: formatNumber(completedCount),
        totalCount: formatNumber(totalCount),
      })}
      fraction={
        phase === "records" ? phaseFraction * RECORDS_SHARE : RECORDS_SHARE + phaseFraction * (1 - RECORDS_SHARE)
      }
    />
  );
}

/** The bottom bar of a long task. Its progress and its failure stay visible however the content is scrolled. */
export function TaskBar({ task, direction, children }: TaskBarProps): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const getErrorMessage = useErrorMessage();

  if (task.isRunning) {
    return (
      <BottomBar>
        <View className="-mx-3.5 -mb-1 -mt-2.5">
          <TaskProgress task={task} direction={direction} />
        </View>
        <DelayedButton variant="secondary" label={t("common:actions.cancel")} onPress={task.cancel} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {task.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={getErrorMessage(task.error)}
          message={direction === "read" ? t("open.unchanged") : undefined}
        />
      )}
      {children}
    </BottomBar>
  );
}

interface ReadTaskBarProps extends Omit<TaskBarProps, "direction"> {
  onChooseAnother: () => void;
}

/** A damaged file fails on every retry, so it gets another action. */
export function ReadTaskBar({ task, onChooseAnother, children }: ReadTaskBarProps): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <TaskBar task={task} direction="read">
      {task.error instanceof DamagedContainerError ? (
        <Button icon="folder-open" label={t("open.chooseAnother")} onPress={onChooseAnother} />
      ) : (
        children
      )}
    </TaskBar>
  );
}
