import type { Files } from "@/core/ports/files";

/** A browser may still be asking where to save the file. */
const KEEP_ADDRESS_MS = 5 * 60_000;

/** A download is the person's own file, and the app keeps no copy. */
export function removeCachedExports(): void {}

export const files: Files = {
  create(name, type) {
    // The browser keeps a Blob outside the page's heap, and on disk if it is large.
    const parts: Promise<Blob>[] = [];
    return {
      // Copying waits a turn, so that it runs while SQLite's worker is making the next part.
      write: (part) =>
        void parts.push(new Promise((resolve) => setTimeout(() => resolve(new Blob([part as BlobPart]))))),
      discard: () => void parts.splice(0),
      async deliver() {
        const href = URL.createObjectURL(new Blob(await Promise.all(parts), { type }));
        Object.assign(document.createElement("a"), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
        return true;
      },
    };
  },
};
