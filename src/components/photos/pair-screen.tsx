import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PhotoPair } from "@/domain/photo";
import { navigateBack } from "@/hooks/navigation";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { usePhotoPair } from "@/hooks/use-photos";
import { useServiceContext } from "@/hooks/use-services";
import { useUnpairPhotos } from "@/hooks/use-unpair-photos";
import { swapPair } from "@/services/photos/pair-photos";
import { RowGroup } from "../ui/card";
import { QueryScreen } from "../ui/query-screen";
import { Row } from "../ui/row";
import { Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { SegmentedControl } from "../ui/segmented-control";
import { PairComparison, type PairLayout } from "./pair-comparison";
import { openPhotoViewer } from "./photo-routes";

const LAYOUTS: PairLayout[] = ["sideBySide", "stacked"];

function PairView({ pair }: { pair: PhotoPair }): ReactElement {
  const { t } = useTranslation("photos");
  const context = useServiceContext();
  const [layout, setLayout] = useState<PairLayout>("sideBySide");
  const swapping = useAppMutation({ mutationFn: () => swapPair(context, pair.pairId) });
  const unpairing = useUnpairPhotos();

  function unpairAndLeave(): void {
    // Leaves first: a screen without focus keeps its data, so it does not show "not found" while it slides away.
    navigateBack();
    unpairing.mutate(pair);
  }

  return (
    <Screen>
      <ScreenHeader title={t("pair.title")} />
      <ScreenScrollView>
        <SegmentedControl
          label={t("pair.layout")}
          options={LAYOUTS.map((value) => ({ value, label: t(`pair.${value}`) }))}
          value={layout}
          onChange={setLayout}
        />
        <PairComparison pair={pair} layout={layout} onPressPhoto={openPhotoViewer} />
        <RowGroup>
          <Row
            icon="swap-horizontal"
            iconTone="primary"
            title={t("actions.swap")}
            hasChevron={false}
            onPress={() => swapping.mutate()}
          />
          <Row
            icon="unlink"
            iconTone="primary"
            title={t("actions.unpair")}
            hasChevron={false}
            onPress={unpairAndLeave}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

export function PairScreen({ pairId }: { pairId: string }): ReactElement {
  return <QueryScreen query={usePhotoPair(pairId)}>{(pair) => <PairView pair={pair} />}</QueryScreen>;
}
