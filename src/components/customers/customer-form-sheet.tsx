import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CUSTOMER_FIELD_NAMES, normalizeCustomerFields, type Customer, type CustomerFields } from "@/domain/customer";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useServiceContext } from "@/hooks/use-services";
import { createCustomer, updateCustomer } from "@/services/customers/save-customer";
import { Button } from "../ui/button";
import { DiscardChangesSheet } from "../ui/discard-changes-sheet";
import { Sheet } from "../ui/sheet";
import { useDeferredAction } from "../ui/use-deferred-action";
import { CustomerForm } from "./customer-form";

interface CustomerFormSheetProps {
  isOpen: boolean;
  /** The customer to edit. Without it, the sheet creates one. */
  customer?: Customer;
  initialName?: string;
  /** Runs after the sheet has closed. */
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerFormSheet({
  isOpen,
  customer,
  initialName,
  onSaved,
  onClose,
}: CustomerFormSheetProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const context = useServiceContext();
  const { closeAndRun, onClosed } = useDeferredAction(onClose);
  const [edits, setEdits] = useState<Partial<CustomerFields>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const initialValues = normalizeCustomerFields(customer ?? { name: initialName });
  const values = { ...initialValues, ...edits };
  const fields = normalizeCustomerFields(values);
  const hasChanges = CUSTOMER_FIELD_NAMES.some((fieldName) => fields[fieldName] !== initialValues[fieldName]);

  const save = useAppMutation({
    mutationFn: () => (customer ? updateCustomer(context, customer.id, fields) : createCustomer(context, fields)),
    onSuccess: (savedCustomer) => closeAndRun(() => onSaved?.(savedCustomer)),
  });

  function submitForm(): void {
    setHasSubmitted(true);
    if (fields.name !== "") {
      save.mutate();
    }
  }

  function resetForm(): void {
    setEdits({});
    setHasSubmitted(false);
    onClosed();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={customer ? t("form.editTitle") : t("newCustomer")}
      onClose={hasChanges ? () => setIsDiscardOpen(true) : onClose}
      onClosed={resetForm}
      footer={<Button label={t("form.save")} isLoading={save.isPending} onPress={submitForm} />}
    >
      <CustomerForm
        values={values}
        nameError={hasSubmitted && fields.name === "" ? t("errors.nameRequired") : null}
        focusesName={!customer}
        onChange={(fieldName, text) => setEdits((previousEdits) => ({ ...previousEdits, [fieldName]: text }))}
        onSubmit={submitForm}
      />
      <DiscardChangesSheet isOpen={isDiscardOpen} onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
    </Sheet>
  );
}
