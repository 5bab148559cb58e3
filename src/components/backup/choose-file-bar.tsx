import type { ReactElement } from "react";
import type { PickedContainer } from "@/hooks/use-picked-container";
import { Button } from "../ui/button";
import { ErrorBanner } from "../ui/error-banner";
import { BottomBar } from "../ui/screen";

export function ChooseFileBar({ picked, label }: { picked: PickedContainer; label: string }): ReactElement {
  return (
    <BottomBar>
      <ErrorBanner error={picked.error} />
      <Button icon="folder-open" label={label} isLoading={picked.isPicking} onPress={picked.pick} />
    </BottomBar>
  );
}
