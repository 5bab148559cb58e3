import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { TextInput } from "./text-field";

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-[14px] border-continuous bg-fill pl-3">
      <Icon name="search" size={19} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        hitSlop={2}
        className="min-h-11 flex-1"
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          variant="plain"
          tone="muted"
          label={t("actions.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
