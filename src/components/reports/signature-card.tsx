import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import { getAcceptanceWording, type PendingReport } from "@/domain/report/report-content";
import { useFormatter } from "@/hooks/use-language";
import { useStoredImageUri } from "@/hooks/use-stored-image-uri";
import { Card } from "../ui/card";
import { Chip } from "../ui/chip";
import { Image } from "../ui/image";
import { Text } from "../ui/text";

/** The stored signature of a pending report, on white in both themes. */
export function SignatureCard({ report }: { report: PendingReport }): ReactElement {
  const { t } = useTranslation("reports");
  const { formatDateTime } = useFormatter();
  const { acceptance, signature } = report.content;
  const signatureUri = useStoredImageUri(signature?.pngPath ?? null);
  const wording = getAcceptanceWording(acceptance, signature?.remarks ?? "");

  return (
    <ScopedTheme theme="light">
      <Card className="items-center gap-3 p-4">
        <Chip tone={wording.tone} icon="checkmark-circle" label={wording.status} />
        <Image alt="" source={signatureUri} contentFit="contain" cachePolicy="memory" className="h-24 w-4/5" />
        <View className="gap-0.5 self-stretch border-t border-border pt-3">
          <Text role="heading" variant="heading" className="text-center">
            {t("pending.signedBy", { signerName: report.signerName })}
          </Text>
          <Text variant="secondary" tone="muted" className="text-center">
            {formatDateTime(report.signedAt)}
          </Text>
        </View>
      </Card>
    </ScopedTheme>
  );
}
