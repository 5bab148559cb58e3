import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isSignatureComplete, type SignatureStroke } from "@/domain/signature";
import { SignaturePad } from "../reports/signature-pad";
import { Button } from "../ui/button";
import { Sheet } from "../ui/sheet";

interface SignatureSheetProps {
  isOpen: boolean;
  onConfirm: (strokes: SignatureStroke[]) => void;
  onClose: () => void;
}

/** Collects the contractor's own signature. It opens with an empty pad. */
export function SignatureSheet({ isOpen, onConfirm, onClose }: SignatureSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
  return (
    <Sheet
      isOpen={isOpen}
      title={t("company.signature")}
      onClose={onClose}
      onClosed={() => setStrokes([])}
      footer={
        <Button
          label={t("company.useSignature")}
          disabled={!isSignatureComplete(strokes)}
          onPress={() => {
            onConfirm(strokes);
            onClose();
          }}
        />
      }
    >
      <SignaturePad
        strokes={strokes}
        onChange={setStrokes}
        hint={t("company.signHere")}
        clearLabel={t("company.clearSignature")}
        accessibilityLabel={t("company.signaturePad")}
      />
    </Sheet>
  );
}
