import type { PermissionResponse } from "expo";
import type { PermissionStatus } from "../photo-picker";

/** Android asks again after the first refusal, but the user has still said no. */
export function toPermissionStatus({ granted, status }: PermissionResponse): PermissionStatus {
  if (granted) {
    return "granted";
  }
  return status === "denied" ? "denied" : "undetermined";
}
