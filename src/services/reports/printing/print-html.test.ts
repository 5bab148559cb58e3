import { CancelledError } from "@/domain/errors";
import { PRINT_TIMEOUT_MS, printHtml } from "./print-html";

const PAGE_SIZE = { width: 595, height: 842 };
const PRINT_DURATION_MS = 1000;

function createDevice() {
  return {
    printer: { printHtml: jest.fn(() => new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS, "a.pdf"))) },
    files: { readBytes: async () => new Uint8Array([1]), deleteFile: jest.fn(async () => undefined) },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

test("a second call starts only when the first has ended", async () => {
  const device = createDevice();

  void printHtml(device, "first", PAGE_SIZE);
  void printHtml(device, "second", PAGE_SIZE);

  await jest.advanceTimersByTimeAsync(PRINT_DURATION_MS - 1);
  expect(device.printer.printHtml).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(device.printer.printHtml).toHaveBeenCalledTimes(2);
});

test("a call that never settles times out and does not block the next", async () => {
  const device = createDevice();
  device.printer.printHtml.mockReturnValueOnce(new Promise(() => undefined));

  const results = Promise.allSettled([printHtml(device, "first", PAGE_SIZE), printHtml(device, "second", PAGE_SIZE)]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS + PRINT_DURATION_MS);

  expect(await results).toMatchObject([
    { reason: { messageKey: "document:errors.printFailed" } },
    { status: "fulfilled" },
  ]);
});

test("cancelling rejects at once, and the abandoned PDF is deleted", async () => {
  const device = createDevice();
  const controller = new AbortController();
  const result = printHtml(device, "first", PAGE_SIZE, controller.signal);
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  await expect(result).rejects.toThrow(CancelledError);
  await jest.advanceTimersByTimeAsync(PRINT_DURATION_MS);
  expect(device.files.deleteFile).toHaveBeenCalledWith("a.pdf");
});
