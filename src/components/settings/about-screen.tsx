import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "../ui/app-icon";
import { Card, RowGroup } from "../ui/card";
import { IconTile } from "../ui/icon";
import { Row } from "../ui/row";
import { Screen, ScreenScrollView } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";

const TOPICS = [
  { name: "storage", icon: "phone-portrait", tone: "success" },
  { name: "privacy", icon: "eye-off", tone: "success" },
  { name: "signature", icon: "create", tone: "info" },
  { name: "exports", icon: "lock-open", tone: "warning" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <ScreenHeader title={t("about.title")} />
      <ScreenScrollView>
        <View className="items-center pb-2 pt-2">
          <AppIcon size={72} />
          <Text variant="title" className="mt-3">
            Jobseal
          </Text>
          <Text variant="secondary" tone="muted" selectable>
            {t("about.version", { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <RowGroup>
          {TOPICS.map(({ name, icon, tone }) => (
            <View key={name} className="flex-row gap-3 p-3.5">
              <IconTile name={icon} tone={tone} />
              <View className="flex-1 gap-0.5">
                <Text role="heading" weight="semibold">
                  {t(`about.${name}.title`)}
                </Text>
                <Text variant="secondary" tone="muted">
                  {t(`about.${name}.message`)}
                </Text>
              </View>
            </View>
          ))}
        </RowGroup>
        <Card>
          <Row icon="code-slash" title={t("licences.title")} onPress={() => router.navigate("/licences")} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
