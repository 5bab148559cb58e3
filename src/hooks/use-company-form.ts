import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { COMPANY_LIMITS, getCompanyFieldErrors, toCompanyFields, type CompanyFields } from "@/domain/company-profile";
import { UserError } from "@/domain/errors";
import type { Company } from "@/domain/settings";
import type { SignatureStroke } from "@/domain/signature";
import { renderSignaturePng } from "@/services/reports/signature-png";
import { saveCompany, type CompanyChanges } from "@/services/settings/company";
import { pickLogo, prepareSignature } from "@/services/settings/company-images";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { useAppMutation } from "./use-app-mutation";
import { useErrorMessage } from "./use-language";
import { useServiceContext } from "./use-services";

type FieldName = keyof CompanyFields;
type FocusableInput = { focus: () => void } | null;

interface FieldProps {
  ref: (input: FocusableInput) => void;
  label: string;
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

export interface CompanyForm {
  getFieldProps: (name: FieldName) => FieldProps;
  focusField: (name: FieldName) => void;
  logoUri: string | null;
  signatureUri: string | null;
  isDirty: boolean;
  /** An image is being prepared or the form is being saved. */
  isBusy: boolean;
  pickLogo: () => void;
  removeLogo: () => void;
  setSignature: (strokes: SignatureStroke[]) => void;
  removeSignature: () => void;
  /** Saves, or shows the errors and focuses the first invalid field. */
  submit: () => void;
}

/** Holds unsaved edits on top of `company`. Nothing is stored before `submit`. */
export function useCompanyForm(company: Company, onSaved?: () => void): CompanyForm {
  const context = useServiceContext();
  const { t } = useTranslation("settings");
  const getErrorMessage = useErrorMessage();
  const inputs = useRef<Partial<Record<FieldName, FocusableInput>>>({});
  const [editedFields, setEditedFields] = useState<Partial<CompanyFields>>({});
  const [logo, setLogo] = useState<CompanyChanges["logo"]>();
  const [signature, setSignature] = useState<CompanyChanges["signature"]>();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const storedFields = toCompanyFields(company);
  const fields = { ...storedFields, ...editedFields };
  const errors = getCompanyFieldErrors(fields);

  const saveMutation = useAppMutation({
    mutationFn: () => saveCompany(context, { fields, logo, signature }),
    onSuccess: onSaved,
  });
  const logoMutation = useAppMutation({
    mutationFn: () => pickLogo(context.device),
    onSuccess: (image) => image && setLogo(image),
  });
  const signatureMutation = useAppMutation({
    mutationFn: (strokes: SignatureStroke[]) =>
      prepareSignature(context.device, renderSignaturePng(context.device.skia, strokes)),
    onSuccess: (image) => setSignature(image),
  });

  function getImageUri(editedImage: { uri: string } | null | undefined, storedPath: string | null): string | null {
    if (editedImage === undefined) {
      return storedPath && getStoredFileUri(context, storedPath);
    }
    return editedImage && editedImage.uri;
  }

  function focusField(name: FieldName): void {
    inputs.current[name]?.focus();
  }

  return {
    focusField,
    getFieldProps(name) {
      const errorKey = wasSubmitted ? errors[name] : undefined;
      return {
        ref: (input) => void (inputs.current[name] = input),
        label: t(`company.fields.${name}`),
        value: fields[name],
        error: errorKey ? getErrorMessage(new UserError(errorKey, COMPANY_LIMITS)) : null,
        onChangeText: (text) => setEditedFields((previousFields) => ({ ...previousFields, [name]: text })),
      };
    },
    logoUri: getImageUri(logo, company.logoPath),
    signatureUri: getImageUri(signature, company.contractorSignaturePath),
    isDirty: JSON.stringify(fields) !== JSON.stringify(storedFields) || logo !== undefined || signature !== undefined,
    isBusy: saveMutation.isPending || logoMutation.isPending || signatureMutation.isPending,
    pickLogo: logoMutation.mutate,
    removeLogo: () => setLogo(null),
    setSignature: signatureMutation.mutate,
    removeSignature: () => setSignature(null),
    submit() {
      setWasSubmitted(true);
      const [invalidField] = Object.keys(errors) as FieldName[];
      if (invalidField) {
        focusField(invalidField);
      } else {
        saveMutation.mutate();
      }
    },
  };
}
