import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton, TextButton } from "../ui/button";
import type { IconName } from "../ui/icon";
import { Row } from "../ui/row";
import { CompanyImage } from "./company-image";

interface CompanyImageFieldProps {
  fileUri: string | null;
  icon: IconName;
  labels: { image: string; add: string; change: string; remove: string };
  onChoose: () => void;
  onRemove: () => void;
}

/** The logo or signature in the company form: a row that adds it, or the image with its actions. */
export function CompanyImageField({ fileUri, icon, labels, onChoose, onRemove }: CompanyImageFieldProps): ReactElement {
  if (!fileUri) {
    return (
      <Row
        icon={icon}
        iconTone="primary"
        title={labels.add}
        titleTone="primary"
        hasChevron={false}
        onPress={onChoose}
      />
    );
  }
  return (
    <View className="px-3.5 pb-1 pt-3.5">
      <CompanyImage fileUri={fileUri} alt={labels.image} className="h-24 rounded-xl p-3" />
      <View className="flex-row items-center justify-between gap-3 pt-1">
        <TextButton label={labels.change} onPress={onChoose} className="my-0" />
        <IconButton
          icon="trash-outline"
          variant="plain"
          tone="danger"
          label={labels.remove}
          onPress={onRemove}
          className="-mr-2.5"
        />
      </View>
    </View>
  );
}
