import { createContext, use, useRef, type ComponentRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { TaskSection } from "@/domain/job-form/job-form";
import { getDropIndex, getRowShift, type RowDrag } from "@/domain/job-form/row-drag";
import { useDragAutoScroll, type DragAutoScroll } from "@/hooks/use-drag-auto-scroll";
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
  autoScroll: DragAutoScroll;
  /** How far the list has scrolled since the drag began. */
  scrolledDistance: SharedValue<number>;
  onScrolled: (distance: number) => void;
}

const TaskDragContext = createContext<TaskDragState | null>(null);

function useTaskDragState(): TaskDragState {
  const state = use(TaskDragContext);
  if (!state) {
    throw new Error("useTaskDragState was called outside TaskDragProvider");
  }
  return state;
}

interface TaskDragProviderProps extends Pick<TaskDragState, "listRef" | "onScrolled"> {
  children: ReactElement;
}

/** Holds the drag of a work item or checklist item. The rows are separate cells of the virtualised list in `children`. */
export function TaskDragProvider({ listRef, onScrolled, children }: TaskDragProviderProps): ReactElement {
  const viewportRef = useRef<ComponentRef<typeof View>>(null);
  const autoScroll = useDragAutoScroll(viewportRef);
  const drag = useSharedValue<TaskDrag | null>(null);
  const scrolledDistance = useSharedValue(0);
  return (
    <TaskDragContext value={{ listRef, drag, autoScroll, scrolledDistance, onScrolled }}>
      <View ref={viewportRef} collapsable={false} className="flex-1">
        {children}
      </View>
    </TaskDragContext>
  );
}

/** The cell at `index` follows the finger when dragged, and moves aside for a dragged neighbour. */
export function useTaskDragStyle(index: number): AnimatedStyle<ViewStyle> {
  const { drag, autoScroll, scrolledDistance } = useTaskDragState();
  const { pointer } = autoScroll;
  const shift = useDerivedValue(() => {
    const activeDrag = drag.get();
    if (!activeDrag) {
      return 0;
    }
    const offset = pointer.get().translationY + scrolledDistance.get();
    const rowIndex = index - activeDrag.firstCellIndex;
    return rowIndex === activeDrag.fromIndex
      ? offset
      : getRowShift(activeDrag, getDropIndex(activeDrag, offset), rowIndex);
  });
  return useAnimatedStyle(() => {
    const activeDrag = drag.get();
    if (!activeDrag) {
      return { zIndex: 0, transform: [{ translateY: 0 }, { scale: 1 }] };
    }
    if (index === activeDrag.firstCellIndex + activeDrag.fromIndex) {
      return { zIndex: 1, transform: [{ translateY: shift.get() }, { scale: 1.03 }] };
    }
    return { zIndex: 0, transform: [{ translateY: withTiming(shift.get(), SHIFT_TIMING) }, { scale: 1 }] };
  });
}

interface TaskDragHandleProps {
  section: TaskSection;
  rowIndex: number;
  label: string;
}

export function TaskDragHandle({ section, rowIndex, label }: TaskDragHandleProps): ReactElement {
  const { t } = useTranslation();
  const session = useJobFormSession();
  const { listRef, drag, autoScroll, scrolledDistance, onScrolled } = useTaskDragState();
  const { pointer } = autoScroll;

  function measureDrag(): TaskDrag {
    const list = listRef.current;
    const firstCellIndex = list?.props.data?.findIndex((item) => item.type === "task" && item.section === section) ?? 0;
    const rowHeights = session.store
      .getState()
      .form[section].map((_, index) => list?.getLayout(firstCellIndex + index)?.height ?? 0);
    return { firstCellIndex, rowHeights, fromIndex: rowIndex };
  }

  function setScrolledDistance(distance: number): void {
    scrolledDistance.set(distance);
    onScrolled(distance);
  }

  function startDrag(): void {
    const list = listRef.current;
    const taskDrag = measureDrag();
    const heading = list?.getLayout(taskDrag.firstCellIndex - 1);
    const addRow = list?.getLayout(taskDrag.firstCellIndex + taskDrag.rowHeights.length);
    playTapHaptic();
    drag.set(taskDrag);
    if (list && heading && addRow) {
      const initialOffset = list.getAbsoluteLastScrollOffset();
      autoScroll.start(initialOffset, { top: heading.y, bottom: addRow.y + addRow.height }, (offset) => {
        list.scrollToOffset({ offset, animated: false });
        setScrolledDistance(offset - initialOffset);
      });
    }
  }

  /** `translationY` is null when the drag was cancelled. */
  function finishDrag(translationY: number | null): void {
    autoScroll.stop();
    const dropIndex =
      translationY === null ? rowIndex : getDropIndex(measureDrag(), translationY + scrolledDistance.get());
    if (dropIndex !== rowIndex) {
      session.moveTask(section, rowIndex, dropIndex);
    }
    drag.set(null);
    setScrolledDistance(0);
  }

  // The event's own translation omits the movement before activation, which in a fast drag exceeds a row.
  const touchOriginY = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ absoluteY }) => {
      "worklet";
      touchOriginY.set(absoluteY);
    },
    onActivate: ({ absoluteY }) => {
      "worklet";
      pointer.set({ absoluteY, translationY: absoluteY - touchOriginY.get() });
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ absoluteY }) => {
      "worklet";
      pointer.set({ absoluteY, translationY: absoluteY - touchOriginY.get() });
    },
    onDeactivate: ({ canceled, absoluteY }) => {
      "worklet";
      scheduleOnRN(finishDrag, canceled ? null : absoluteY - touchOriginY.get());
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
