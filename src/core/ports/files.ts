/** A file on its way out of the app. It ends with `deliver` or `discard`. */
export interface OutgoingFile {
  /** Appends bytes, or a text as UTF-8. The part leaves JavaScript's memory. */
  write: (part: string | Uint8Array) => void;
  /** Opens the share sheet, or downloads. False if the person is known to have closed the sheet without choosing. */
  deliver(): Promise<boolean>;
  discard(): void;
}

export interface Files {
  create(name: string, mimeType: string): OutgoingFile;
}
