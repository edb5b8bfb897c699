// Finds the task here that each record of a file stands for: by its id, or else by its title. No task stands for two.
import { livenessOf } from "@/core/db/derived/liveness";
import { batchesOf } from "@/core/db/engine/session";
import { taskTitlesAfter } from "@/core/db/queries/task-titles";
import type { Task } from "@/core/domain/records/records";
import { MAX_DEPTH } from "@/core/domain/records/task-input";
import type { Workspace } from "@/core/workspace/workspace";

import type { Job } from "../job";
import { bareTitle, compare, type Difference, fingerprintOf, notesContradict } from "./compare";
import type { Incoming } from "./prepare";

export interface Match {
  here: Task;
  difference: Difference | null;
}

export interface Matches {
  /** By id, for each record that is stored under its own id, whether it is live. */
  isLive: Map<string, boolean>;
  /** By the record's id. Left out where the id alone shows that nothing differs. */
  byRecord: Map<string, Match>;
}

/** A repeat leaves any number of tasks with one title, so a changed record is compared with only so many. */
const MOST_CANDIDATES = 20;

export async function findMatches(workspace: Workspace, records: readonly Incoming[], job: Job): Promise<Matches> {
  const isLive = await workspace.read((db) => livenessOf(db, "task", records));
  const matcher = new Matcher(workspace, job, isLive);
  // Our own exports carry their ids, and have no origin.
  if (records[0]?.origin && (await workspace.read((db) => taskTitlesAfter(db, 0))).length > 0) {
    await matcher.matchIds(records);
    await matcher.matchTitles(records.filter(({ id }) => matcher.idHere(id) === undefined));
  }
  return { isLive, byRecord: matcher.byRecord };
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

const titleKey = (parentId: string | null, text: string): string => `${parentId ?? ""}\n${bareTitle(text)}`;

class Matcher {
  readonly byRecord = new Map<string, Match>();
  /** The tasks here that a record stands for. */
  private readonly taken = new Set<string>();

  constructor(
    private readonly workspace: Workspace,
    private readonly job: Job,
    private readonly isLive: Map<string, boolean>,
  ) {}

  idHere(recordId: string): string | undefined {
    return this.isLive.get(recordId) ? recordId : this.byRecord.get(recordId)?.here.id;
  }

  async matchIds(records: readonly Incoming[]): Promise<void> {
    const wanted = new Map<string, Incoming>();
    await this.job.each(records, (record) => {
      const { id, origin } = record;
      if (this.isLive.get(id)) {
        this.taken.add(id);
        if (origin?.idCovers !== "everything") wanted.set(id, record);
      } else if (origin?.releasedId) wanted.set(origin.releasedId(), record);
    });
    await this.job.each([...(await this.load([...wanted.keys()])).values()], (here) => {
      const record = wanted.get(here.id);
      // Version 0.1.0 gave one id to rows that differ only in a column that it did not know.
      if (record && (record.id === here.id || !notesContradict(record, here))) this.link(record, here, false);
    });
  }

  /** A subtask is looked for only under the task that its parent stands for, so this goes level by level. */
  async matchTitles(records: readonly Incoming[]): Promise<void> {
    if (records.length === 0) return;
    const idsByTitle = await this.idsByTitle();
    for (let depth = 1; depth <= MAX_DEPTH; depth++) {
      const groups = new Map<string, Incoming[]>();
      await this.job.each(records, (record) => {
        if (record.origin?.depth !== depth || record.origin.idCovers === "lasting") return;
        const parentId = record.parentId === null ? null : this.idHere(record.parentId);
        const key = parentId === undefined ? "" : titleKey(parentId, record.text);
        if (idsByTitle.has(key)) append(groups, key, record);
      });
      const tasks = await this.load([...groups.keys()].flatMap((key) => idsByTitle.get(key) ?? []));
      for (const [key, group] of groups) {
        await this.pair(
          group,
          (idsByTitle.get(key) ?? []).flatMap((id) => tasks.get(id) ?? []),
        );
        await this.job.yieldIfDue();
      }
    }
  }

  /** Among records and tasks with one title, those that are equal pair up first, and then the most alike. */
  private async pair(records: readonly Incoming[], tasks: readonly Task[]): Promise<void> {
    const isFree = ({ id }: Task): boolean => !this.taken.has(id);
    const byFingerprint = new Map<string, Task[]>();
    await this.job.each(tasks.filter(isFree).reverse(), (task) => append(byFingerprint, fingerprintOf(task), task));
    const changed: Incoming[] = [];
    await this.job.each(records, (record) => {
      const equal = byFingerprint.get(fingerprintOf(record))?.pop();
      if (equal) this.link(record, equal, true);
      else changed.push(record);
    });

    const free = tasks.filter(isFree).sort((a, b) => Number(a.status === "open") - Number(b.status === "open"));
    await this.job.each(changed, (record) => {
      const distance = (task: Task): number => {
        const difference = compare(record, task, false);
        return (difference?.fields.length ?? 0) + (difference?.suggested === "add" ? 10 : 0);
      };
      const candidates = free.slice(-MOST_CANDIDATES);
      const distances = candidates.map(distance);
      const nearest = candidates[distances.indexOf(Math.min(...distances))];
      if (!nearest) return;
      // A record that is likely another task leaves this one free for a record that is likely a change to it.
      if (this.link(record, nearest, true)?.suggested !== "add") free.splice(free.lastIndexOf(nearest), 1);
    });
  }

  private link(record: Incoming, here: Task, isByTitle: boolean): Difference | null {
    const difference = compare(record, here, !isByTitle);
    this.taken.add(here.id);
    this.byRecord.set(record.id, { here, difference });
    return difference;
  }

  private async load(ids: readonly string[]): Promise<Map<string, Task>> {
    const tasks = new Map<string, Task>();
    for (const batch of batchesOf(ids)) {
      const stored = await this.workspace.read((db) => db.get("task", batch));
      for (const task of stored) if (task.deletedAt === null) tasks.set(task.id, task);
      await this.job.yieldIfDue();
    }
    return tasks;
  }

  private async idsByTitle(): Promise<Map<string, string[]>> {
    const ids = new Map<string, string[]>();
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      const batch = await this.workspace.read((db) => taskTitlesAfter(db, from));
      await this.job.each(batch, ([, id, parentId, nested, text]) => {
        if (this.taken.has(id)) return;
        append(ids, titleKey(parentId, text), id);
        if (parentId !== null && !nested) append(ids, titleKey(null, text), id);
      });
      after = batch.at(-1)?.[0];
    }
    return ids;
  }
}
