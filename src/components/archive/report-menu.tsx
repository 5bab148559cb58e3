import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Report } from "@/domain/report";
import { IconButton } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { MenuSheet, type MenuItem } from "../ui/menu-sheet";

interface ReportMenuProps {
  report: Report;
  onOpen: () => void;
  onDelete: () => void;
}

/** The header's More button, with its menu and the confirmation of a deletion. */
export function ReportMenu({ report, onOpen, onDelete }: ReportMenuProps): ReactElement {
  const { t } = useTranslation(["archive", "common"]);
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const { jobId, signerName } = report;
  const name = `${t(`common:reportType.${report.type}`)} ${report.reportNumber} (${report.jobTitle})`;

  const items: MenuItem[] = [{ label: t("actions.open"), icon: "document-text", onPress: onOpen }];
  if (jobId) {
    items.push({
      label: t("actions.openJob"),
      icon: "briefcase",
      onPress: () => router.dismissTo({ pathname: "/job/[jobId]", params: { jobId } }),
    });
  }
  items.push({ label: t("actions.delete"), icon: "trash", isDestructive: true, onPress: () => setOpenSheet("delete") });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t("common:actions.more")} onPress={() => setOpenSheet("menu")} />
      <MenuSheet
        isOpen={openSheet === "menu"}
        title={report.jobTitle}
        items={items}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === "delete"}
        title={t("delete.title")}
        message={signerName ? t("delete.signedMessage", { name, signerName }) : t("delete.message", { name })}
        confirmLabel={t("common:actions.delete")}
        onConfirm={onDelete}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
