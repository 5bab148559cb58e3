import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` when the app enters or leaves the foreground. */
export function useForegroundChange(listener: (isForeground: boolean) => void): void {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => notify(state === "active"));
    return () => subscription.remove();
  }, []);
}
