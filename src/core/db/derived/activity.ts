import sql, { raw } from "sql-template-tag";

import { hasTimeOfDay, LIFE_EVENTS, type LifeEvent, lifeOf } from "@/core/domain/activity/activity";
import { dayEnd, dayOf } from "@/core/domain/dates/due";
import { type Insights, sum } from "@/core/domain/activity/insights";
import type { EventType } from "@/core/domain/records/records";

import { valuesToLookUp } from "../write/bulk";
import { IS_LIFE_EVENT } from "./layers";
import type { Load, RecordKeys } from "../write/load";
import type { Reader } from "../engine/reader";
import { inOrder, insertRows } from "../write/rows";
import { batchesOf, each, type Session } from "../engine/session";
import type { Writer } from "../engine/writer";
import { slotOf, SlotTally } from "./slot-tally";

const LIFE_TYPES = new Set<EventType>(LIFE_EVENTS);
/** The hour of the week under which completions with no time of day are counted. */
const NO_HOUR = -1;

type Arrival = RecordKeys<"activityEvent"> & { taskId: string };

const isLifeEvent = (event: RecordKeys<"activityEvent">): event is Arrival =>
  event.taskId !== null && LIFE_TYPES.has(event.type);

/** Runs the write of some events, and brings the totals behind Insights up to date with them. */
export async function rollingUp(db: Writer, events: Load<"activityEvent">, write: () => Promise<void>): Promise<void> {
  const ofLife = events.items.filter(isLifeEvent);
  const taskIds = await valuesToLookUp(db, ofLife, ({ taskId }) => taskId, ["activityEvent", "taskId"]);
  const stored = await lifeEventsOf(db, taskIds);
  await write();

  const arriving = new Map<string, Arrival[]>();
  await db.slicer.each(ofLife, (event) => append(arriving, event.taskId, event));
  const slots = new SlotTally();
  const hours = new Map<number, number>();
  const count = (history: readonly LifeEvent[], sign: 1 | -1): void => {
    const { workload, completion } = lifeOf(history);
    for (const { at, by } of workload) slots.add(at, 0, sign * by);
    if (!completion) return;
    slots.add(completion.at, sign, 0);
    const hourOfWeek = hasTimeOfDay(completion) ? completion.weekday * 24 + completion.localHour : NO_HOUR;
    hours.set(hourOfWeek, (hours.get(hourOfWeek) ?? 0) + sign);
  };
  await db.slicer.each([...arriving.keys()], (taskId) => {
    const before = stored.get(taskId) ?? [];
    const after = new Map(before.map((event) => [event.id, event]));
    for (const event of arriving.get(taskId)?.map(events.make) ?? []) {
      if (event.deletedAt === null) after.set(event.id, event);
      else after.delete(event.id);
    }
    count(before, -1);
    count([...after.values()], 1);
  });

  await slots.store(db);
  const addCompleted = "DO UPDATE SET completed = completed + excluded.completed";
  await insertRows(db, "activityHour", inOrder("hourOfWeek", "completed"), [...hours], addCompleted);
}

async function lifeEventsOf(db: Session, taskIds: readonly string[]): Promise<Map<string, LifeEvent[]>> {
  const byTask = new Map<string, LifeEvent[]>();
  for (const batch of batchesOf(taskIds)) {
    const events = await db.jsonRows<LifeEvent & { taskId: string }>(sql`
      SELECT json_object('taskId', taskId, 'id', e.id, 'type', e.type, 'at', at, 'localHour', localHour, 'weekday', weekday,
        'detail', json(detail)) AS item
      FROM (SELECT value FROM ${each(batch)}) CROSS JOIN activityEvent e INDEXED BY eventByTask
      WHERE taskId = value AND ${raw(IS_LIFE_EVENT)}`);
    for (const event of events) append(byTask, event.taskId, event);
  }
  return byTask;
}

function append<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export async function readInsights(db: Reader, dayCount: number): Promise<Insights> {
  const ends = Array.from({ length: dayCount }, (_, index) => dayEnd(db.now, index + 1 - dayCount));
  const spans = ends.map((end) => [slotOf(dayEnd(end, -1)) + 1, slotOf(end)]);
  const totals = await db.jsonRows<[completed: number, opened: number]>(sql`
    SELECT (SELECT json_array(total(completed), total(opened)) FROM activitySlot
      WHERE slot BETWEEN value ->> 0 AND value ->> 1) AS item FROM ${each(spans)}`);
  const byHour = new Map(
    await db.jsonRows<[number, number]>(sql`SELECT json_array(hourOfWeek, completed) AS item FROM activityHour`),
  );

  // The line is drawn backwards from the tasks themselves, so it ends right even while some events have yet to arrive.
  const openNow = (await db.value<number>(sql`SELECT total(open) FROM taskGroup WHERE open > 0`)) ?? 0;
  let open = openNow - sum(totals.map(([, opened]) => opened));
  const days = ends.map((end, index) => {
    const [completed, opened] = totals[index] ?? [0, 0];
    open += opened;
    return { day: dayOf(end), completed, open: Math.max(0, open) };
  });
  const hours = Array.from({ length: 7 }, (_, weekday) =>
    Array.from({ length: 24 }, (_, hour) => byHour.get(weekday * 24 + hour) ?? 0),
  );
  return { days, hours, completions: sum([...byHour.values()]) };
}
