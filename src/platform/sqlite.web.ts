import type * as native from "./sqlite";
import { connect } from "./sqlite-connection";

export const openConnection: typeof native.openConnection = async () => {
  if (!isSecureContext) throw new Error("A browser keeps Updraft's data only on https or localhost.");
  // The browser build has no WAL. One tab has the file to itself, so it can keep its lock and its journal file.
  return connect("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;");
};
