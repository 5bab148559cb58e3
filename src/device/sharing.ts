export type SharedFileType = "pdf" | "jpeg" | "xlsx" | "jobseal";

export interface SharingService {
  /** Opens the share sheet. Resolves when it closes, whether or not the user cancelled. Calls must not overlap. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  /** Opens a PDF in the system's viewer. */
  openPdf(uri: string): Promise<void>;
}
