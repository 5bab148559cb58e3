import { useState } from "react";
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

interface FieldProps {
  label: string;
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

export interface CompanyForm {
  getFieldProps: (name: keyof CompanyFields) => FieldProps;
  logoUri: string | null;
  signatureUri: string | null;
  isDirty: boolean;
  /** An image is being prepared or the form is being saved. */
  isBusy: boolean;
  pickLogo: () => void;
  removeLogo: () => void;
  setSignature: (strokes: SignatureStroke[]) => void;
  removeSignature: () => void;
  /** Returns the first invalid field, or null when the save has started. */
  submit: () => keyof CompanyFields | null;
}

/** Holds unsaved edits on top of `company`. Nothing is stored before `submit`. */
export function useCompanyForm(company: Company, onSaved?: () => void): CompanyForm {
  const context = useServiceContext();
  const { t } = useTranslation("settings");
  const getErrorMessage = useErrorMessage();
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

  return {
    getFieldProps(name) {
      const errorKey = wasSubmitted ? errors[name] : undefined;
      return {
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
      const [invalidField] = Object.keys(errors) as (keyof CompanyFields)[];
      if (!invalidField) {
        saveMutation.mutate();
      }
      return invalidField ?? null;
    },
  };
}
