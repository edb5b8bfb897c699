// Cache Storage takes a file whole or not at all, and unlike the private file system a page can write to it in every
// browser. It is site data like the database, so clearing the browser's cache leaves it.
import type { BackupStore } from "@/core/ports/backups";

import { incomingBlob } from "../files/incoming-blob";
import { readDatabaseBytes } from "../sqlite/sqlite.web";

const COPY_BYTES = 4 * 1024 * 1024;
const PATH = "/stored-backups/";

const folder = (): Promise<Cache> => caches.open("updraft.backups");

export async function storedBlob(name: string): Promise<Blob> {
  const stored = await (await folder()).match(PATH + name);
  if (!stored) throw new Error("There is no such backup.");
  return stored.blob();
}

export const backupStore: BackupStore = {
  async list() {
    return (await (await folder()).matchAll()).map(({ headers }) => ({
      name: headers.get("Name") ?? "",
      size: Number(headers.get("Content-Length")),
    }));
  },
  create(name) {
    // The browser keeps a Blob outside the page's heap.
    const parts: Blob[] = [];
    return {
      write: (part) => void parts.push(new Blob([part as BlobPart])),
      async finish() {
        const whole = new Blob(parts.splice(0));
        const headers = { Name: name, "Content-Length": String(whole.size) };
        await (await folder()).put(PATH + name, new Response(whole, { headers }));
      },
      discard: () => void parts.splice(0),
    };
  },
  async copyDatabase(name) {
    const copy = backupStore.create(name);
    for (let offset = 0; ; offset += COPY_BYTES) {
      const bytes = await readDatabaseBytes(offset, COPY_BYTES);
      if (bytes.length === 0) return copy.finish();
      copy.write(bytes);
    }
  },
  open: async (name) => incomingBlob(name, await storedBlob(name)),
  remove: async (name) => void (await (await folder()).delete(PATH + name)),
  async freeBytes() {
    // Safari before 17 gives no estimate.
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return Math.max(0, quota - usage);
  },
};
