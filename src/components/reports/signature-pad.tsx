import { Canvas, Group, Path } from "@shopify/react-native-skia";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { clamp, useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ScopedTheme } from "uniwind";
import {
  buildSignaturePath,
  extendStroke,
  SIGNATURE_INK_COLOR,
  SIGNATURE_STROKE_WIDTH,
  type SignaturePoint,
  type SignatureStroke,
} from "@/domain/signature";
import { TextButton } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const PAD_HEIGHT = 200;

interface SignaturePadProps {
  /** The initial ink. After mounting, the pad owns the ink, and only an empty array has an effect: it clears the pad. */
  strokes: SignatureStroke[];
  /** Called when a stroke ends and when the user clears the pad. */
  onChange: (strokes: SignatureStroke[]) => void;
  hint: string;
  clearLabel: string;
  accessibilityLabel: string;
}

/** Dark ink on white in both themes. It draws on the UI thread, so a move renders no component. */
export function SignaturePad({
  strokes,
  onChange,
  hint,
  clearLabel,
  accessibilityLabel,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation("reports");
  const padWidth = useSharedValue(Infinity);
  const finishedStrokes = useSharedValue(strokes);
  const activeStroke = useSharedValue<SignatureStroke>([]);
  const finishedPath = useDerivedValue(() => buildSignaturePath(finishedStrokes.get()));
  const activePath = useDerivedValue(() => buildSignaturePath([activeStroke.get()]));
  const isEmpty = strokes.length === 0;

  useEffect(() => {
    if (isEmpty) {
      finishedStrokes.set([]);
    }
  }, [isEmpty, finishedStrokes]);

  const addPoint = ({ x, y }: SignaturePoint): void => {
    "worklet";
    const point = { x: clamp(x, 0, padWidth.get()), y: clamp(y, 0, PAD_HEIGHT) };
    activeStroke.set(extendStroke(activeStroke.get(), point));
  };

  // With no minimum distance the gesture activates before an enclosing scroll view does, which then stays still.
  const drawGesture = usePanGesture({
    testID: "signature-pad",
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: () => {
      "worklet";
      if (activeStroke.get().length > 0) {
        const allStrokes = [...finishedStrokes.get(), activeStroke.get()];
        finishedStrokes.set(allStrokes);
        activeStroke.set([]);
        scheduleOnRN(onChange, allStrokes);
      }
    },
  });

  return (
    <ScopedTheme theme="light">
      <Card className="border border-border">
        <View className="absolute inset-x-4 bottom-0 min-h-11 justify-center border-t border-border py-1">
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {hint}
          </Text>
        </View>
        <GestureDetector gesture={drawGesture}>
          <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            accessibilityHint={t("signature.padScreenReaderHint")}
            collapsable={false}
            onLayout={(event) => padWidth.set(event.nativeEvent.layout.width)}
            style={{ height: PAD_HEIGHT }}
          >
            <Canvas style={{ flex: 1, pointerEvents: "none" }}>
              <Group
                style="stroke"
                color={SIGNATURE_INK_COLOR}
                strokeWidth={SIGNATURE_STROKE_WIDTH}
                strokeCap="round"
                strokeJoin="round"
              >
                <Path path={finishedPath} />
                <Path path={activePath} />
              </Group>
            </Canvas>
          </View>
        </GestureDetector>
        {!isEmpty && (
          <TextButton label={clearLabel} onPress={() => onChange([])} className="absolute right-0 top-0 my-0 px-4" />
        )}
      </Card>
    </ScopedTheme>
  );
}
