import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EncodingSample } from "@/domain/spreadsheet/text-decoding";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { RowGroup } from "../../ui/card";
import { ErrorBanner } from "../../ui/error-banner";
import { Row } from "../../ui/row";
import { ScreenScrollView } from "../../ui/screen";
import { StepHero } from "../../ui/step-hero";
import { Text } from "../../ui/text";

interface EncodingStepProps {
  flow: CustomerImport;
  bytes: Uint8Array;
  samples: EncodingSample[];
}

export function EncodingStep({ flow, bytes, samples }: EncodingStepProps): ReactElement {
  const { t } = useTranslation("customers");
  return (
    <ScreenScrollView>
      <StepHero icon="language" tone="info" title={t("import.encoding.title")} message={t("import.encoding.message")} />
      <ErrorBanner error={flow.error} />
      <RowGroup>
        {samples.map(({ encoding, text }) => (
          <Row
            key={encoding}
            title={text}
            subtitle={t(`import.encoding.${encoding}`)}
            disabled={flow.isBusy}
            onPress={() => flow.selectEncoding(bytes, encoding)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="muted" className="px-4 text-center">
        {t("import.encoding.neither")}
      </Text>
    </ScreenScrollView>
  );
}
