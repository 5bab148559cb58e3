/** In points. */
export interface PdfPageSize {
  width: number;
  height: number;
}

export interface PdfPrinter {
  /**
   * Prints `html` and returns the URI of a new PDF in the cache directory. No script runs and only `data:` URIs load.
   * `html` is limited to 15 MiB. Calls must not overlap, and a call may never settle, so the caller applies a timeout.
   */
  printHtml(html: string, pageSize: PdfPageSize): Promise<string>;
}
