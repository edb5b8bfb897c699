import type { Drafts } from "./drafts.types";

const PREFIX = "updraft.draft.";

export const drafts: Drafts = {
  read: (key) => localStorage.getItem(PREFIX + key),
  write(key, text) {
    try {
      if (text === null) localStorage.removeItem(PREFIX + key);
      else localStorage.setItem(PREFIX + key, text);
    } catch {
      // Too large to keep. The text is still in its field, and an older draft must not come back in its place.
      localStorage.removeItem(PREFIX + key);
    }
  },
  async clear() {
    for (const key of Object.keys(localStorage)) if (key.startsWith(PREFIX)) localStorage.removeItem(key);
  },
};
