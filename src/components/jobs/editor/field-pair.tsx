import type { ReactElement } from "react";
import { View } from "react-native";

/** Two fields side by side in one row of a `RowGroup`. */
export function FieldPair({ children: [first, second] }: { children: [ReactElement, ReactElement] }): ReactElement {
  return (
    <View className="flex-row">
      <View className="flex-1">{first}</View>
      <View className="my-2.5 w-px bg-border" />
      <View className="flex-1">{second}</View>
    </View>
  );
}
