export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  byteLength: number | null;
  /** Saves the document at `destinationUri`. Call it at most once. */
  saveTo(destinationUri: string): Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
