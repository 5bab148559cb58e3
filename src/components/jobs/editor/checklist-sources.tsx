import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ChecklistSource } from "@/db/suggestions";
import { useJobFormSession } from "@/hooks/use-job-form";
import { useChecklistSources } from "@/hooks/use-suggestions";
import { showToast } from "@/store/toast-store";
import { GroupedCell } from "../../ui/card";
import { Chip } from "../../ui/chip";
import { EmptyState, ErrorState } from "../../ui/empty-state";
import { IconTile } from "../../ui/icon";
import { PressableScale } from "../../ui/pressable-scale";
import { SearchField } from "../../ui/search-field";
import { SkeletonList } from "../../ui/skeleton";
import { Text } from "../../ui/text";

function SourceRow({ source, onPress }: { source: ChecklistSource; onPress: () => void }): ReactElement {
  return (
    <PressableScale onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-2.5">
      <IconTile name="checkbox" tone="primary" />
      <View className="flex-1">
        <Text numberOfLines={2}>{source.jobTitle}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {source.labels.join(" · ")}
        </Text>
      </View>
      <Chip label={String(source.labels.length)} />
    </PressableScale>
  );
}

/** Lists the jobs whose checklist can be copied into the open one. */
export function ChecklistSources({ onCopied }: { onCopied: () => void }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const [query, setQuery] = useState("");
  const { data: sources, error, refetch } = useChecklistSources(session.jobId, query);

  function copyChecklist(source: ChecklistSource): void {
    if (session.appendChecklistLabels(source.labels) === 0) {
      showToast({ message: t("copyChecklist.nothingNew") });
    } else {
      onCopied();
    }
  }

  function renderSources(): ReactElement {
    if (!sources) {
      return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonList />;
    }
    if (sources.length === 0) {
      const state = query === "" ? "empty" : "noResults";
      return (
        <EmptyState
          icon={query === "" ? "checkbox" : "search"}
          title={t(`copyChecklist.${state}Title`)}
          message={t(`copyChecklist.${state}Message`)}
        />
      );
    }
    return (
      <FlashList
        data={sources}
        keyExtractor={(source) => source.jobId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === sources.length - 1}>
            <SourceRow source={item} onPress={() => copyChecklist(item)} />
          </GroupedCell>
        )}
      />
    );
  }

  return (
    <>
      <View className="px-4 pb-3">
        <SearchField value={query} placeholder={t("copyChecklist.search")} onChangeText={setQuery} />
      </View>
      {renderSources()}
    </>
  );
}
