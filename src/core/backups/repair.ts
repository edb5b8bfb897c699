import { SIGNED_IN } from "@/core/account/state";
import type { Reader } from "@/core/db/engine/reader";
import { StorageError } from "@/core/db/engine/storage-error";
import { allLocalValues, countSalvagedTasks, salvage } from "@/core/db/salvage";
import { TABLES } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import type { Ports } from "@/core/ports";
import type { DatabaseFile } from "@/core/ports/database-file";
import type { Files } from "@/core/ports/files";
import { LINK } from "@/core/sync/state";
import { firstChoices, Job, type Preview, previewImport, runImport } from "@/core/transfer/import";
import { Workspace } from "@/core/workspace/workspace";

import { type NamedBackup, openBackup, saveBackup, storeDatabase, storeExport } from "./backup-files";
import { accountKey, listBackups, type StoredBackup } from "./stored-backup";

export interface RepairPorts extends Pick<Ports, "backupStore" | "now" | "newId"> {
  databaseFile: DatabaseFile;
}

/** What can still be read of the damaged database. */
interface Findings {
  tasks: number;
  localValues: Map<string, unknown>;
  owner: string | null;
}

const NOTHING: Findings = { tasks: 0, localValues: new Map(), owner: null };

/** What can be done about a damaged database, which nothing else may have open. Only `run` changes it. */
export class Repair {
  /** Set once the damaged file and its salvage are safely stored, so that a second try starts from them. */
  private stored: { salvaged: NamedBackup | null } | undefined;

  private constructor(
    private readonly ports: RepairPorts,
    private readonly findings: Findings,
    /** The daily backups of this workspace, newest first. */
    readonly backups: readonly StoredBackup[],
  ) {}

  static async examine(ports: RepairPorts): Promise<Repair> {
    const found = await overSalvage(ports, async (db) => ({
      tasks: await countSalvagedTasks(db),
      localValues: new Map(await allLocalValues(db)),
      owner: (await db.local(LINK)).owner,
    }));
    const findings = found ?? NOTHING;
    const all = await listBackups(ports.backupStore);
    const replacedAt = all.find(({ reason }) => reason === "replaced")?.serial ?? 0;
    const isOwn = ({ account }: StoredBackup): boolean =>
      !account || !findings.owner || account === accountKey(findings.owner);
    const dailies = all.filter(({ reason, serial }) => reason === "daily" && serial > replacedAt);
    return new Repair(ports, findings, dailies.filter(isOwn));
  }

  get readableTasks(): number {
    return this.findings.tasks;
  }

  /** Hands the person a file. Gives its name, or null if there is none or they backed out. */
  async save(what: "daily" | "salvaged" | "damaged", files: Files): Promise<string | null> {
    const { backupStore, now } = this.ports;
    if (what === "daily") return this.backups[0] ? saveBackup(backupStore, files, this.backups[0]) : null;
    const made = await (what === "salvaged" ? this.storeSalvage() : storeDatabase(backupStore, what, now()));
    return made && saveBackup(backupStore, files, made).finally(() => backupStore.remove(made.name));
  }

  /** Makes a new database from all that can be read, and takes the rest from the latest backup. The old file is kept. */
  async run(): Promise<void> {
    const { backupStore, databaseFile, now } = this.ports;
    try {
      if (!this.stored) await storeDatabase(backupStore, "damaged", now());
      this.stored ??= { salvaged: await this.storeSalvage() };
    } catch (error) {
      throw new StorageError(error);
    }
    const { salvaged } = this.stored;
    await databaseFile.remove();
    // Opened twice, because the keyword limit is read as the database opens.
    await this.inWorkspace((workspace) => this.carryLocalValues(workspace));
    await this.inWorkspace(async (workspace) => {
      const read = salvaged && (await this.preview(workspace, salvaged));
      const whole = withMissingRecords(read, await this.latestWholeBackup(workspace));
      const tracked = whole?.backup?.records.keyword.map(({ id }) => id) ?? null;
      if (whole) await runImport(workspace, whole, { ...firstChoices(whole.census), tracked }, new Job());
    });
  }

  private async latestWholeBackup(workspace: Workspace): Promise<Preview | null> {
    for (const backup of this.backups) {
      try {
        return await this.preview(workspace, backup);
      } catch (error) {
        // What damaged the database may have damaged this too.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return null;
  }

  private storeSalvage(): Promise<NamedBackup | null> {
    const { tasks, owner } = this.findings;
    const facts = { reason: "salvaged", at: this.ports.now(), tasks, account: accountKey(owner) } as const;
    return overSalvage(this.ports, (db) => storeExport(this.ports.backupStore, facts, (query) => query(db)));
  }

  /** The cursor would skip the rows that were lost, so sync starts afresh, and asks first whether to merge. */
  private carryLocalValues({ database }: Workspace): Promise<void> {
    const { localValues, owner } = this.findings;
    return database.write(async (tx) => {
      for (const [key, value] of localValues)
        if (!/^(sync|backups)\./.test(key)) await tx.setLocal({ key, initial: value }, value);
      await tx.setLocal(LINK, { ...LINK.initial, owner });
      const who = await tx.local(SIGNED_IN);
      if (who) await tx.setLocal(SIGNED_IN, { ...who, approved: false });
    });
  }

  private async preview(workspace: Workspace, backup: NamedBackup): Promise<Preview> {
    return previewImport(workspace, [await openBackup(this.ports.backupStore, backup)], new Job(), false);
  }

  private async inWorkspace(work: (workspace: Workspace) => Promise<void>): Promise<void> {
    const connection = await this.ports.databaseFile.open();
    try {
      await work(await Workspace.open({ ...this.ports, connection }));
    } finally {
      await connection.close();
    }
  }
}

async function overSalvage<Result>(ports: RepairPorts, read: (db: Reader) => Promise<Result>): Promise<Result | null> {
  const connection = await ports.databaseFile.openDamaged();
  try {
    const db = await salvage(connection, ports.now());
    return db && (await read(db));
  } finally {
    await connection.close();
  }
}

/** A record that was read is newer than the backup's, even if it is deleted. */
function withMissingRecords(read: Preview | null, backedUp: Preview | null): Preview | null {
  if (!read?.backup || !backedUp?.backup) return read ?? backedUp;
  const records = { ...read.backup.records };
  for (const table of TABLES) {
    const ids = new Set(records[table].map(({ id }) => id));
    const missing = backedUp.backup.records[table].filter(({ id }) => !ids.has(id));
    Object.assign(records, { [table]: [...records[table], ...missing] });
  }
  return { ...read, backup: { ...read.backup, records } };
}
