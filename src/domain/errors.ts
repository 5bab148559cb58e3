import type { Namespace, ParseKeys } from "i18next";

/** A translation key with its namespace prefix, such as `common:errors.diskFull`. */
export type MessageKey = Extract<ParseKeys<AllNamespaces>, `${string}:${string}`>;

type AllNamespaces = Extract<Namespace, readonly unknown[]>;

/** An expected refusal. The UI and the CLI show the translation of `messageKey`. */
export class UserError extends Error {
  constructor(
    readonly messageKey: MessageKey,
    readonly messageValues: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(`${messageKey} ${JSON.stringify(messageValues)}`, options);
    this.name = "UserError";
  }
}

/** The user cancelled the operation; no message is shown. */
export class CancelledError extends Error {
  constructor() {
    super("The operation was cancelled");
    this.name = "CancelledError";
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}

/** Returns the message of `error` followed by the messages of its causes. */
export function getErrorText(error: unknown): string {
  const cause = (error as Error | null)?.cause;
  return cause ? `${String(error)}: ${getErrorText(cause)}` : String(error);
}

/** Native modules report a full disk only in the message: SQLITE_FULL, POSIX ENOSPC or Cocoa error 640. */
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i.test(getErrorText(error));
}

/** SQLITE_CORRUPT. */
export function isDatabaseDamagedError(error: unknown): boolean {
  return /disk image is malformed|malformed database/i.test(getErrorText(error));
}
