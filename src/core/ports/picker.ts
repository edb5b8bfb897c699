/** A file that the person has chosen. It is read in parts, since it may be larger than memory allows. */
export interface IncomingFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Picked {
  files: IncomingFile[];
  /** Drops any copies that were made for reading. */
  release(): void;
}

/** Opens the system's file chooser. Null if the person backs out. */
export type PickFiles = () => Promise<Picked | null>;
