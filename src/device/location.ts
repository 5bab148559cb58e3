import type { PermissionStatus } from "./photo-picker";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationService {
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location services are off. May never settle, so the caller applies a timeout. */
  getCoordinates(): Promise<Coordinates>;
}
