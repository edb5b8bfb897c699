import { Storage } from "expo-sqlite/kv-store";
import type { Drafts } from "./drafts.types";

/** What is still on its way to the disk. */
const unwritten = new Map<string, string | null>();
let writing = Promise.resolve();

async function flush(key: string): Promise<void> {
  const text = unwritten.get(key);
  if (text === undefined) return;
  await (text === null ? Storage.removeItemAsync(key) : Storage.setItemAsync(key, text));
  if (unwritten.get(key) === text) unwritten.delete(key);
}

export const drafts: Drafts = {
  read(key) {
    const text = unwritten.get(key);
    return text === undefined ? Storage.getItemSync(key) : text;
  },
  write(key, text) {
    unwritten.set(key, text);
    // On a full disk the draft stays in memory; saving the task is what reports the trouble.
    writing = writing.then(() => flush(key)).catch(() => {});
  },
  async clear() {
    unwritten.clear();
    await writing;
    await Storage.clearAsync();
  },
};
