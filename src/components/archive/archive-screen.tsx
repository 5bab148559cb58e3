import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ArchiveFilter } from "@/db/archive";
import { useArchivedReports } from "@/hooks/use-archive";
import { EmptyState, ErrorState } from "../ui/empty-state";
import { FilterPills } from "../ui/filter-pills";
import { Screen } from "../ui/screen";
import { LargeTitleHeader } from "../ui/screen-header";
import { SearchField } from "../ui/search-field";
import { SkeletonList } from "../ui/skeleton";
import { ArchiveList } from "./archive-list";

const NO_FILTER: ArchiveFilter = { query: "", type: null };
const FILTER_TYPES = ["handover", "photo", "defects", "work"] as const;

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation(["archive", "common"]);
  const [filter, setFilter] = useState(NO_FILTER);
  const archive = useArchivedReports(filter);
  const reports = archive.data;
  const isFiltered = filter.query !== "" || filter.type !== null;
  const isArchiveEmpty = reports?.length === 0 && !isFiltered && !archive.isPlaceholderData;

  function renderContent(): ReactElement {
    if (archive.isError) {
      return <ErrorState error={archive.error} onRetry={() => void archive.refetch()} />;
    }
    if (!reports) {
      return <SkeletonList rowHeight={98} />;
    }
    if (isArchiveEmpty) {
      return (
        <EmptyState
          icon="archive"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: () => router.navigate("/") }}
        />
      );
    }
    if (reports.length === 0) {
      return (
        <EmptyState
          icon="search"
          tone="muted"
          title={t("noResults.title")}
          message={t("noResults.message")}
          action={{ label: t("noResults.action"), onPress: () => setFilter(NO_FILTER) }}
        />
      );
    }
    return (
      <ArchiveList
        filter={filter}
        reports={reports}
        onEndReached={() => archive.hasNextPage && void archive.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  return (
    <Screen>
      <LargeTitleHeader title={t("common:tabs.archive")} />
      {!isArchiveEmpty && (
        <View className="gap-3 px-4 pb-3">
          <SearchField
            value={filter.query}
            placeholder={t("searchPlaceholder")}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
          <FilterPills
            options={[
              { value: "all", label: t("common:all") },
              ...FILTER_TYPES.map((type) => ({ value: type, label: t(`filters.${type}`) })),
            ]}
            value={filter.type ?? "all"}
            onChange={(value) => setFilter({ ...filter, type: value === "all" ? null : value })}
          />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}
