import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useErrorMessage } from "@/hooks/use-language";
import { useDeviceServices } from "@/hooks/use-services";
import type { ContainerFile } from "@/services/backup/container-file";
import { openContainer, type OpenedContainer } from "@/services/backup/open-container";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { BottomBar, ScreenScrollView } from "../ui/screen";
import { StepHero } from "../ui/step-hero";
import { ContainerFileCard } from "./container-file-card";
import { PasswordField } from "./password-field";

interface PasswordStepProps {
  file: ContainerFile;
  onOpened: (container: OpenedContainer) => void;
  onChooseAnother: () => void;
}

export function PasswordStep({ file, onOpened, onChooseAnother }: PasswordStepProps): ReactElement {
  const { t } = useTranslation("backup");
  const device = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const [password, setPassword] = useState("");
  const [isVisible, setIsVisible] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const opening = useAppMutation({
    mutationFn: () => openContainer(device, file.uri, password),
    onSuccess: onOpened,
    onError: setError,
  });

  function changePassword(text: string): void {
    setPassword(text);
    setError(null);
  }

  function submitPassword(): void {
    setError(null);
    opening.mutate();
  }

  return (
    <>
      <ScreenScrollView bottomInset={16}>
        <StepHero
          icon="lock-closed"
          tone="success"
          title={t("open.passwordHeading")}
          message={t("open.passwordMessage")}
        />
        <ContainerFileCard file={file} />
        <Card>
          <PasswordField
            autoFocus
            label={t("password.label")}
            value={password}
            onChangeText={changePassword}
            error={error && getErrorMessage(error)}
            isVisible={isVisible}
            onVisibilityChange={setIsVisible}
            returnKeyType="go"
            onSubmitEditing={submitPassword}
          />
        </Card>
        <Button
          variant="plain"
          label={t("open.chooseAnother")}
          disabled={opening.isPending}
          onPress={onChooseAnother}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t("open.action")}
          disabled={password === ""}
          isLoading={opening.isPending}
          onPress={submitPassword}
        />
      </BottomBar>
    </>
  );
}
