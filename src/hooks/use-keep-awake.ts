import { useEffect } from "react";
import { useDeviceServices } from "./use-services";

// The work goes on when the screen dims, so a device that cannot stay awake is not an error.
function ignoreError(): void {}

export function useKeepAwake(isEnabled: boolean): void {
  const { system } = useDeviceServices();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    system.setKeepAwake(true).catch(ignoreError);
    return () => void system.setKeepAwake(false).catch(ignoreError);
  }, [isEnabled, system]);
}
