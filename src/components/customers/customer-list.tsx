import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IndexedCustomer } from "@/domain/customer-list";
import { GroupedCell } from "../ui/card";
import { Icon } from "../ui/icon";
import { PressableScale } from "../ui/pressable-scale";
import { SectionHeader } from "../ui/section-header";
import { Text } from "../ui/text";
import { CustomerAvatar } from "./customer-avatar";

interface CustomerRowProps {
  customer: IndexedCustomer;
  /** Undefined for a row that opens the customer; a boolean for an option of the picker. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

function CustomerRow({ customer, isSelected, onPress }: CustomerRowProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const detail = customer.address?.split(/[\n,]/)[0] ?? customer.contactPerson ?? customer.phone ?? customer.email;
  const jobCountText = customer.jobCount > 0 ? t("common:counts.jobs", { count: customer.jobCount }) : null;
  const subtitle = [detail, jobCountText].filter(Boolean).join(" · ") || t("noJobs");
  return (
    <PressableScale
      aria-label={`${customer.name}, ${subtitle}`}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <CustomerAvatar name={customer.name} />
      <View className="flex-1">
        <Text numberOfLines={2}>{customer.name}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {isSelected === undefined && <Icon name="chevron-forward" size={18} tone="muted" />}
      {isSelected && <Icon name="checkmark-circle" tone="primary" />}
    </PressableScale>
  );
}

interface CustomerListProps {
  customers: IndexedCustomer[];
  /** The search that gave `customers`. A new one scrolls to the top. */
  query: string;
  /** Makes the rows options of a picker. Null selects none. */
  selectedId?: string | null;
  header?: ReactElement;
  bottomInset: number;
  onPressCustomer: (customer: IndexedCustomer) => void;
}

/** A virtualised list with a card for each index letter. */
export function CustomerList({
  customers,
  query,
  selectedId,
  header,
  bottomInset,
  onPressCustomer,
}: CustomerListProps): ReactElement {
  const listRef = useRef<FlashListRef<IndexedCustomer>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={customers}
      keyExtractor={(customer) => customer.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      ListHeaderComponent={header}
      renderItem={({ item: customer, index }) => {
        const isFirst = customers[index - 1]?.indexLetter !== customer.indexLetter;
        const isLast = customers[index + 1]?.indexLetter !== customer.indexLetter;
        return (
          <View>
            {isFirst && <SectionHeader title={customer.indexLetter} className="mb-1.5 mt-4" />}
            <GroupedCell isFirst={isFirst} isLast={isLast}>
              <CustomerRow
                customer={customer}
                isSelected={selectedId === undefined ? undefined : selectedId === customer.id}
                onPress={() => onPressCustomer(customer)}
              />
            </GroupedCell>
          </View>
        );
      }}
    />
  );
}
