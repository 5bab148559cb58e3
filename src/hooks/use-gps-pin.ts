import { useEffect, useRef, useState } from "react";
import type { Coordinates } from "@/device/location";
import { requestGpsPin, type GpsPinResult } from "@/services/jobs/gps-pin";
import { useAppMutation } from "./use-app-mutation";
import { useDeviceServices } from "./use-services";

interface GpsPinRequest {
  start: () => void;
  isPending: boolean;
  failure: Exclude<GpsPinResult["status"], "found"> | null;
  openSettings: () => void;
}

/** A position that arrives after the component has unmounted is ignored, because no form would save it. */
export function useGpsPinRequest(onFound: (coordinates: Coordinates) => void): GpsPinRequest {
  const { location, system } = useDeviceServices();
  const [failure, setFailure] = useState<GpsPinRequest["failure"]>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const settings = useAppMutation({ mutationFn: () => system.openSettings() });
  const request = useAppMutation({
    mutationFn: () => requestGpsPin(location),
    onSuccess(result) {
      if (result.status !== "found") {
        setFailure(result.status);
      } else if (isMounted.current) {
        onFound(result.coordinates);
      }
    },
  });

  return {
    start() {
      setFailure(null);
      request.mutate();
    },
    isPending: request.isPending,
    failure,
    openSettings: () => settings.mutate(),
  };
}
