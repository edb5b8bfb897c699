import type { Files } from "./files.types";

/** A browser may still be asking where to save the file. */
const KEEP_ADDRESS_MS = 5 * 60_000;

export const files: Files = {
  create(name, type) {
    // The browser keeps a Blob outside the page's heap, and on disk if it is large.
    const parts: Blob[] = [];
    return {
      write: (text) => void parts.push(new Blob([text])),
      discard: () => void parts.splice(0),
      async deliver() {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement("a"), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
        return true;
      },
    };
  },
};
