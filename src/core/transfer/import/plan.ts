// Which records are added, which update a task and which change nothing, under the decisions made in the preview.
import type { Task } from "@/core/domain/records/records";

import type { Job } from "../job";
import type { ComparedField, Decision } from "./compare";
import type { Matches } from "./match";
import { type Census, countNames } from "./names";
import type { Incoming } from "./prepare";

const SAMPLES = 3;

/** By the record's id. A record that is left out gets the suggested decision. */
export type Decisions = ReadonlyMap<string, Decision>;

/** A record that differs from the task here with its id or its title. */
export interface Differing {
  record: Incoming;
  here: Task;
  fields: ComparedField[];
  options: Decision[];
  decision: Decision;
}

export interface Plan {
  /** The tasks to store, each under the parent that it will have here. */
  adding: Incoming[];
  differing: Differing[];
  counts: {
    /** These four are of the tasks that will be added. */
    open: number;
    done: number;
    subtasks: number;
    /** Were deleted here. */
    returning: number;
    /** Will arrive in Recently deleted. */
    deleted: number;
    /** Are here already, and stay as they are. */
    present: number;
    /** Are here already, and take the file's changes. */
    updated: number;
  };
  census: Census;
  samples: Incoming[];
}

export async function planImport(
  records: readonly Incoming[],
  { isLive, byRecord }: Matches,
  decisions: Decisions,
  job: Job,
): Promise<Plan> {
  const counts = { open: 0, done: 0, subtasks: 0, returning: 0, deleted: 0, present: 0, updated: 0 };
  const plan: Plan = { adding: [], differing: [], counts, census: new Map(), samples: [] };
  const [idsHere, updating] = [new Map<string, string>(), new Map<string, string>()];

  // Parents first: once one is added as another task, its subtasks are no longer those of the task here.
  const matched = byRecord.size === 0 ? [] : records.filter(({ id }) => byRecord.has(id));
  await job.each(
    matched.sort((a, b) => (a.origin?.depth ?? 0) - (b.origin?.depth ?? 0)),
    (record) => {
      const { id, parentId } = record;
      const match = byRecord.get(id);
      if (!match || (match.here.id !== id && parentId !== null && !idsHere.has(parentId) && !isLive.get(parentId)))
        return;
      const { here, difference } = match;
      if (difference) {
        const options: Decision[] = here.id === id ? ["update", "keep"] : ["update", "add", "keep"];
        let decision = options.find((option) => option === decisions.get(id)) ?? difference.suggested;
        // A second update of one task would overwrite the first.
        if (decision === "update" && updating.has(here.id)) decision = "add";
        plan.differing.push({ record, here, fields: difference.fields, options, decision });
        if (decision === "update") updating.set(here.id, id);
        if (decision === "add") return;
      }
      idsHere.set(id, here.id);
    },
  );

  const otherSamples: Incoming[] = [];
  await job.each(records, (record) => {
    const { id, parentId, status, deletedAt } = record;
    const live = isLive.get(id);
    if (updating.get(idsHere.get(id) ?? "") === id) {
      counts.updated++;
      return countNames(plan.census, record);
    }
    if (live || idsHere.has(id) || (live === false && deletedAt !== null)) return void counts.present++;
    const parentHere = idsHere.get(parentId ?? "");
    plan.adding.push(parentHere ? { ...record, parentId: parentHere } : record);
    if (deletedAt !== null) return void counts.deleted++;
    counts[status]++;
    counts.subtasks += Number(parentId !== null);
    counts.returning += Number(live === false);
    countNames(plan.census, record);
    const samples = status === "open" && parentId === null ? plan.samples : otherSamples;
    if (samples.length < SAMPLES) samples.push(record);
  });
  plan.samples = [...plan.samples, ...otherSamples].slice(0, SAMPLES);
  return plan;
}
