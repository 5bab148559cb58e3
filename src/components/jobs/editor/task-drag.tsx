import { createContext, use, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { TaskSection } from "@/domain/job-form/job-form";
import { getDropIndex, getRowShift, type RowDrag } from "@/domain/job-form/row-drag";
import { useJobFormSession } from "@/hooks/use-job-form";
import { playTapHaptic } from "../../ui/haptics";
import { Icon } from "../../ui/icon";
import type { EditorListRef } from "./use-editor-scroll";

const SHIFT_TIMING = { duration: 140 };
/** Below the distance at which the list starts to scroll, so that the handle wins. */
const ACTIVATION_DISTANCE = 4;

interface TaskDrag extends RowDrag {
  /** The list index of the section's first row. */
  firstCellIndex: number;
}

interface TaskDragState {
  listRef: EditorListRef;
  drag: SharedValue<TaskDrag | null>;
  offset: SharedValue<number>;
}

const TaskDragContext = createContext<TaskDragState | null>(null);

function useTaskDragState(): TaskDragState {
  const state = use(TaskDragContext);
  if (!state) {
    throw new Error("useTaskDragState was called outside TaskDragProvider");
  }
  return state;
}

/** Reorders rows that are separate cells of a virtualised list, which react-native-sortables cannot do. */
export function TaskDragProvider({
  listRef,
  children,
}: {
  listRef: EditorListRef;
  children: ReactElement;
}): ReactElement {
  const drag = useSharedValue<TaskDrag | null>(null);
  const offset = useSharedValue(0);
  return <TaskDragContext value={{ listRef, drag, offset }}>{children}</TaskDragContext>;
}

/** The list's cell container. It follows the finger when dragged, and moves aside for a dragged neighbour. */
export function DraggableCell({
  index,
  style,
  ...props
}: ComponentProps<typeof Animated.View> & { index: number }): ReactElement {
  const { drag, offset } = useTaskDragState();
  const shift = useDerivedValue(() => {
    const activeDrag = drag.get();
    return activeDrag
      ? getRowShift(activeDrag, getDropIndex(activeDrag, offset.get()), index - activeDrag.firstCellIndex)
      : 0;
  });
  const dragStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    if (!activeDrag) {
      return { zIndex: 0, transform: [{ translateY: 0 }, { scale: 1 }] };
    }
    if (index === activeDrag.firstCellIndex + activeDrag.fromIndex) {
      return { zIndex: 1, transform: [{ translateY: offset.get() }, { scale: 1.03 }] };
    }
    return { zIndex: 0, transform: [{ translateY: withTiming(shift.get(), SHIFT_TIMING) }, { scale: 1 }] };
  });
  return <Animated.View style={[style, dragStyle]} {...props} />;
}

interface TaskDragHandleProps {
  section: TaskSection;
  rowIndex: number;
  label: string;
}

export function TaskDragHandle({ section, rowIndex, label }: TaskDragHandleProps): ReactElement {
  const { t } = useTranslation();
  const session = useJobFormSession();
  const { listRef, drag, offset } = useTaskDragState();

  function measureDrag(): TaskDrag {
    const list = listRef.current;
    const firstCellIndex = list?.props.data?.findIndex((item) => item.type === "task" && item.section === section) ?? 0;
    const rowHeights = session.store
      .getState()
      .form[section].map((_, index) => list?.getLayout(firstCellIndex + index)?.height ?? 0);
    return { firstCellIndex, rowHeights, fromIndex: rowIndex };
  }

  function startDrag(): void {
    playTapHaptic();
    drag.set(measureDrag());
  }

  function finishDrag(dropOffset: number): void {
    const dropIndex = getDropIndex(measureDrag(), dropOffset);
    if (dropIndex !== rowIndex) {
      session.moveTask(section, rowIndex, dropIndex);
    }
    drag.set(null);
  }

  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      "worklet";
      offset.set(0);
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      "worklet";
      offset.set(event.translationY);
    },
    onDeactivate: (event) => {
      "worklet";
      scheduleOnRN(finishDrag, event.canceled ? 0 : event.translationY);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        aria-label={label}
        accessibilityActions={[
          { name: "moveUp", label: t("actions.moveUp") },
          { name: "moveDown", label: t("actions.moveDown") },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          session.moveTask(section, rowIndex, rowIndex + (nativeEvent.actionName === "moveUp" ? -1 : 1))
        }
        className="h-[52px] w-12 items-center justify-center"
      >
        <Icon name="reorder-two" tone="muted" />
      </View>
    </GestureDetector>
  );
}
