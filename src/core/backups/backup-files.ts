import { dayOf } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import type { BackupStore } from "@/core/ports/backups";
import type { Files } from "@/core/ports/files";
import type { IncomingFile } from "@/core/ports/picker";
import { jsonWriter } from "@/core/transfer/export/json";
import type { ExportJob } from "@/core/transfer/export/writer";

import { type BackupFacts, EXTENSIONS, nextName, type StoredBackup } from "./stored-backup";

const COPY_BYTES = 4 * 1024 * 1024;

export type NamedBackup = Pick<StoredBackup, "name" | "reason" | "at">;

/** Stores the workspace as our JSON export. */
export async function storeExport(
  store: BackupStore,
  facts: BackupFacts,
  read: ExportJob["read"],
  mostBytes = Infinity,
): Promise<NamedBackup> {
  const name = await nextName(store, facts);
  const file = store.create(name);
  let size = 0;
  const write: ExportJob["write"] = (part) => {
    if ((size += part.length) > mostBytes) throw new Refusal("This device has too little free space for a backup.");
    file.write(part);
  };
  try {
    await jsonWriter.run({ exportedAt: facts.at, read, write, onProgress: () => undefined });
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.finish();
  return { ...facts, name };
}

export async function storeDatabase(
  store: BackupStore,
  reason: "upgraded" | "damaged",
  at: Instant,
): Promise<NamedBackup> {
  const name = await nextName(store, { reason, at, tasks: 0, account: null });
  await store.copyDatabase(name);
  return { name, reason, at };
}

/** The file has a name for people. */
export async function openBackup(store: BackupStore, { name, reason, at }: NamedBackup): Promise<IncomingFile> {
  return { ...(await store.open(name)), name: `updraft-${reason}-${dayOf(at)}.${EXTENSIONS[reason]}` };
}

/** Hands a backup to the person. Gives the file's name, or null if they backed out. */
export async function saveBackup(store: BackupStore, files: Files, backup: NamedBackup): Promise<string | null> {
  const { name, size, read } = await openBackup(store, backup);
  const file = files.create(name, name.endsWith(".json") ? "application/json" : "application/vnd.sqlite3");
  try {
    for (let offset = 0; offset < size; offset += COPY_BYTES)
      file.write(await read(offset, Math.min(COPY_BYTES, size - offset)));
  } catch (error) {
    file.discard();
    throw error;
  }
  return (await file.deliver()) ? name : null;
}
