import { openUpdraft, type Ports } from "@/core";
import { DAY_MS } from "@/core/domain/dates/due";
import type { Filter } from "@/core/domain/records/records";
import { purge } from "@/core/upkeep/purge";
import { addTask, type TaskInput } from "@/core/workspace/tasks/add-tasks";
import type { Query } from "@/core/workspace/query";
import { setPro } from "@/core/workspace/settings";
import { rankedQuery } from "@/core/workspace/lists/task-queries";
import { catchUp } from "@/core/workspace/upkeep";

import { nodePorts } from "./ports";

/** Wednesday, 10:00 in Berlin. */
export const NOW = Date.parse("2027-03-10T10:00:00+01:00");

/** A device of its own: real SQLite, a clock that the test sets, and ids that repeat from run to run. */
export async function openDevice({
  file = ":memory:",
  now = NOW,
  pro = false,
  name = "id",
  canBindMany = false,
  ports = {} as Partial<Ports>,
} = {}) {
  const clock = { now };
  const node = nodePorts(file, canBindMany);
  const { connection } = node;
  let lastId = 0;
  const newId = () => `${name}${String(++lastId).padStart(6, "0")}`;
  const updraft = await openUpdraft({ ...node, now: () => clock.now, newId, ...ports }).catch(async (error) => {
    await connection.close();
    throw error;
  });
  const { workspace, entitlements } = updraft;
  if (pro) await setPro(workspace, true);

  const ask = <Result>(query: Query<Result>) => workspace.read(query.run);
  const rows = async (parentId: string | null = null, filter?: Filter) =>
    (await ask(rankedQuery(parentId, { offset: 0, limit: 100_000 }, filter))).rows;

  return {
    updraft,
    workspace,
    entitlements,
    clock,
    connection,
    ask,
    rows,
    texts: async (parentId: string | null = null, filter?: Filter) =>
      (await rows(parentId, filter)).map(({ text }) => text),
    add: async (text: string, more: Partial<TaskInput> = {}) => (await addTask(workspace, { text, ...more })).id,
    task: async (id: string) => (await workspace.read((db) => db.get("task", [id])))[0],
    keyword: (keyword: string) => workspace.database.keywords.byName.get(keyword),
    /** Sets the clock, and lets the workspace notice. */
    travelTo: (time: number | string) => {
      clock.now = new Date(time).getTime();
      return catchUp(workspace);
    },
  };
}

/** Time passes, and the app is opened at least once a week. */
export async function passDays(days: number, ...devices: Device[]) {
  for (const device of devices) {
    await purge(device.workspace);
    for (let left = days; left > 0; left -= 7) {
      await device.travelTo(device.clock.now + Math.min(left, 7) * DAY_MS);
      await purge(device.workspace);
    }
  }
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
