import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { addSignatureBlock, type PreparedReport } from "@/domain/report/report-content";
import type { MissingInput } from "@/domain/signature";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Checkbox } from "../ui/checkbox";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { ErrorBanner } from "../ui/error-banner";
import { BottomBar, Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { AcceptanceStatement } from "./acceptance-statement";
import { CustomerScope } from "./customer-scope";
import { ReadDocumentRow } from "./read-document-row";
import { SignaturePad } from "./signature-pad";
import { useSignatureForm } from "./use-signature-form";

const MAX_NAME_LENGTH = 120;
const MAX_REMARKS_LENGTH = 5000;
/** Clears the bottom bar, which here also lists what is missing. */
const KEYBOARD_CLEARANCE = 140;

/** It keeps the height of two lines, because a bar that shrinks would move the pad between two strokes. */
function MissingInputsHint({ missingInputs }: { missingInputs: MissingInput[] }): ReactElement {
  const { t } = useTranslation("reports");
  const items = missingInputs.map((missingInput) => t(`signature.missing.${missingInput}`)).join(", ");
  return (
    <View className="-my-2 min-h-9 justify-center">
      <Text aria-live="polite" variant="caption" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {items === "" ? t("signature.complete") : t("signature.missing.list", { items })}
      </Text>
    </View>
  );
}

function SignatureForm({ report }: { report: PreparedReport }): ReactElement {
  const { t } = useTranslation("reports");
  const form = useSignatureForm(report);
  const { input, changeInput, missingInputs } = form;
  const { acceptance, title, type } = report.content;
  const isHandover = type === "handover";

  return (
    <Screen>
      <ScreenHeader
        title={acceptance.heading}
        subtitle={[title, acceptance.site].filter(Boolean).join(" · ")}
        backIcon="close"
      />
      <ScreenScrollView bottomInset={16} bottomOffset={KEYBOARD_CLEARANCE} keyboardDismissMode="on-drag">
        <RowGroup>
          <AcceptanceStatement acceptance={acceptance} remarks={input.remarks} />
          <ReadDocumentRow jobId={report.jobId} content={addSignatureBlock(report.content)} />
        </RowGroup>
        <RowGroup>
          <Checkbox
            label={t(isHandover ? "signature.acceptWork" : "signature.confirmReport")}
            isChecked={input.hasConsented}
            onChange={(hasConsented) => changeInput({ hasConsented })}
          />
          <TextField
            label={t("signature.name")}
            placeholder={t("signature.namePlaceholder")}
            value={input.signerName}
            onChangeText={(signerName) => changeInput({ signerName })}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            keyboardAppearance="light"
            returnKeyType="done"
          />
          <TextField
            multiline
            label={t(isHandover ? "signature.reservations" : "signature.remarks")}
            placeholder={t("signature.remarksPlaceholder")}
            value={input.remarks}
            onChangeText={(remarks) => changeInput({ remarks })}
            maxLength={MAX_REMARKS_LENGTH}
            keyboardAppearance="light"
          />
        </RowGroup>
        <SignaturePad
          strokes={input.strokes}
          onChange={(strokes) => changeInput({ strokes })}
          hint={t("signature.padHint")}
          clearLabel={t("signature.clear")}
          accessibilityLabel={t("signature.pad")}
        />
        <Text variant="caption" tone="muted" className="px-3.5">
          {acceptance.disclaimer}
        </Text>
      </ScreenScrollView>
      <BottomBar>
        {form.saveError && <ErrorBanner error={form.saveError} />}
        <MissingInputsHint missingInputs={missingInputs} />
        <Button
          label={t("signature.confirm")}
          disabled={missingInputs.length > 0}
          isLoading={form.isSaving}
          onPress={form.confirm}
        />
      </BottomBar>
      <ConfirmSheet
        isOpen={form.isLeaveRequested}
        title={t("signature.leave.title")}
        message={t("signature.leave.message")}
        confirmLabel={t("signature.leave.confirm")}
        cancelLabel={t("signature.leave.cancel")}
        onConfirm={form.confirmLeave}
        onClose={form.cancelLeave}
      />
    </Screen>
  );
}

export function SignatureScreen({ report }: { report: PreparedReport }): ReactElement {
  return (
    <CustomerScope language={report.content.docLang}>
      {/* A stroke from left to right must not start the back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SignatureForm report={report} />
    </CustomerScope>
  );
}
