import { nanoid } from "nanoid";
import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";

import { isDamage, openUpdraft, type Ports, type Updraft } from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { Refusal } from "@/core/domain/refusal";
import { unattended } from "@/platform/lifecycle/node/unattended";
import { tryLock } from "@/platform/sqlite/node/process-lock";
import { openSqlite } from "@/platform/sqlite/node/sqlite";
import { backupStoreAt } from "@/platform/storage/node/backup-store";
import { secretsIn } from "@/platform/storage/node/secrets";

import { dataFolder } from "./data-folder";
import { SyncTurns } from "./sync-turns";

/** The core, opened for one command. */
export interface Device extends Updraft {
  folder: string;
  syncTurns: SyncTurns;
  /** Tells the person something besides the command's answer. */
  remark(words: string): void;
}

/** Around `reads` and `writes`, sync runs by itself. An `account` command sees to that on its own. */
export type Access = "reads" | "writes" | "account";

export async function withDevice(
  access: Access,
  remark: Device["remark"],
  work: (device: Device) => Promise<void>,
): Promise<void> {
  const folder = dataFolder();
  const file = join(folder, "updraft.db");
  if (!existsSync(file)) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // SQLite gives its journal the same mode.
    closeSync(openSync(file, "a", 0o600));
    if (access !== "account")
      remark(`These tasks are kept in ${folder}, separate from a browser's until you sync with \`updraft login\`.`);
  }
  const syncTurns = new SyncTurns(join(folder, "sync.lock"));
  let updraft: Updraft | undefined;
  try {
    updraft = await openUpdraft(portsFor(folder, file, syncTurns));
    const device = { ...updraft, folder, syncTurns, remark };
    if (access !== "account") await syncTurns.beforeReading(device);
    await device.entitlements.refresh();
    await work(device);
    if (access !== "writes") return;
    await syncTurns.afterWriting(device);
    await backUpOnceADay(device);
  } catch (error) {
    if (!isDamage(error)) throw error;
    throw new Refusal(
      `${file} is damaged. Move it away, then \`updraft login\` again, or \`updraft import\` the newest file in ${join(folder, "backups")}.`,
    );
  } finally {
    await updraft?.close();
  }
}

function portsFor(folder: string, file: string, syncTurns: SyncTurns): Ports {
  return {
    ...unattended,
    connection: { ...openSqlite(file), isShared: true },
    now: Date.now,
    newId: nanoid,
    backupStore: backupStoreAt(join(folder, "backups"), file),
    loadSyncPorts: async () => ({
      fetch: syncTurns.fetch,
      network: { onReturn: () => () => undefined },
      secrets: secretsIn(folder),
      // A password goes only to a server that the person has named.
      defaultServer: async () => "",
    }),
    // Sync's status and the backups' `failure` say what went wrong, without people's text.
    reportError: () => undefined,
  };
}

async function backUpOnceADay({ backups, folder, workspace, remark }: Device): Promise<void> {
  const release = tryLock(join(folder, "backup.lock"));
  if (!release) return;
  try {
    const today = dayOf(workspace.now());
    if ((await backups.list()).some(({ reason, at }) => reason === "daily" && dayOf(at) === today)) return;
    await backups.takeDaily();
    if (backups.failure) remark(`Today's backup failed. ${backups.failure}`);
  } finally {
    release();
  }
}
