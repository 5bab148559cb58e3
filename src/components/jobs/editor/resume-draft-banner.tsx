import { isToday } from "date-fns/isToday";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { navigateToJob } from "@/hooks/navigation";
import { useDiscardDraft, useLatestDraft } from "@/hooks/use-drafts";
import { useFormatter } from "@/hooks/use-language";
import { Banner } from "../../ui/banner";
import { IconButton } from "../../ui/button";
import { cn } from "../../ui/class-names";
import { ConfirmSheet } from "../../ui/confirm-sheet";

/** Offers the most recent draft. An older one takes its place once it is saved or discarded. */
export function ResumeDraftBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation("editor");
  const formatter = useFormatter();
  const { data: draft } = useLatestDraft();
  const discardDraft = useDiscardDraft();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  if (!draft) {
    return null;
  }

  const { jobId, jobTitle, savedAt } = draft;
  const time = isToday(savedAt) ? formatter.formatTime(savedAt) : formatter.formatDateTime(savedAt);
  return (
    <View className={cn("flex-row items-center rounded-card border-continuous bg-warning-tint pr-1", className)}>
      <View className="-mr-2 flex-1">
        <Banner
          tone="warning"
          icon="time"
          title={t("draft.resume")}
          message={t("draft.summary", { jobTitle, time })}
          onPress={() => navigateToJob(jobId)}
        />
      </View>
      <IconButton
        icon="trash-outline"
        variant="plain"
        tone="muted"
        label={t("draft.discard")}
        onPress={() => setIsConfirmOpen(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title={t("draft.discardTitle")}
        message={t("draft.discardMessage", { jobTitle })}
        confirmLabel={t("draft.discardConfirm")}
        onConfirm={() => discardDraft.mutate(jobId)}
        onClose={() => setIsConfirmOpen(false)}
      />
    </View>
  );
}
