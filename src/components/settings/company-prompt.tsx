import { router, useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Company } from "@/domain/settings";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useCompany } from "@/hooks/use-company";
import { useCompanyForm } from "@/hooks/use-company-form";
import { useServiceContext } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { dismissCompanyPrompt } from "@/services/settings/preferences";
import { AppIcon } from "../ui/app-icon";
import { Button, TextButton } from "../ui/button";
import { RowGroup } from "../ui/card";
import { DiscardChangesSheet } from "../ui/discard-changes-sheet";
import { IconTile } from "../ui/icon";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { useDeferredAction } from "../ui/use-deferred-action";
import { CompanyField } from "./company-field";
import { CompanyImage } from "./company-image";

function CompanyPromptSheet({ company, isDue }: { company: Company; isDue: boolean }): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const context = useServiceContext();
  const isFocused = useIsFocused();
  const form = useCompanyForm(company);
  const [isSkipped, setIsSkipped] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const { closeAndRun, onClosed } = useDeferredAction(() => setIsLeaving(true));
  const dismissMutation = useAppMutation({ mutationFn: () => dismissCompanyPrompt(context) });

  // The sheet reopens, with its text, when the user comes back without having restored a backup.
  if (isLeaving && !isFocused) {
    setIsLeaving(false);
  }

  /** Closes at once, so that a full disk cannot trap the user behind the sheet. */
  function skipPrompt(): void {
    setIsSkipped(true);
    dismissMutation.mutate();
  }

  return (
    <Sheet
      isOpen={isDue && isFocused && !isSkipped && !isLeaving}
      title={t("prompt.title")}
      subtitle={t("company.hint")}
      headerLeading={<AppIcon size={52} />}
      onClose={form.isDirty ? () => setIsDiscardOpen(true) : skipPrompt}
      onClosed={onClosed}
      footer={
        <>
          <Button label={t("common:actions.save")} isLoading={form.isBusy} onPress={form.submit} />
          <View className="flex-row flex-wrap justify-between gap-x-5 px-1.5">
            <TextButton
              label={t("prompt.restore")}
              className="my-0"
              onPress={() => closeAndRun(() => router.navigate("/backup/restore"))}
            />
            <TextButton label={t("prompt.skip")} className="my-0" onPress={skipPrompt} />
          </View>
        </>
      }
    >
      <RowGroup>
        <CompanyField form={form} name="name" nextName="phone" />
        <CompanyField form={form} name="phone" nextName="email" />
        <CompanyField form={form} name="email" />
        <Row
          title={t(form.logoUri ? "company.changeLogo" : "company.addLogo")}
          titleTone="primary"
          leading={
            form.logoUri ? (
              <CompanyImage fileUri={form.logoUri} alt="" className="h-[34px] w-14 rounded-[10px] p-0.5" />
            ) : (
              <IconTile name="image" tone="primary" />
            )
          }
          hasChevron={false}
          onPress={form.pickLogo}
        />
      </RowGroup>
      <DiscardChangesSheet isOpen={isDiscardOpen} onDiscard={skipPrompt} onClose={() => setIsDiscardOpen(false)} />
    </Sheet>
  );
}

/** The first-launch sheet. It shows until the company is saved or the user skips it. */
export function CompanyPrompt(): ReactElement | null {
  const { data: company } = useCompany();
  const { data: settings } = useSettings();
  if (!company || !settings) {
    return null;
  }
  return <CompanyPromptSheet company={company} isDue={!settings.isCompanyPromptDismissed} />;
}
