import type * as native from "./sqlite";
import { connect } from "./sqlite-connection";

const RETRIES = "updraft.openRetries";
const MOST_RETRIES = 5;

export const openConnection: typeof native.openConnection = async () => {
  if (!isSecureContext) throw new Error("A browser keeps Updraft's data only on https or localhost.");
  try {
    // The browser build has no WAL. One tab has the file to itself, so it can keep its lock and its journal file.
    const connection = await connect("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;");
    sessionStorage.removeItem(RETRIES);
    return connection;
  } catch (error) {
    // The worker of a page that has just gone can hold the file a moment longer, and expo-sqlite tries once per page.
    const retries = Number(sessionStorage.getItem(RETRIES));
    if (!/NoModificationAllowed|InvalidState/.test(String(error)) || retries >= MOST_RETRIES) throw error;
    sessionStorage.setItem(RETRIES, String(retries + 1));
    return new Promise(() => setTimeout(() => location.reload(), 100 * 2 ** retries));
  }
};
