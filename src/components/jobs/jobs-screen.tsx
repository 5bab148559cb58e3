import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { JobFilter, JobStatusCounts } from "@/db/job-summaries";
import { JOB_STATUSES } from "@/domain/job";
import { useJobStatusCounts } from "@/hooks/use-jobs";
import { ExportSheet } from "../customers/export-sheet";
import { CompanyPrompt } from "../settings/company-prompt";
import { IconButton } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { FilterPills } from "../ui/filter-pills";
import { MenuSheet } from "../ui/menu-sheet";
import { Screen } from "../ui/screen";
import { LargeTitleHeader } from "../ui/screen-header";
import { SearchField } from "../ui/search-field";
import { JobList } from "./job-list";
import { NewJobSheet } from "./new-job-sheet";

const NO_FILTER: JobFilter = { query: "", status: null };

function sumCounts(counts: JobStatusCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const [filter, setFilter] = useState(NO_FILTER);
  const [openSheet, setOpenSheet] = useState<"newJob" | "menu" | "export" | null>(null);
  const { data: allCounts } = useJobStatusCounts("");
  const { data: matchCounts = {} } = useJobStatusCounts(filter.query);
  const hasNoJobs = allCounts !== undefined && sumCounts(allCounts) === 0;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <LargeTitleHeader title={t("common:tabs.jobs")}>
        {!hasNoJobs && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common:actions.more")}
            onPress={() => setOpenSheet("menu")}
          />
        )}
        <IconButton icon="add" variant="primary" label={t("newJob.title")} onPress={() => setOpenSheet("newJob")} />
      </LargeTitleHeader>
      {hasNoJobs ? (
        <EmptyState
          icon="camera"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), icon: "add", onPress: () => setOpenSheet("newJob") }}
        />
      ) : (
        <>
          <View className="gap-3 px-4 pb-3 pt-1">
            <SearchField
              value={filter.query}
              placeholder={t("search")}
              onChangeText={(query) => setFilter({ ...filter, query })}
            />
            <FilterPills
              value={filter.status ?? "all"}
              onChange={(value) => setFilter({ ...filter, status: value === "all" ? null : value })}
              options={[
                { value: "all" as const, label: t("common:all"), count: sumCounts(matchCounts) },
                ...JOB_STATUSES.map((status) => ({
                  value: status,
                  label: t(`common:jobStatus.${status}`),
                  count: matchCounts[status] ?? 0,
                })),
              ]}
            />
          </View>
          <JobList filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />
        </>
      )}
      <NewJobSheet isOpen={openSheet === "newJob"} onClose={closeSheet} />
      <MenuSheet
        isOpen={openSheet === "menu"}
        title={t("common:tabs.jobs")}
        onClose={closeSheet}
        items={[
          { label: t("listMenu.export"), icon: "grid", onPress: () => setOpenSheet("export") },
          {
            label: t("listMenu.importPackage"),
            icon: "download",
            onPress: () => router.navigate("/backup/import-package"),
          },
        ]}
      />
      <ExportSheet isOpen={openSheet === "export"} kind="jobs" onClose={closeSheet} />
      <CompanyPrompt />
    </Screen>
  );
}
