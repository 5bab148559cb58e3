import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EncodingSample } from "@/domain/spreadsheet/text-decoding";
import type { CustomerImport } from "@/hooks/use-customer-import";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { ScreenScrollView } from "../../ui/screen";
import { Text } from "../../ui/text";
import { ImportErrorBanner } from "./import-error-banner";
import { StepIntro } from "./step-intro";

interface EncodingStepProps {
  flow: CustomerImport;
  bytes: Uint8Array;
  samples: EncodingSample[];
}

export function EncodingStep({ flow, bytes, samples }: EncodingStepProps): ReactElement {
  const { t } = useTranslation("customers");
  return (
    <ScreenScrollView>
      <StepIntro
        icon="language"
        tone="info"
        title={t("import.encoding.title")}
        message={t("import.encoding.message")}
      />
      <ImportErrorBanner error={flow.error} />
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
