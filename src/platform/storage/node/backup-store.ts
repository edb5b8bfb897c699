import { closeSync, fsyncSync, mkdirSync, openAsBlob, openSync, rmSync, writeFileSync } from "node:fs";
import { readdir, rename, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";

import { type BackupStore, UNFINISHED_SUFFIX } from "@/core/ports/backups";
import { incomingBlob } from "@/platform/files/incoming-blob";
import { copySqliteFile } from "@/platform/sqlite/node/sqlite";

/** Keeps the backups of the database at `databasePath` in `folder`, which only this user can read. */
export function backupStoreAt(folder: string, databasePath: string): BackupStore {
  const pathOf = (name = ""): string => {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return join(folder, name);
  };
  return {
    async list() {
      const names = await readdir(pathOf());
      return Promise.all(names.map(async (name) => ({ name, size: (await stat(pathOf(name))).size })));
    },
    create(name) {
      const unfinished = pathOf(name + UNFINISHED_SUFFIX);
      const file = openSync(unfinished, "w", 0o600);
      return {
        write: (part) => writeFileSync(file, part),
        finish() {
          fsyncSync(file);
          closeSync(file);
          return rename(unfinished, pathOf(name));
        },
        discard() {
          closeSync(file);
          rmSync(unfinished);
        },
      };
    },
    async copyDatabase(name) {
      const unfinished = pathOf(name + UNFINISHED_SUFFIX);
      await copySqliteFile(databasePath, unfinished);
      await rename(unfinished, pathOf(name));
    },
    open: async (name) => incomingBlob(name, (await openAsBlob(pathOf(name))) as Blob),
    remove: (name) => rm(pathOf(name), { force: true }),
    async freeBytes() {
      const { bavail, bsize } = await statfs(pathOf());
      return bavail * bsize;
    },
  };
}
