import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Customer } from "@/domain/customer";
import { useCustomer } from "@/hooks/use-customers";
import { useCustomerJobs } from "@/hooks/use-jobs";
import { useErrorMessage } from "@/hooks/use-language";
import { JobCard } from "../jobs/job-card";
import { NewJobSheet } from "../jobs/new-job-sheet";
import { Banner } from "../ui/banner";
import { Button, IconButton } from "../ui/button";
import { Card } from "../ui/card";
import { MenuSheet } from "../ui/menu-sheet";
import { QueryScreen } from "../ui/query-screen";
import { Row } from "../ui/row";
import { BottomBar, Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { SectionHeader } from "../ui/section-header";
import { Skeleton } from "../ui/skeleton";
import { CustomerDetails } from "./customer-details";
import { CustomerFormSheet } from "./customer-form-sheet";
import { DeleteCustomerSheet } from "./delete-customer-sheet";

/** The loading, error and empty states of the job list. */
function JobsPlaceholder({ jobs }: { jobs: UseQueryResult }): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const getErrorMessage = useErrorMessage();
  if (jobs.isError) {
    const action = { label: t("common:actions.retry"), onPress: () => void jobs.refetch() };
    return <Banner tone="danger" icon="alert-circle" title={getErrorMessage(jobs.error)} action={action} />;
  }
  return jobs.isPending ? (
    <Skeleton className="h-24" />
  ) : (
    <Card className="py-1">
      <Row icon="briefcase" title={t("noJobs")} subtitle={t("page.noJobsMessage")} />
    </Card>
  );
}

function CustomerPage({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const jobs = useCustomerJobs(customer.id);
  const [openSheet, setOpenSheet] = useState<"menu" | "form" | "delete" | "newJob" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openForm = (): void => setOpenSheet("form");
  const jobCount = jobs.data?.length ?? 0;

  return (
    <Screen>
      <ScreenHeader
        trailing={
          <>
            <IconButton icon="pencil" label={t("common:actions.edit")} onPress={openForm} />
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common:actions.more")}
              onPress={() => setOpenSheet("menu")}
            />
          </>
        }
      />
      <FlashList
        data={jobs.data}
        keyExtractor={(job) => job.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <CustomerDetails customer={customer} onEdit={openForm} />
            <SectionHeader title={jobCount > 0 ? `${t("common:tabs.jobs")} · ${jobCount}` : t("common:tabs.jobs")} />
          </View>
        }
        ListEmptyComponent={<JobsPlaceholder jobs={jobs} />}
        renderItem={({ item: job }) => (
          <View className="pb-3">
            <JobCard job={job} />
          </View>
        )}
      />
      <BottomBar>
        <Button icon="add" label={t("page.newJob")} onPress={() => setOpenSheet("newJob")} />
      </BottomBar>
      <MenuSheet
        isOpen={openSheet === "menu"}
        title={customer.name}
        items={[
          { label: t("form.editTitle"), icon: "pencil", onPress: openForm },
          { label: t("delete.action"), icon: "trash", isDestructive: true, onPress: () => setOpenSheet("delete") },
        ]}
        onClose={closeSheet}
      />
      <CustomerFormSheet isOpen={openSheet === "form"} customer={customer} onClose={closeSheet} />
      <DeleteCustomerSheet
        isOpen={openSheet === "delete"}
        customer={customer}
        jobCount={jobCount}
        onClose={closeSheet}
      />
      <NewJobSheet isOpen={openSheet === "newJob"} customer={customer} onClose={closeSheet} />
    </Screen>
  );
}

export function CustomerScreen({ customerId }: { customerId: string }): ReactElement {
  return (
    <QueryScreen query={useCustomer(customerId)}>{(customer) => <CustomerPage customer={customer} />}</QueryScreen>
  );
}
