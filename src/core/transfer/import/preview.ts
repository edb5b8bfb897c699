import { livenessOf } from "@/core/db/derived/liveness";
import { batchesOf } from "@/core/db/engine/session";
import type { IncomingFile } from "@/core/ports/picker";
import type { Workspace } from "@/core/workspace/workspace";

import type { Job } from "../job";
import { findMatches, type Matches } from "./match";
import { findMerges } from "./own/merge-restored";
import { type BackupPreview, STANDALONE_TABLES } from "./own/restore";
import { type Decisions, type Plan, planImport } from "./plan";
import { type Incoming, prepare } from "./prepare";
import { noTasks, readFiles } from "./read-files";
import type { Corrections, FileReading } from "./reading";
import type { Omission, Warning } from "./source";

/**
 * What an import would do. Making one changes nothing. Each record of a file is one of the `tasks`, one of the
 * `comments`, or one of the `omissions`.
 */
export interface Preview extends Plan {
  formats: string[];
  files: FileReading[];
  /** Every task in the files, in their order. */
  tasks: readonly Incoming[];
  matches: Matches;
  /** Set for one of our own exports. */
  backup: BackupPreview | null;
  /** How many titles and notes differ between it and the tasks here. The version that loses is kept as a copy. */
  textsCopied: number;
  /** How many of its records, besides tasks and history, are not here or are newer. */
  otherRecords: number;
  /** How many records go into the notes of a task. */
  comments: number;
  omissions: Omission[];
  warnings: Warning[];
  /** A date such as 4/5/2027, if nothing in its file says which part is the day. */
  ambiguousDate: string | null;
}

export async function previewImport(
  workspace: Workspace,
  files: readonly IncomingFile[],
  job: Job,
  dayFirst: boolean,
  corrections: Corrections = {},
): Promise<Preview> {
  const now = workspace.now();
  const { sources, backup } = await readFiles(files, job, now, dayFirst, corrections);
  const tasks: Incoming[] = backup?.records.task ?? (await prepare(sources, job, now));
  const isEmpty = backup ? Object.values(backup.records).every(({ length }) => length === 0) : tasks.length === 0;
  // After a correction the preview stays, so that the correction can be taken back.
  if (isEmpty && Object.keys(corrections).length === 0) throw noTasks(files, sources);
  job.onProgress(0.9);

  const matches = await findMatches(workspace, tasks, job);
  const plan = await planImport(tasks, matches, new Map(), job);
  const merging = new Set<string>();
  let [textsCopied, otherRecords] = [0, 0];
  const known = backup && matches.isLive.size > 0 ? backup.records.task.filter(({ id }) => matches.isLive.get(id)) : [];
  for (const batch of batchesOf(known)) {
    for (const { record, copies } of await workspace.read((db) => findMerges(db, "task", batch))) {
      merging.add(record.id);
      textsCopied += copies.length;
    }
    await job.yieldIfDue();
  }
  plan.counts.updated += merging.size;
  plan.counts.present -= merging.size;
  for (const table of [...STANDALONE_TABLES, "textCopy"] as const) {
    const live = backup?.records[table].filter(({ deletedAt }) => deletedAt === null) ?? [];
    if (live.length === 0) continue;
    const [isLive, merges] = await workspace.read((db) =>
      Promise.all([livenessOf(db, table, live), findMerges(db, table, live)]),
    );
    // A copy that was dismissed here is no reason to import.
    otherRecords +=
      merges.length + live.filter(({ id }) => (table === "textCopy" ? !isLive.has(id) : !isLive.get(id))).length;
  }
  job.throwIfCancelled();

  const read = sources.filter(({ reading }) => reading.kind !== "skipped");
  return {
    ...plan,
    formats: [...new Set(read.map(({ format }) => format.name))],
    files: sources.map(({ reading, format }) => {
      const only = { kind: reading.kind, name: reading.kind === "skipped" ? "Left out" : format.name };
      return reading.kinds.length > 0 ? reading : { ...reading, kinds: [only] };
    }),
    tasks,
    matches,
    backup: backup && { records: backup.records, settings: backup.settings, merging },
    textsCopied,
    otherRecords,
    comments: read.reduce((sum, { comments }) => sum + comments, 0),
    omissions: read.flatMap(({ omissions }) => omissions),
    warnings: read.flatMap(({ warnings }) => (backup ? warnings : warnings.sort((a, b) => a.order - b.order))),
    ambiguousDate: read.find(({ dates }) => dates.ambiguous && dates.proven.size !== 1)?.dates.ambiguous ?? null,
  };
}

/** The preview under other decisions about its differing records. No file is read again. */
export async function withDecisions(preview: Preview, decisions: Decisions, job: Job): Promise<Preview> {
  return { ...preview, ...(await planImport(preview.tasks, preview.matches, decisions, job)) };
}

export const changesAnything = ({ counts, otherRecords }: Preview): boolean =>
  counts.open + counts.done + counts.deleted + counts.updated + otherRecords > 0;
