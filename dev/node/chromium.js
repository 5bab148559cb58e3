// CommonJS, because the preview's Metro configuration loads it without a TypeScript transform.
const { existsSync } = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
/** Android's WebView drops a larger document. */
const MAX_HTML_BYTE_LENGTH = 15 * 1024 * 1024;
const POINTS_PER_INCH = 72;

/** @returns {string} */
function findChromiumPath() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error("Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

/** @returns {Promise<import("playwright-core").Page>} */
async function launchPrintPage() {
  // Loaded here because it needs WebAssembly, which the `node --jitless` benchmarks do not have.
  const { chromium } = require("playwright-core");
  const browser = await chromium.launch({ executablePath: findChromiumPath(), args: ["--font-render-hinting=none"] });
  return browser.newPage({ javaScriptEnabled: false, offline: true });
}

/**
 * Prints under the phone's constraints: no JavaScript, no network, a size limit and no overlapping calls.
 * Chromium starts at the first call.
 *
 * @returns {{
 *   printHtml: (html: string, pageSize: { width: number, height: number }) => Promise<Uint8Array>,
 *   close: () => Promise<void>,
 * }}
 */
function createChromiumPrinter() {
  /** @type {import("playwright-core").Page | undefined} */
  let page;
  let isPrinting = false;

  return {
    async printHtml(html, { width, height }) {
      const byteLength = Buffer.byteLength(html);
      if (byteLength > MAX_HTML_BYTE_LENGTH) {
        throw new Error(`html has ${byteLength} bytes, the limit is ${MAX_HTML_BYTE_LENGTH}`);
      }
      if (isPrinting) {
        throw new Error("printHtml was called while another call was running");
      }
      isPrinting = true;
      try {
        page ??= await launchPrintPage();
        await page.setContent(html, { timeout: 0 });
        return await page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
          printBackground: true,
        });
      } finally {
        isPrinting = false;
      }
    },
    async close() {
      await page?.context().browser()?.close();
      page = undefined;
    },
  };
}

module.exports = { createChromiumPrinter, findChromiumPath };
