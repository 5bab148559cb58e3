import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useCancellableTask } from "@/hooks/use-cancellable-task";
import { useIsLocked } from "@/hooks/use-entitlement";
import { useAppLanguage } from "@/hooks/use-language";
import { useServiceContext } from "@/hooks/use-services";
import { exportSpreadsheet, type ExportKind } from "@/services/customers/export-spreadsheet";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { useDeferredAction } from "../ui/use-deferred-action";

interface ExportSheetProps {
  isOpen: boolean;
  kind: ExportKind;
  onClose: () => void;
}

export function ExportSheet({ isOpen, kind, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation("customers");
  const context = useServiceContext();
  const language = useAppLanguage();
  const isLocked = useIsLocked();
  const task = useCancellableTask();
  const { closeAndRun, onClosed } = useDeferredAction(onClose);

  const share = useAppMutation({ mutationFn: (uri: string) => context.device.sharing.shareFile(uri, "xlsx") });
  const createFile = useAppMutation({
    mutationFn: () => exportSpreadsheet(context, kind, language, task.start().signal),
    onSuccess: (uri) => closeAndRun(() => share.mutate(uri)),
  });

  function cancelExport(): void {
    task.cancel();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`export.${kind}.title`)}
      onClose={cancelExport}
      onClosed={onClosed}
      footer={
        <Button
          label={t("export.action")}
          icon={isLocked ? "lock-closed" : "share-outline"}
          isLoading={createFile.isPending}
          onPress={() => (isLocked ? closeAndRun(() => router.navigate("/purchase")) : createFile.mutate())}
        />
      }
    >
      <Card className="py-1">
        <Row icon="grid" iconTone="success" title={t("export.format")} subtitle={t(`export.${kind}.contents`)} />
      </Card>
      <Banner tone="warning" icon="warning" title={t("export.warningTitle")} message={t("export.warningMessage")} />
    </Sheet>
  );
}
