import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { isPasswordLongEnough, MIN_PASSWORD_LENGTH } from "@/domain/backup/password";
import { useContainerEstimate } from "@/hooks/use-backup";
import type { ContainerTask } from "@/hooks/use-container-task";
import { useIsLocked } from "@/hooks/use-entitlement";
import { useFormatter } from "@/hooks/use-language";
import { usePendingReport } from "@/hooks/use-pending-report";
import type { ContainerEstimate } from "@/services/backup/snapshot";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { ErrorBanner } from "../ui/error-banner";
import { Icon } from "../ui/icon";
import { ScreenScrollView } from "../ui/screen";
import { StepHero } from "../ui/step-hero";
import type { TextInputHandle } from "../ui/text-field";
import { PasswordField } from "./password-field";
import { TaskBar } from "./task-bar";

interface CreateFormProps {
  /** Null for a backup. */
  jobId: string | null;
  /** Takes the password. */
  task: ContainerTask<string>;
}

/** A package holds only archived reports. */
function PendingReportWarning({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation("backup");
  const { data: pendingReport } = usePendingReport(jobId);
  return pendingReport ? (
    <Banner
      tone="primary"
      icon="ribbon"
      title={t("create.package.pendingTitle")}
      message={t("create.package.pendingMessage")}
    />
  ) : null;
}

export function CreateForm({ jobId, task }: CreateFormProps): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const { formatByteLength } = useFormatter();
  const isLocked = useIsLocked();
  const estimate = useContainerEstimate(jobId);
  const repeatInput = useRef<TextInputHandle>(null);
  const [password, setPassword] = useState("");
  const [repeatedPassword, setRepeatedPassword] = useState("");
  const [isVisible, setIsVisible] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);

  const kind = jobId === null ? "backup" : "package";
  const minLength = MIN_PASSWORD_LENGTH;
  const isLongEnough = isPasswordLongEnough(password);
  const isValid = isLongEnough && password === repeatedPassword;
  // A run measures the free space again, so its own error replaces this one.
  const estimateError = task.isRunning || task.error ? null : (estimate.error ?? estimate.data?.spaceError);

  function describeContents({ jobCount, photoCount, reportCount, byteLength }: ContainerEstimate): string {
    return t("create.contents", {
      jobs: t("common:counts.jobs", { count: jobCount }),
      photos: t("common:counts.photos", { count: photoCount }),
      reports: t("common:counts.reports", { count: reportCount }),
      size: formatByteLength(byteLength).replace(" ", "\u00a0"),
    });
  }

  function submitPassword(): void {
    if (isLocked) {
      router.navigate("/purchase");
    } else if (isValid) {
      Keyboard.dismiss();
      task.start(password);
    } else {
      setShowsErrors(true);
    }
  }

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        <StepHero
          icon={kind === "backup" ? "lock-closed" : "cube"}
          tone="success"
          title={t(`create.${kind}.heading`)}
          message={estimate.data ? describeContents(estimate.data) : t("create.measuring")}
        />
        {isLocked && (
          <Banner
            tone="primary"
            icon="key"
            title={t("create.lockedTitle")}
            message={t("create.lockedMessage")}
            onPress={() => router.navigate("/purchase")}
          />
        )}
        {jobId !== null && <PendingReportWarning jobId={jobId} />}
        <ErrorBanner error={estimateError} />
        <RowGroup>
          <PasswordField
            label={t("password.newLabel", { minLength })}
            value={password}
            onChangeText={setPassword}
            error={showsErrors && !isLongEnough ? t("password.tooShort", { minLength }) : null}
            isVisible={isVisible}
            onVisibilityChange={setIsVisible}
            readOnly={task.isRunning}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => repeatInput.current?.focus()}
          />
          <PasswordField
            ref={repeatInput}
            label={t("password.repeatLabel")}
            value={repeatedPassword}
            onChangeText={setRepeatedPassword}
            error={showsErrors && isLongEnough && !isValid ? t("password.mismatch") : null}
            isVisible={isVisible}
            readOnly={task.isRunning}
            returnKeyType="done"
            onSubmitEditing={submitPassword}
            trailing={
              <View className="mr-1 w-11 items-center">
                {isValid && <Icon name="checkmark-circle" tone="success" />}
              </View>
            }
          />
        </RowGroup>
        <Banner
          tone="warning"
          icon="warning"
          title={t(`create.${kind}.adviceTitle`)}
          message={t(`create.${kind}.adviceMessage`)}
        />
      </ScreenScrollView>
      <TaskBar task={task} direction="write">
        <Button
          icon={isLocked ? "lock-closed" : undefined}
          label={t(`create.${kind}.action`)}
          onPress={submitPassword}
        />
      </TaskBar>
    </>
  );
}
