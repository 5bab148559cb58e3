import type { ReactElement } from "react";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import type { Report } from "@/domain/report";
import { useStoredImageUri } from "@/hooks/use-stored-image-uri";
import { i18n } from "@/i18n/i18n";
import { cn } from "../ui/class-names";
import { Image } from "../ui/image";
import { Text } from "../ui/text";

/** The cover is drawn on a grid of this many units across and down. */
const GRID_WIDTH = 100;
const GRID_HEIGHT = 138;
/** A narrower cover draws rules in place of its text, which would be illegible. */
const MIN_WIDTH_FOR_TEXT = 120;
const BODY_RULE_WIDTHS = [80, 68, 74, 52, 78, 62, 70, 44];
const RULE_COUNT_BELOW_PHOTO = 2;

interface RuleProps {
  unit: number;
  width: number;
  height?: number;
  className?: string;
}

function Rule({ unit, width, height = 2, className = "bg-fill" }: RuleProps): ReactElement {
  return <View className={cn("rounded-full", className)} style={{ width: width * unit, height: height * unit }} />;
}

function CoverTitle({ report, unit }: { report: Report; unit: number }): ReactElement {
  const t = i18n.getFixedT(report.docLang, "common");
  return (
    <View>
      <Text
        weight="semibold"
        tone="primary"
        numberOfLines={1}
        allowFontScaling={false}
        className="uppercase tracking-normal"
        style={{ fontSize: 3.8 * unit, lineHeight: 6 * unit }}
      >
        {t(`reportType.${report.type}`)}
      </Text>
      <Text
        variant="heading"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: 8 * unit, lineHeight: 11 * unit }}
      >
        {report.jobTitle}
      </Text>
    </View>
  );
}

/** A decorative sketch of the report's first page, with its first photo. It is not a rendering of the PDF. */
export function ReportCover({ report, width }: { report: Report; width: number }): ReactElement {
  const coverUri = useStoredImageUri(report.coverPath);
  const unit = width / GRID_WIDTH;
  const ruleWidths = report.coverPath ? BODY_RULE_WIDTHS.slice(0, RULE_COUNT_BELOW_PHOTO) : BODY_RULE_WIDTHS;

  return (
    <ScopedTheme theme="light">
      <View
        aria-hidden
        className="justify-between rounded border border-border bg-card"
        style={{ width, height: GRID_HEIGHT * unit, padding: 9 * unit, boxShadow: "0 1px 4px rgba(0, 0, 0, 0.12)" }}
      >
        <View className="flex-row items-center" style={{ gap: 3 * unit }}>
          <View className="bg-foreground" style={{ width: 8 * unit, height: 8 * unit, borderRadius: 2 * unit }} />
          <Rule unit={unit} width={28} className="bg-border" />
        </View>
        {width >= MIN_WIDTH_FOR_TEXT ? (
          <CoverTitle report={report} unit={unit} />
        ) : (
          <View style={{ gap: 4 * unit }}>
            <Rule unit={unit} width={30} height={3} className="bg-primary" />
            <Rule unit={unit} width={56} height={5} className="bg-foreground" />
          </View>
        )}
        {!!report.coverPath && (
          <View className="overflow-hidden bg-fill" style={{ height: 58 * unit, borderRadius: 2 * unit }}>
            <Image
              alt=""
              source={coverUri}
              recyclingKey={report.id}
              contentFit="cover"
              cachePolicy="memory"
              className="flex-1"
            />
          </View>
        )}
        {ruleWidths.map((ruleWidth) => (
          <Rule key={ruleWidth} unit={unit} width={ruleWidth} />
        ))}
      </View>
    </ScopedTheme>
  );
}
