import type { HeadlessDeviceServices } from "@/device/device-services";
import type { PdfPageSize, PdfPrinter } from "@/device/pdf-printer";
import { awaitWithTimeout, createTaskQueue, type TaskQueue } from "@/domain/async";
import { CancelledError, isDiskFullError, throwIfCancelled, UserError } from "@/domain/errors";

/** The print engines never report the death of their web process. */
export const PRINT_TIMEOUT_MS = 90_000;

/** Overlapping calls hang the print engine. */
const printQueues = new WeakMap<PdfPrinter, TaskQueue>();

async function printToBytes(device: HeadlessDeviceServices, html: string, pageSize: PdfPageSize): Promise<Uint8Array> {
  try {
    const uri = await awaitWithTimeout(device.printer.printHtml(html, pageSize), PRINT_TIMEOUT_MS);
    return await device.files.readBytes(uri).finally(() => device.files.deleteFile(uri));
  } catch (error) {
    throw isDiskFullError(error) ? error : new UserError("document:errors.printFailed", {}, { cause: error });
  }
}

/** Returns the PDF of `html`. A cancellation rejects at once; later calls still wait for the abandoned one to end. */
export function printHtml(
  device: HeadlessDeviceServices,
  html: string,
  pageSize: PdfPageSize,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const enqueuePrint = printQueues.get(device.printer) ?? createTaskQueue();
  printQueues.set(device.printer, enqueuePrint);
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CancelledError());
    signal?.addEventListener("abort", rejectAsCancelled);
    enqueuePrint(() => {
      throwIfCancelled(signal);
      return printToBytes(device, html, pageSize);
    })
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", rejectAsCancelled));
  });
}
