import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { JobFilter, JobSummary } from "@/db/job-summaries";
import { useJobSummaries } from "@/hooks/use-jobs";
import { BackupReminder } from "../backup/backup-reminder";
import { EmptyState, ErrorState } from "../ui/empty-state";
import { playTapHaptic } from "../ui/haptics";
import { SkeletonList } from "../ui/skeleton";
import { useTabBarInset } from "../ui/tab-bar";
import { ResumeDraftBanner } from "./editor/resume-draft-banner";
import { JobCard } from "./job-card";
import { JobMenuSheet } from "./job-menu-sheet";

interface JobListProps {
  filter: JobFilter;
  onClearFilter: () => void;
}

export function JobList({ filter, onClearFilter }: JobListProps): ReactElement {
  const { t } = useTranslation("jobs");
  const jobs = useJobSummaries(filter);
  const bottomInset = useTabBarInset();
  const [menu, setMenu] = useState<{ job: JobSummary; isOpen: boolean } | null>(null);

  if (jobs.isError) {
    return <ErrorState error={jobs.error} onRetry={() => void jobs.refetch()} />;
  }
  if (jobs.isPending) {
    return <SkeletonList rowHeight={200} />;
  }
  if (jobs.data.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="muted"
        title={t("noResults.title")}
        message={t("noResults.message")}
        action={{ label: t("noResults.action"), onPress: onClearFilter }}
      />
    );
  }
  return (
    <>
      <FlashList
        data={jobs.data}
        keyExtractor={(job) => job.id}
        getItemType={(job) => job.coverPhotos.length}
        renderItem={({ item: job }) => (
          <View className="pb-3">
            <JobCard
              job={job}
              onLongPress={() => {
                playTapHaptic();
                setMenu({ job, isOpen: true });
              }}
            />
          </View>
        )}
        ListHeaderComponent={
          <>
            <ResumeDraftBanner className="mb-3" />
            <BackupReminder className="pb-3" />
          </>
        }
        // A changed job moves to the top, where it must become visible instead of shifting the list.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => void jobs.fetchNextPage({ cancelRefetch: false })}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset }}
      />
      {menu && <JobMenuSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}
