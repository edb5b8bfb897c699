export interface TextSharing {
  /** A phone has a share sheet, which can also copy. */
  way: "share" | "copy";
  /** It takes a promise because Safari lets a page copy only during the press that asked for it. */
  send(text: Promise<string>): Promise<void>;
}
