import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";

export const SHEET_EXIT_DURATION_MS = 180;
/** Time for UIKit to finish dismissing a modal. Until then it refuses to present another controller. */
const NATIVE_DISMISSAL_MS = 80;

/** Settles when the sheet that closed last has left the screen. */
let lastDismissal: Promise<void> = Promise.resolve();

/**
 * Returns whether the sheet's modal is mounted: after any closing sheet has gone, and until the exit animation ends.
 * `onClosed` runs once another modal, picker or share sheet can be presented.
 */
export function useSheetPresence(isOpen: boolean, onClosed: (() => void) | undefined): boolean {
  const [isPresented, setIsPresented] = useState(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    let isCurrent = isOpen;
    void lastDismissal.then(() => isCurrent && setIsPresented(true));
    return () => {
      isCurrent = false;
    };
  }, [isOpen]);

  // A layout effect, so that a sheet that opens in the same render already sees this dismissal.
  useLayoutEffect(() => {
    if (isOpen || !isPresented) {
      return undefined;
    }
    let finishDismissal: () => void;
    lastDismissal = new Promise((resolve) => (finishDismissal = resolve));
    const exitTimer = setTimeout(() => setIsPresented(false), SHEET_EXIT_DURATION_MS);
    return () => {
      clearTimeout(exitTimer);
      setTimeout(() => {
        finishDismissal();
        notifyClosed();
      }, NATIVE_DISMISSAL_MS);
    };
  }, [isOpen, isPresented]);

  return isPresented;
}
