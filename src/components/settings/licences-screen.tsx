import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { unwrapParagraphs, type LicenceCatalogue, type LicenceEntry } from "@/domain/licences";
import catalogue from "../../../assets/licences.json";
import { GroupedCell } from "../ui/card";
import { Row } from "../ui/row";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

const { entries, texts }: LicenceCatalogue = catalogue;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const insets = useSafeAreaInsets();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t("licences.title")} />
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.name}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
        ListHeaderComponent={
          <Text variant="secondary" tone="muted" className="px-1 pb-3 pt-1">
            {t("licences.intro")}
          </Text>
        }
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <Row title={item.name} subtitle={item.licence} onPress={() => setOpenEntry(item)} />
          </GroupedCell>
        )}
      />
      <Sheet
        isOpen={openEntry !== null}
        title={openEntry?.name ?? ""}
        subtitle={openEntry?.licence}
        onClose={() => setOpenEntry(null)}
      >
        <Text variant="caption" selectable className="pb-2">
          {openEntry && unwrapParagraphs(texts[openEntry.textIndex] ?? "")}
        </Text>
      </Sheet>
    </Screen>
  );
}
