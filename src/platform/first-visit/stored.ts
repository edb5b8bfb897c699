// What the plain quick-add and the app, which are separate bundles, leave for each other.
import type { EarlyEntry } from "./first-visit.types";

const OPENED = "updraft.opened";
/** Each entry has a key of its own, so that no tab writes over another's. */
const ENTRY = "updraft.earlyEntry.";

/** A browser throws where site data is blocked, or has no room. */
function attempt<Result>(use: () => Result, otherwise: Result): Result {
  try {
    return use();
  } catch {
    return otherwise;
  }
}

/** False also where nothing could be kept. */
export const hasNeverOpened = (): boolean => attempt(() => localStorage.getItem(OPENED) === null, false);

export const noteOpened = (): void => attempt(() => localStorage.setItem(OPENED, "true"), undefined);

export function readEntries(): EarlyEntry[] {
  return attempt(() => Object.entries<string>(localStorage), [])
    .filter(([key]) => key.startsWith(ENTRY))
    .map(([key, text]) => ({ key, text, enteredAt: parseInt(key.slice(ENTRY.length)) }))
    .sort((a, b) => a.enteredAt - b.enteredAt);
}

/** False if there is no room for it. */
export function keepEntry(text: string): boolean {
  return attempt(() => {
    localStorage.setItem(`${ENTRY}${Date.now()}:${crypto.randomUUID()}`, text);
    return true;
  }, false);
}

export const forgetEntry = ({ key }: EarlyEntry): void => localStorage.removeItem(key);
