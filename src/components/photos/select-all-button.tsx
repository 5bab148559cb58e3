import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextButton } from "../ui/button";

interface SelectAllButtonProps {
  areAllSelected: boolean;
  onChange: (areAllSelected: boolean) => void;
}

export function SelectAllButton({ areAllSelected, onChange }: SelectAllButtonProps): ReactElement {
  const { t } = useTranslation("photos");
  return (
    <TextButton
      label={t(areAllSelected ? "actions.deselectAll" : "actions.selectAll")}
      onPress={() => onChange(!areAllSelected)}
    />
  );
}
