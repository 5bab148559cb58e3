import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Company } from "@/domain/settings";
import { useServiceContext } from "@/hooks/use-services";
import { getStoredFileUri } from "@/services/storage/stored-files";
import { cn } from "../ui/class-names";
import { Icon } from "../ui/icon";
import { PressableScale } from "../ui/pressable-scale";
import { Text } from "../ui/text";
import { CompanyImage } from "./company-image";

/** A logo above this aspect ratio is a wordmark, which is illegible in a square tile. */
const WIDE_LOGO_ASPECT_RATIO = 1.6;

export function CompanyCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation("settings");
  const context = useServiceContext();
  const isLogoWide = (company.logoWidth ?? 1) / (company.logoHeight ?? 1) > WIDE_LOGO_ASPECT_RATIO;
  return (
    <PressableScale
      onPress={() => router.navigate("/company")}
      className="flex-row items-center gap-3 rounded-card border-continuous bg-card px-3.5 py-3"
    >
      {company.logoPath ? (
        <CompanyImage
          fileUri={getStoredFileUri(context, company.logoPath)}
          alt=""
          className={cn("h-[52px] rounded-xl", isLogoWide ? "w-20 p-1" : "w-[52px] p-0.5")}
        />
      ) : (
        <View className="size-[52px] items-center justify-center rounded-xl border-continuous bg-primary-tint">
          <Icon name="business" size={26} tone="primary" />
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {company.name || t("company.cardEmpty")}
        </Text>
        <Text variant="caption" tone="muted">
          {t(company.name ? "company.cardSubtitle" : "company.hint")}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </PressableScale>
  );
}
