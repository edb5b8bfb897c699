import type { Connection } from "@/core/db/engine/connection";

/** The file of the device's database. It has one connection at a time. */
export interface DatabaseFile {
  /** Creates the file if there is none. */
  open(): Promise<Connection>;
  /** Reads nothing until asked, and overlooks what damage it can. */
  openDamaged(): Promise<Connection>;
  /** Deletes the closed database, with its journal. */
  remove(): Promise<void>;
}
