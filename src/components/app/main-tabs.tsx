import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TabBar } from "../ui/tab-bar";

const TABS = [
  { routeName: "index", labelKey: "tabs.jobs", icon: "briefcase-outline", selectedIcon: "briefcase" },
  { routeName: "customers", labelKey: "tabs.customers", icon: "people-outline", selectedIcon: "people" },
  { routeName: "archive", labelKey: "tabs.archive", icon: "archive-outline", selectedIcon: "archive" },
  { routeName: "settings", labelKey: "tabs.settings", icon: "settings-outline", selectedIcon: "settings" },
] as const;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigateToTab }) => (
        <TabBar
          items={TABS.map(({ routeName, labelKey, icon, selectedIcon }) => ({
            icon,
            selectedIcon,
            label: t(labelKey),
            isSelected: state.routes[state.index]?.name === routeName,
            onPress: () => navigateToTab(state.routes.find((route) => route.name === routeName)?.key ?? routeName),
          }))}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
