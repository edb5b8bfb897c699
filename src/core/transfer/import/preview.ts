import { livenessOf } from "@/core/db/derived/liveness";
import type { Table } from "@/core/domain/records/records";
import type { IncomingFile } from "@/core/ports/picker";
import type { Workspace } from "@/core/workspace/workspace";

import type { Job } from "../job";
import { type Census, countNames } from "./names";
import type { Backup } from "./own/backup";
import { type Incoming, prepare } from "./prepare";
import { noTasks, readFiles } from "./read-files";
import type { Warning } from "./source";

const SAMPLES = 3;

/** What an import would do. Making one changes nothing. */
export interface Preview {
  formats: string[];
  /** Every task in the files, in their order. */
  tasks: readonly Incoming[];
  /** Set for one of our own exports. */
  backup: Pick<Backup, "records" | "settings"> | null;
  counts: {
    /** These four are of the tasks that will arrive. */
    open: number;
    done: number;
    subtasks: number;
    /** Were deleted here. */
    returning: number;
    /** Will arrive in Recently deleted. */
    deleted: number;
    /** Are here already, and stay as they are. */
    present: number;
    /** Keywords and saved views of our own export that are not here. */
    others: number;
  };
  census: Census;
  samples: Incoming[];
  leftOut: Map<string, number>;
  warnings: Warning[];
  /** A date such as 4/5/2027, if nothing in its file says which part is the day. */
  ambiguousDate: string | null;
}

export async function previewImport(
  workspace: Workspace,
  files: readonly IncomingFile[],
  job: Job,
  dayFirst: boolean,
): Promise<Preview> {
  const now = workspace.now();
  const reading = await readFiles(files, job, now, dayFirst);
  const { sources, backup } = reading;
  const tasks: Incoming[] = backup?.records.task ?? (await prepare(sources, job, now));
  if (tasks.length === 0 && !backup) throw noTasks(files.map(({ name }) => name).join(", "), reading);
  job.onProgress(0.9);

  const counts = { open: 0, done: 0, subtasks: 0, returning: 0, deleted: 0, present: 0, others: 0 };
  const census: Census = new Map();
  const [openSamples, otherSamples] = [[] as Incoming[], [] as Incoming[]];
  const liveness = (table: Table, records: readonly { id: string }[]): Promise<Map<string, boolean>> =>
    workspace.read((db) => livenessOf(db, table, records));

  const isLive = await liveness("task", tasks);
  await job.each(tasks, (task) => {
    const here = isLive.get(task.id);
    if (here || (here === false && task.deletedAt !== null)) counts.present++;
    else if (task.deletedAt !== null) counts.deleted++;
    else {
      counts[task.status]++;
      counts.subtasks += Number(task.parentId !== null);
      counts.returning += Number(here === false);
      countNames(census, task);
      const samples = task.status === "open" && task.parentId === null ? openSamples : otherSamples;
      if (samples.length < SAMPLES) samples.push(task);
    }
  });
  job.throwIfCancelled();
  for (const table of ["keyword", "savedView"] as const) {
    const live = backup?.records[table].filter(({ deletedAt }) => deletedAt === null) ?? [];
    if (live.length > 0)
      counts.others += live.length - [...(await liveness(table, live)).values()].filter(Boolean).length;
  }

  const leftOut = new Map<string, number>();
  for (const [kind, count] of sources.flatMap((source) => [...source.leftOut])) {
    leftOut.set(kind, (leftOut.get(kind) ?? 0) + count);
  }
  const inOrder = sources.flatMap(({ warnings }) => (backup ? warnings : warnings.sort((a, b) => a.order - b.order)));
  return {
    formats: [...new Set(sources.map(({ format }) => format.name).filter(Boolean))],
    tasks,
    backup: backup && { records: backup.records, settings: backup.settings },
    counts,
    census,
    samples: [...openSamples, ...otherSamples].slice(0, SAMPLES),
    leftOut,
    warnings: [...reading.skipped, ...inOrder],
    ambiguousDate: sources.find(({ dates }) => dates.ambiguous && dates.proven.size !== 1)?.dates.ambiguous ?? null,
  };
}

export const addsAnything = ({ counts }: Preview): boolean =>
  counts.open + counts.done + counts.deleted + counts.others > 0;
