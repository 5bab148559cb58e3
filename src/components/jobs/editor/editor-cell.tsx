import { createContext, use, useState, type ComponentProps, type ReactElement } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";
import type { EditorItem } from "./editor-items";
import { useTaskDragStyle } from "./task-drag";

const SLIDE_DURATION_MS = 180;

/** FlashList passes a cell only its index. */
export const EditorItemsContext = createContext<EditorItem[]>([]);

/** True when the cell last moved because an item was added or removed, and not by recycling or a drop. */
function useIsDisplaced(index: number): boolean {
  const items = use(EditorItemsContext);
  const itemKey = items[index]?.key;
  const itemCount = items.length;
  const [previous, setPrevious] = useState({ itemKey, index, itemCount, isDisplaced: false });
  if (itemKey === previous.itemKey && index === previous.index && itemCount === previous.itemCount) {
    return previous.isDisplaced;
  }
  const isDisplaced = itemKey === previous.itemKey && itemCount !== previous.itemCount;
  setPrevious({ itemKey, index, itemCount, isDisplaced });
  return isDisplaced;
}

/** The list's cell container. It slides when a row above it is added or removed, and takes part in a task drag. */
export function EditorCell({
  index,
  style,
  ...props
}: ComponentProps<typeof Animated.View> & { index: number }): ReactElement {
  const dragStyle = useTaskDragStyle(index);
  const isMotionReduced = useReducedMotion();
  const transitionDuration = useIsDisplaced(index) && !isMotionReduced ? SLIDE_DURATION_MS : 0;
  return <Animated.View style={[style, { transitionProperty: "top", transitionDuration }, dragStyle]} {...props} />;
}
