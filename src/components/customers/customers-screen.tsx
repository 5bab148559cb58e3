import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Customer } from "@/domain/customer";
import { searchCustomers, type IndexedCustomer } from "@/domain/customer-list";
import { useCustomerIndex } from "@/hooks/use-customers";
import { Button, IconButton } from "../ui/button";
import { EmptyState, ErrorState } from "../ui/empty-state";
import { MenuSheet } from "../ui/menu-sheet";
import { Screen } from "../ui/screen";
import { LargeTitleHeader } from "../ui/screen-header";
import { SearchField } from "../ui/search-field";
import { SkeletonList } from "../ui/skeleton";
import { useTabBarInset } from "../ui/tab-bar";
import { CustomerFormSheet } from "./customer-form-sheet";
import { CustomerList } from "./customer-list";
import { ExportSheet } from "./export-sheet";

function openCustomer(customer: Customer): void {
  router.navigate({ pathname: "/customer/[customerId]", params: { customerId: customer.id } });
}

function openImport(): void {
  router.navigate("/customer-import");
}

interface CustomerDirectoryProps {
  customers: IndexedCustomer[];
  onCreate: (name: string) => void;
}

function CustomerDirectory({ customers, onCreate }: CustomerDirectoryProps): ReactElement {
  const { t } = useTranslation("customers");
  const bottomInset = useTabBarInset();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query).trim();
  const matches = searchCustomers(customers, deferredQuery);

  if (customers.length === 0) {
    return (
      <EmptyState icon="people" title={t("empty.title")} message={t("empty.message")}>
        <View className="mt-2 gap-2 self-center">
          <Button icon="add" label={t("empty.action")} onPress={() => onCreate("")} className="px-7" />
          <Button variant="plain" label={t("import.title")} onPress={openImport} />
        </View>
      </EmptyState>
    );
  }
  return (
    <>
      <View className="px-4 pb-1">
        <SearchField value={query} placeholder={t("search")} onChangeText={setQuery} />
      </View>
      {matches.length > 0 ? (
        <CustomerList
          customers={matches}
          query={deferredQuery}
          bottomInset={bottomInset}
          onPressCustomer={openCustomer}
        />
      ) : (
        <EmptyState
          icon="search"
          tone="muted"
          title={t("noResults.title")}
          message={t("noResults.message")}
          action={{ label: t("addNamed", { name: deferredQuery }), onPress: () => onCreate(deferredQuery) }}
        />
      )}
    </>
  );
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const index = useCustomerIndex();
  const [openSheet, setOpenSheet] = useState<"menu" | "form" | "export" | null>(null);
  const [initialName, setInitialName] = useState("");
  const closeSheet = (): void => setOpenSheet(null);

  function openForm(name: string): void {
    setInitialName(name);
    setOpenSheet("form");
  }

  return (
    <Screen>
      <LargeTitleHeader title={t("common:tabs.customers")}>
        <IconButton icon="ellipsis-horizontal" label={t("common:actions.more")} onPress={() => setOpenSheet("menu")} />
        <IconButton icon="add" variant="primary" label={t("newCustomer")} onPress={() => openForm("")} />
      </LargeTitleHeader>
      {index.data && <CustomerDirectory customers={index.data} onCreate={openForm} />}
      {!index.data && index.isError && <ErrorState error={index.error} onRetry={() => void index.refetch()} />}
      {index.isPending && <SkeletonList rowCount={8} rowHeight={58} />}
      <MenuSheet
        isOpen={openSheet === "menu"}
        title={t("common:tabs.customers")}
        items={[
          { label: t("import.title"), subtitle: t("import.menuHint"), icon: "download-outline", onPress: openImport },
          {
            label: t("export.customers.title"),
            subtitle: t("export.format"),
            icon: "share-outline",
            disabled: !index.data?.length,
            onPress: () => setOpenSheet("export"),
          },
        ]}
        onClose={closeSheet}
      />
      <CustomerFormSheet
        isOpen={openSheet === "form"}
        initialName={initialName}
        onSaved={openCustomer}
        onClose={closeSheet}
      />
      <ExportSheet isOpen={openSheet === "export"} kind="customers" onClose={closeSheet} />
    </Screen>
  );
}
