import { router, usePreventRemove } from "expo-router";
import { useState } from "react";
import type { PreparedReport } from "@/domain/report/report-content";
import { listMissingInputs, type MissingInput, type SignatureInput } from "@/domain/signature";
import { navigateBack } from "@/hooks/navigation";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useServiceContext } from "@/hooks/use-services";
import { signReport } from "@/services/reports/pending-report";
import { renderSignaturePng } from "@/services/reports/signature-png";
import { playSuccessHaptic } from "../ui/haptics";

interface SignatureForm {
  input: SignatureInput;
  changeInput: (changes: Partial<SignatureInput>) => void;
  missingInputs: MissingInput[];
  confirm: () => void;
  isSaving: boolean;
  saveError: Error | null;
  /** The signer tried to leave with ink or typed text, and has to confirm that. */
  isLeaveRequested: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

export function useSignatureForm(report: PreparedReport): SignatureForm {
  const context = useServiceContext();
  const { suggestedSignerName } = report.content.acceptance;
  const [input, setInput] = useState<SignatureInput>({
    hasConsented: false,
    signerName: suggestedSignerName,
    remarks: "",
    strokes: [],
  });
  const [saveError, setSaveError] = useState<Error | null>(null);
  const [isLeaveRequested, setIsLeaveRequested] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const { signerName, remarks, strokes } = input;

  const hasUnsavedInput = strokes.length > 0 || remarks !== "" || signerName !== suggestedSignerName;
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLeaving, () => setIsLeaveRequested(true));

  function allowLeaving(): void {
    setIsLeaving(true);
    disablePrevention();
  }

  const signing = useAppMutation({
    mutationFn: () =>
      signReport(context, report, {
        signerName,
        remarks,
        signaturePng: renderSignaturePng(context.device.skia, strokes),
      }),
    onError: setSaveError,
    onSuccess() {
      playSuccessHaptic();
      allowLeaving();
      router.dismissTo({ pathname: "/job/[jobId]/report", params: { jobId: report.jobId } });
    },
  });

  return {
    input,
    changeInput: (changes) => setInput((currentInput) => ({ ...currentInput, ...changes })),
    missingInputs: listMissingInputs(input),
    confirm: signing.mutate,
    isSaving: signing.isPending || isLeaving,
    saveError,
    isLeaveRequested,
    confirmLeave() {
      allowLeaving();
      navigateBack();
    },
    cancelLeave: () => setIsLeaveRequested(false),
  };
}
