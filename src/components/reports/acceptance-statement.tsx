import type { ReactElement } from "react";
import { View } from "react-native";
import { getAcceptanceWording, type AcceptanceContent } from "@/domain/report/report-content";
import { Text } from "../ui/text";

interface AcceptanceStatementProps {
  acceptance: AcceptanceContent;
  /** The signer's own remarks, which change the statement. */
  remarks: string;
}

/** What the signer declares, in the words that are printed above the signature. */
export function AcceptanceStatement({ acceptance, remarks }: AcceptanceStatementProps): ReactElement {
  const { reservations, notedDefects, notedDefectsHeading } = acceptance;
  return (
    <View className="gap-2 p-3.5">
      <Text variant="secondary" className="leading-[21px]">
        {getAcceptanceWording(acceptance, remarks).statement}
      </Text>
      {reservations.map((reservation, index) => (
        <View key={index} className="flex-row gap-1">
          <Text variant="secondary" weight="semibold" className={reservations.length > 9 ? "min-w-6" : undefined}>
            {index + 1}.
          </Text>
          <Text variant="secondary" weight="semibold" className="flex-1">
            {reservation}
          </Text>
        </View>
      ))}
      {notedDefects.length > 0 && (
        <Text role="heading" variant="caption" weight="semibold" tone="muted" className="mt-1.5">
          {notedDefectsHeading}
        </Text>
      )}
      {notedDefects.map((notedDefect, index) => (
        <Text key={index} variant="secondary">
          {notedDefect}
        </Text>
      ))}
    </View>
  );
}
