// The page's side of src/cli/serve/backup-endpoint.ts.
import type { BackupMirror } from "@/core/ports/backups";

import { storedBlob } from "./backup-store.web";

const ENDPOINT = "/local-backups";
const KEY = "updraft.backup-mirror";

/** It is evicted with the database, so a fresh start gets a new id and never pushes out the lost workspace's copies. */
interface State {
  workspaceId?: string;
  /** The name of the backup that was handed over last. */
  handed?: string;
  /** An earlier id, whose copies the process has yet to remove. */
  toRemove?: string;
}

const readState = (): State => JSON.parse(localStorage.getItem(KEY) ?? "{}") as State;
const writeState = (state: State): void => localStorage.setItem(KEY, JSON.stringify(state));

async function send(method: "PUT" | "DELETE", path: string, body?: Blob): Promise<void> {
  const { ok, status } = await fetch(`${ENDPOINT}/${path}`, { method, body });
  if (!ok) throw new Error(`The serving process answered ${status}.`);
}

const describe: BackupMirror["describe"] = async () => {
  if (!["localhost", "127.0.0.1"].includes(location.hostname)) return null;
  try {
    // Any other server answers with the app's page, or with an error.
    const { folder, copies } = (await (await fetch(ENDPOINT)).json()) as { folder?: string; copies: number };
    return folder ? { folder, copies } : null;
  } catch {
    return null;
  }
};

const update: BackupMirror["update"] = async (latest) => {
  const { workspaceId = crypto.randomUUID(), handed, toRemove } = readState();
  const owed = latest?.name === handed ? null : latest;
  if ((!owed && !toRemove) || !(await describe())) return;
  if (toRemove) {
    await send("DELETE", toRemove);
    localStorage.removeItem(KEY);
  }
  if (!owed) return;
  // The id is stored first, so that no copy can exist that this page could not remove.
  writeState({ workspaceId });
  await send("PUT", `${workspaceId}/${owed.day}`, await storedBlob(owed.name));
  writeState({ workspaceId, handed: owed.name });
};

export const backupMirror: BackupMirror = {
  describe,
  update,
  async removeAll() {
    const { workspaceId, toRemove = workspaceId } = readState();
    if (toRemove) writeState({ toRemove });
    await update(null).catch(() => {});
  },
};
