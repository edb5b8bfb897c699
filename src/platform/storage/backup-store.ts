import { Directory, File, Paths } from "expo-file-system";

import { type BackupStore, UNFINISHED_SUFFIX } from "@/core/ports/backups";

import { incomingFile } from "../files/incoming-file";
import { fileOnPhone } from "../sqlite/sqlite";

/** Among the documents, since the system empties the cache when it likes. */
function folder(): Directory {
  const backups = new Directory(Paths.document, "backups");
  if (!backups.exists) backups.create();
  return backups;
}

function unfinishedFile(name: string): File {
  const file = new File(folder(), name + UNFINISHED_SUFFIX);
  if (file.exists) file.delete();
  return file;
}

export const backupStore: BackupStore = {
  list: async () =>
    folder()
      .list()
      .map(({ name, size }) => ({ name, size: size ?? 0 })),
  create(name) {
    const file = unfinishedFile(name);
    file.create();
    const handle = file.open();
    return {
      write: (part) => handle.writeBytes(typeof part === "string" ? new TextEncoder().encode(part) : part),
      async finish() {
        handle.close();
        file.rename(name);
      },
      discard() {
        handle.close();
        file.delete();
      },
    };
  },
  async copyDatabase(name) {
    const copy = unfinishedFile(name);
    try {
      await fileOnPhone().copy(copy);
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    }
    copy.rename(name);
  },
  open: async (name) => incomingFile(name, new File(folder(), name)),
  remove: async (name) => new File(folder(), name).delete(),
  freeBytes: async () => Paths.availableDiskSpace,
};
