import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 640;

/** Whether a large icon would push a screen's content out of the window. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
