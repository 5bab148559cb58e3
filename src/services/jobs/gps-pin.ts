import type { Coordinates, LocationService } from "@/device/location";
import { awaitWithTimeout, TimeoutError } from "@/domain/async";

const LOCATION_TIMEOUT_MS = 15_000;

export type GpsPinResult =
  | { status: "found"; coordinates: Coordinates }
  | { status: "denied" | "timedOut" | "unavailable" };

export async function requestGpsPin(location: LocationService): Promise<GpsPinResult> {
  if ((await location.requestPermission()) !== "granted") {
    return { status: "denied" };
  }
  try {
    return { status: "found", coordinates: await awaitWithTimeout(location.getCoordinates(), LOCATION_TIMEOUT_MS) };
  } catch (error) {
    return { status: error instanceof TimeoutError ? "timedOut" : "unavailable" };
  }
}
