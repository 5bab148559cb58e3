import { useRef } from "react";

interface DeferredAction {
  /** Closes the sheet and keeps `action` until it has left the screen. */
  closeAndRun: (action: () => void) => void;
  /** Pass it as the sheet's `onClosed`. */
  onClosed: () => void;
}

/** iOS cannot present a picker, a share sheet or another modal while a sheet is closing. */
export function useDeferredAction(closeSheet: () => void): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun(action) {
      pendingAction.current = action;
      closeSheet();
    },
    onClosed() {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
