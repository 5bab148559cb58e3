import { isDiskFullError, UserError } from "./errors";
import type { PhotoOrigin } from "./photo";

export type PhotoFailureReason = "unreadable" | "limitReached" | "diskFull" | "unexpected";

export interface PhotoFailure {
  origin: PhotoOrigin;
  reason: PhotoFailureReason;
  fileName: string | null;
}

export interface AddPhotosResult {
  /** The photos that were added, in order. */
  photoIds: string[];
  /** A stopped import is in neither list. */
  failures: PhotoFailure[];
}

export function mergeResults(results: AddPhotosResult[]): AddPhotosResult {
  return {
    photoIds: results.flatMap((result) => result.photoIds),
    failures: results.flatMap((result) => result.failures),
  };
}

export function getFailureReason(error: unknown): PhotoFailureReason {
  const messageKey = error instanceof UserError ? error.messageKey : null;
  if (messageKey === "common:errors.diskFull" || isDiskFullError(error)) {
    return "diskFull";
  }
  if (messageKey === "photos:errors.limitReached") {
    return "limitReached";
  }
  return messageKey === "photos:errors.unreadable" ? "unreadable" : "unexpected";
}
