import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Customer } from "@/domain/customer";
import { navigateBack } from "@/hooks/navigation";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useServiceContext } from "@/hooks/use-services";
import { deleteCustomer } from "@/services/customers/delete-customer";
import { Button } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

interface DeleteCustomerSheetProps {
  isOpen: boolean;
  customer: Customer;
  jobCount: number;
  onClose: () => void;
}

/** Asks, deletes and leaves the screen; or says how many jobs prevent it. */
export function DeleteCustomerSheet({ isOpen, customer, jobCount, onClose }: DeleteCustomerSheetProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const context = useServiceContext();
  const deletion = useAppMutation({ mutationFn: () => deleteCustomer(context, customer.id) });

  /** Leaves first, so that the page does not turn into "not found" while it slides away. */
  function confirmDeletion(): void {
    navigateBack();
    deletion.mutate();
  }

  if (jobCount > 0) {
    return (
      <Sheet
        isOpen={isOpen}
        title={t("delete.blockedTitle")}
        onClose={onClose}
        footer={<Button variant="secondary" label={t("common:actions.close")} onPress={onClose} />}
      >
        <Text tone="muted" className="pb-2">
          {t("errors.hasJobs", { count: jobCount })}
        </Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t("delete.title")}
      message={t("delete.message", { name: customer.name })}
      confirmLabel={t("common:actions.delete")}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
