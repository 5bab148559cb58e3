import { usePreventRemove } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Company } from "@/domain/settings";
import { navigateBack } from "@/hooks/navigation";
import { useCompany } from "@/hooks/use-company";
import { useCompanyForm } from "@/hooks/use-company-form";
import { showToast } from "@/store/toast-store";
import { Button } from "../ui/button";
import { Card, RowGroup } from "../ui/card";
import { DiscardChangesSheet } from "../ui/discard-changes-sheet";
import { QueryScreen } from "../ui/query-screen";
import { BottomBar, Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";
import { CompanyField } from "./company-field";
import { CompanyImageField } from "./company-image-field";
import { SignatureSheet } from "./signature-sheet";

function CompanyEditor({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const [isSigning, setIsSigning] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const form = useCompanyForm(company, () => {
    showToast({ message: t("company.saved") });
    setIsLeaving(true);
  });

  usePreventRemove(form.isDirty && !isLeaving, () => setIsDiscardOpen(true));
  // Leaves in an effect, after the render that has lifted the prevention.
  useEffect(() => {
    if (isLeaving) {
      navigateBack();
    }
  }, [isLeaving]);

  return (
    <Screen>
      <ScreenHeader title={t("company.title")} />
      <ScreenScrollView bottomInset={16}>
        <Card>
          <CompanyImageField
            fileUri={form.logoUri}
            icon="image"
            labels={{
              image: t("company.logo"),
              add: t("company.addLogo"),
              change: t("company.changeLogo"),
              remove: t("company.removeLogo"),
            }}
            onChoose={form.pickLogo}
            onRemove={form.removeLogo}
          />
        </Card>
        <RowGroup>
          <CompanyField form={form} name="name" nextName="address" />
          <CompanyField form={form} name="address" />
          <CompanyField form={form} name="taxId" nextName="phone" />
          <CompanyField form={form} name="phone" nextName="email" />
          <CompanyField form={form} name="email" nextName="contractorName" />
        </RowGroup>
        <Text variant="caption" tone="muted" className="-mt-1 px-1">
          {t("company.hint")}
        </Text>
        <SectionHeader title={t("company.contractor")} />
        <RowGroup>
          <CompanyField form={form} name="contractorName" />
          <CompanyImageField
            fileUri={form.signatureUri}
            icon="create"
            labels={{
              image: t("company.signature"),
              add: t("company.addSignature"),
              change: t("company.changeSignature"),
              remove: t("company.removeSignature"),
            }}
            onChoose={() => setIsSigning(true)}
            onRemove={form.removeSignature}
          />
        </RowGroup>
        <Text variant="caption" tone="muted" className="-mt-1 px-1">
          {t("company.contractorHint")}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        <Button label={t("common:actions.save")} isLoading={form.isBusy} onPress={form.submit} />
      </BottomBar>
      <SignatureSheet isOpen={isSigning} onConfirm={form.setSignature} onClose={() => setIsSigning(false)} />
      <DiscardChangesSheet
        isOpen={isDiscardOpen}
        onDiscard={() => setIsLeaving(true)}
        onClose={() => setIsDiscardOpen(false)}
      />
    </Screen>
  );
}

export function CompanyScreen(): ReactElement {
  const companyQuery = useCompany();
  return <QueryScreen query={companyQuery}>{(company) => <CompanyEditor company={company} />}</QueryScreen>;
}
