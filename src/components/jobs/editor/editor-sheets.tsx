import { useIsFocused } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ENTRY_SECTIONS } from "@/domain/job-form/job-form";
import { autosaveDraft } from "@/hooks/use-drafts";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { CustomerPickerSheet } from "../../customers/customer-picker-sheet";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { ChecklistSources } from "./checklist-sources";
import { DatesFields } from "./dates-fields";
import { EntrySheet } from "./entry-sheet";
import { SiteFields } from "./site-fields";
import { hideActionToast } from "./use-undo-toast";

/** Shows the sheet that the form store names, so that a resumed draft reopens it. */
export function EditorSheets({ capture }: { capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const session = useJobFormSession();
  const isFocused = useIsFocused();
  const openType = useJobForm(({ sheet }) => (isFocused ? sheet?.type : undefined));
  const customerId = useJobForm(({ form }) => form.details.customerId);

  // The keyboard of a list input, and the Undo toast of a list row, would cover the sheet.
  useEffect(() => {
    if (openType) {
      Keyboard.dismiss();
      hideActionToast();
    }
  }, [openType]);

  function closeSheet(): void {
    session.setSheet(null);
    autosaveDraft(session);
  }

  const doneButton = <Button label={t("common:actions.done")} onPress={closeSheet} />;
  return (
    <>
      <CustomerPickerSheet
        isOpen={openType === "customer"}
        selectedId={customerId}
        onSelect={(customer) => session.updateDetails({ customerId: customer?.id ?? null })}
        onClose={closeSheet}
      />
      <Sheet isOpen={openType === "site"} title={t("site.title")} footer={doneButton} onClose={closeSheet}>
        <SiteFields />
      </Sheet>
      <Sheet isOpen={openType === "dates"} title={t("dates.title")} footer={doneButton} onClose={closeSheet}>
        <DatesFields />
      </Sheet>
      <Sheet
        isOpen={openType === "copyChecklist"}
        layout="fill"
        title={t("copyChecklist.title")}
        subtitle={t("copyChecklist.subtitle")}
        onClose={closeSheet}
      >
        <ChecklistSources onCopied={closeSheet} />
      </Sheet>
      {ENTRY_SECTIONS.map((section) => (
        <EntrySheet
          key={section}
          section={section}
          isOpen={openType === section}
          capture={capture}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
