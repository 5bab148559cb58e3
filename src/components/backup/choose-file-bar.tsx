import type { ReactElement } from "react";
import { useErrorMessage } from "@/hooks/use-language";
import type { PickedContainer } from "@/hooks/use-picked-container";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { BottomBar } from "../ui/screen";

export function ChooseFileBar({ picked, label }: { picked: PickedContainer; label: string }): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <BottomBar>
      {picked.error && <Banner tone="danger" icon="alert-circle" title={getErrorMessage(picked.error)} />}
      <Button icon="folder-open" label={label} isLoading={picked.isPicking} onPress={picked.pick} />
    </BottomBar>
  );
}
