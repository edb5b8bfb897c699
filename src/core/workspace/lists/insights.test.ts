import fc from "fast-check";

import { DAY_MS, dayEnd, dayOf } from "@/core/domain/dates/due";
import { peakOf, type Period } from "@/core/domain/activity/insights";
import { newEvent, newTask } from "@/core/domain/records/new-records";
import type { ActivityEvent, Task } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { type Device, NOW, openDevice } from "@test/support/workspace";
import { inZone } from "@test/support/zone";

import { completeTasks, reopenTask } from "../tasks/completion";
import { deleteTasks, restoreTask } from "../tasks/deletion";
import { insightsQuery } from "./insights";
import { purge } from "@/core/upkeep/purge";

const ZONES = ["Europe/Berlin", "Asia/Kathmandu", "America/St_Johns", "Australia/Lord_Howe", "America/Los_Angeles"];

async function records<T extends "task" | "activityEvent">({ workspace, connection }: Device, table: T) {
  const ids = connection.sqlite.prepare(`SELECT id FROM ${table}`).pluck().all() as string[];
  return workspace.read((db) => db.get(table, ids));
}

const receive = ({ workspace }: Device, events: ActivityEvent[]) =>
  workspace.database.write((tx) => tx.put("activityEvent", events));

/** Counts by asking, for each day and each task, what had last happened to it. */
function bruteForce(all: ActivityEvent[], period: Period, now: number) {
  const events = all.filter(({ deletedAt }) => deletedAt === null).sort((a, b) => a.at - b.at);
  const ids = [...new Set(events.map(({ taskId }) => taskId))];
  const last = (id: string | null, types: string[], by: number) =>
    events.filter(({ taskId, type, at }) => taskId === id && types.includes(type) && at <= by).at(-1);
  const completion = (id: string | null, by: number) =>
    [last(id, ["completed", "reopened"], by)].filter((event) => event?.type === "completed");
  const exists = (id: string | null, by: number) =>
    (last(id, ["created", "restored", "deleted"], by)?.type ?? "deleted") !== "deleted";
  const completions = ids.flatMap((id) => completion(id, now)) as ActivityEvent[];
  return {
    completions: completions.length,
    days: Array.from({ length: period }, (_, index) => dayEnd(now, index + 1 - period)).map((end) => ({
      day: dayOf(end),
      completed: completions.filter(({ at }) => dayOf(at) === dayOf(end)).length,
      open: ids.filter((id) => exists(id, end) && completion(id, end).length === 0).length,
    })),
    hours: [0, 1, 2, 3, 4, 5, 6].map((day) =>
      Array.from(
        { length: 24 },
        (_, hour) => completions.filter((e) => e.weekday === day && e.localHour === hour).length,
      ),
    ),
  };
}

const ACTIONS = [
  "add",
  "add",
  "subtask",
  "import",
  "complete",
  "complete",
  "reopen",
  "delete",
  "restore",
  "undo",
  "redo",
] as const;
const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  pick: fc.nat(),
  minutes: fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 8 * 24 * 60 })),
});

test("the figures equal a brute-force count, after any history, in any zone and in any order of arrival", async () => {
  const history = fc.array(step, { minLength: 20, maxLength: 50 });
  await fc.assert(
    fc.asyncProperty(
      history,
      fc.constantFrom(...ZONES),
      fc.constantFrom<Period>(7, 30, 90),
      async (steps, zone, period) => {
        // Off the whole minute, as a person's completions are.
        const device = await openDevice({ now: NOW + 1234 });
        const { workspace, clock } = device;
        const ids = [await device.add("First")];
        const impliedCreations: ActivityEvent[] = [];
        const importTask = async (createdAt: number) => {
          const id = `imported${ids.length}`;
          await workspace.database.write((tx) => tx.put("task", [newTask(id, "Imported", createdAt)]));
          impliedCreations.push(newEvent(id, "created", id, createdAt));
          ids.push(id);
        };
        for (const { action, pick, minutes } of steps) {
          await device.travelTo(clock.now + minutes * 60_000);
          const id = ids[pick % ids.length]!;
          const commands = {
            add: async () => ids.push(await device.add("Task")),
            subtask: async () => ids.push(await device.add("Subtask", { parentId: id })),
            import: () => importTask(clock.now - (pick % 20) * DAY_MS),
            complete: () => completeTasks(workspace, [id]),
            reopen: () => reopenTask(workspace, id),
            delete: () => deleteTasks(workspace, [id]),
            restore: () => restoreTask(workspace, id),
            undo: () => workspace.undo(),
            redo: () => workspace.redo(),
          };
          await commands[action]().catch((error) => expect(error).toBeInstanceOf(Refusal));
        }
        await purge(workspace);
        const [tasks, events] = [await records(device, "task"), await records(device, "activityEvent")];

        const other = await openDevice({ now: clock.now });
        const shuffled = fc.sample(fc.shuffledSubarray(events, { minLength: events.length }), {
          seed: 1,
          numRuns: 1,
        })[0]!;
        for (const event of shuffled) await receive(other, [{ ...event, deletedAt: null }]);
        await receive(other, shuffled);
        await other.workspace.database.write((tx) => tx.put("task", tasks));

        await inZone(zone, async () => {
          const insights = await device.ask(insightsQuery(period));
          expect(insights).toEqual(bruteForce([...impliedCreations, ...events], period, clock.now));
          expect(await other.ask(insightsQuery(period))).toEqual(insights);
          const isOpen = ({ status, deletedAt }: Task) => status === "open" && deletedAt === null;
          expect(insights.days.at(-1)?.open).toBe(tasks.filter(isOpen).length);
        });
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});

test("a task completed on two devices counts once, and not at all once it is reopened", async () => {
  const device = await openDevice();
  const id = await device.add("Pay rent");
  await device.travelTo(NOW + DAY_MS);
  await completeTasks(device.workspace, [id]);
  await receive(device, [newEvent("elsewhere", "completed", id, NOW + 60_000)]);
  expect((await device.ask(insightsQuery(7))).days.map(({ completed }) => completed)).toEqual([0, 0, 0, 0, 0, 0, 1]);

  await device.travelTo(NOW + DAY_MS + 1);
  await reopenTask(device.workspace, id);
  expect((await device.ask(insightsQuery(7))).completions).toBe(0);
});

test("a new time zone cuts the days anew, and leaves the hour at which the work was done", async () => {
  const device = await openDevice({ now: Date.parse("2027-03-10T19:20:00+01:00") });
  await completeTasks(device.workspace, [await device.add("Call home")]);
  await device.travelTo("2027-03-12T12:00:00Z");
  const seenIn = (zone: string) =>
    inZone(zone, async () => {
      const { days, hours } = await device.ask(insightsQuery(7));
      return [days.find(({ completed }) => completed)?.day, peakOf(hours, 1)];
    });
  expect(await seenIn("Asia/Kolkata")).toEqual(["2027-03-10", { weekday: 3, hour: 19, count: 1 }]);
  expect(await seenIn("Asia/Kathmandu")).toEqual(["2027-03-11", { weekday: 3, hour: 19, count: 1 }]);
});

test("the workload ends at the true count when a task has arrived without its events", async () => {
  const [device, other] = [await openDevice(), await openDevice()];
  const task = await device.task(await device.add("Pay rent"));
  await other.workspace.database.write((tx) => tx.put("task", [task!]));
  expect((await other.ask(insightsQuery(7))).days.at(-1)?.open).toBe(1);
});
