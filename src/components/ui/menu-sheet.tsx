import type { ReactElement } from "react";
import { RowGroup } from "./card";
import type { IconName } from "./icon";
import { Row } from "./row";
import { Sheet } from "./sheet";
import { useDeferredAction } from "./use-deferred-action";

export interface MenuItem {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ isOpen, title, items, onClose }: MenuSheetProps): ReactElement {
  const { closeAndRun, onClosed } = useDeferredAction(onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={onClosed} title={title}>
      <RowGroup>
        {items.map((item) => (
          <Row
            key={item.label}
            title={item.label}
            subtitle={item.subtitle}
            titleTone={item.isDestructive ? "danger" : "foreground"}
            icon={item.icon}
            iconTone={item.isDestructive ? "danger" : "primary"}
            hasChevron={false}
            disabled={item.disabled}
            onPress={() => closeAndRun(item.onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
