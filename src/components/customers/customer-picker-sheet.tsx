import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Customer } from "@/domain/customer";
import { searchCustomers } from "@/domain/customer-list";
import { useCustomerIndex } from "@/hooks/use-customers";
import { IconButton } from "../ui/button";
import { RowGroup } from "../ui/card";
import { ErrorState } from "../ui/empty-state";
import { Row } from "../ui/row";
import { SearchField } from "../ui/search-field";
import { Sheet } from "../ui/sheet";
import { SkeletonList } from "../ui/skeleton";
import { Text } from "../ui/text";
import { CustomerFormSheet } from "./customer-form-sheet";
import { CustomerList } from "./customer-list";

interface CustomerOptionsProps {
  selectedId: string | null;
  /** Null removes the selection. */
  onSelect: (customer: Customer | null) => void;
}

function CustomerOptions({ selectedId, onSelect }: CustomerOptionsProps): ReactElement {
  const { t } = useTranslation("customers");
  const index = useCustomerIndex();
  const [query, setQuery] = useState("");
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (!index.data) {
    return index.isError ? <ErrorState error={index.error} onRetry={() => void index.refetch()} /> : <SkeletonList />;
  }
  const name = query.trim();
  const customers = searchCustomers(index.data, query);
  const header = (
    <View className="gap-6 pt-1">
      <RowGroup>
        <Row
          icon="person-add"
          iconTone="primary"
          title={name === "" ? t("newCustomer") : t("addNamed", { name })}
          titleTone="primary"
          hasChevron={false}
          onPress={() => setIsFormOpen(true)}
        />
        {selectedId !== null && name === "" && (
          <Row icon="person-remove" title={t("picker.remove")} hasChevron={false} onPress={() => onSelect(null)} />
        )}
      </RowGroup>
      {customers.length === 0 && (
        <Text variant="secondary" tone="muted" className="px-6 text-center">
          {index.data.length === 0 ? t("empty.title") : t("noResults.title")}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField value={query} placeholder={t("search")} onChangeText={setQuery} />
      </View>
      <CustomerList
        customers={customers}
        query={name}
        selectedId={selectedId}
        header={header}
        bottomInset={16}
        onPressCustomer={onSelect}
      />
      <CustomerFormSheet
        isOpen={isFormOpen}
        initialName={name}
        onSaved={onSelect}
        onClose={() => setIsFormOpen(false)}
      />
    </>
  );
}

interface CustomerPickerSheetProps extends CustomerOptionsProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CustomerPickerSheet({ isOpen, selectedId, onSelect, onClose }: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  return (
    <Sheet
      isOpen={isOpen}
      layout="fill"
      title={t("picker.title")}
      headerTrailing={<IconButton icon="close" label={t("common:actions.cancel")} onPress={onClose} />}
      onClose={onClose}
    >
      <CustomerOptions
        selectedId={selectedId}
        onSelect={(customer) => {
          onSelect(customer);
          onClose();
        }}
      />
    </Sheet>
  );
}
