import { importInto } from "@test/support/import";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import {
  completeTasks,
  doneTodayQuery,
  editTask,
  longOverdueQuery,
  moveInToday,
  planForToday,
  removeFromToday,
  reopenTask,
  rescheduleOverdue,
  setElevation,
  skipOccurrence,
  snoozeTasks,
  todayQuery,
  todaySummaryQuery,
} from "@/core";
import { DAY_MS } from "@/core/domain/dates/due";
import type { Task } from "@/core/domain/records/records";

const ALL = { offset: 0, limit: 100 };
const HOUR = 3_600_000;
const TODAY = "2027-03-10";
const at = (time: string) => new Date(`${TODAY}T${time}`).toISOString();

let device: Device;
beforeEach(async () => void (device = await openDevice()));
const textsOf = async (query = todayQuery) => (await device.ask(query(ALL))).rows.map(({ text }) => text);
const planned = (text: string, more = {}) => device.add(text, { forToday: true, ...more });
/** As a row arrives from an app that knows nothing of Today. */
async function receive(id: string, fields: Partial<Task>) {
  const task = { ...(await device.task(id))!, ...fields };
  await device.workspace.database.write((tx) => tx.put("task", [task]));
}

test("Today holds what is due, overdue, just woken or chosen: times first, then by score", async () => {
  const parentId = await device.add("Move house");
  await device.add("Lease", { parentId, dueAt: "2027-03-09" });
  await device.add("Standup @work", { dueAt: at("14:00") });
  await device.add("Dentist", { dueAt: at("11:00") });
  await planned("Report @work", { dueAt: TODAY });
  await planned("Dishes @home");
  await device.add("Tomorrow @work", { dueAt: "2027-03-10T23:01:00Z" });
  await snoozeTasks(device.workspace, [await device.add("Asleep", { dueAt: TODAY })], NOW + DAY_MS);
  await snoozeTasks(device.workspace, [await device.add("Woken")], NOW + 1000);
  await setElevation(device.workspace, "work", 8);
  await device.travelTo(NOW + 1000);

  expect(await textsOf()).toEqual(["Dentist", "Standup @work", "Report @work", "Dishes @home", "Lease", "Woken"]);
  const { rows, total } = await device.ask(todayQuery({ offset: 3, limit: 2 }));
  expect(total).toBe(6);
  expect(rows).toMatchObject([{ inToday: "planned" }, { inToday: "due", parent: { text: "Move house" } }]);
  await device.travelTo(NOW + 25 * HOUR);
  expect(await textsOf()).not.toContain("Woken");
});

test("what is due at midnight is in Today before it is late, after the other times", async () => {
  await device.add("Report @work", { dueAt: TODAY });
  await device.add("Essay", { dueAt: at("24:00") });
  await device.add("Dinner", { dueAt: at("19:00") });
  expect(await textsOf()).toEqual(["Dinner", "Essay", "Report @work"]);
});

test("what is overdue by more than 14 days is folded unless it was chosen, and is rescheduled alone", async () => {
  await device.add("14 days", { dueAt: "2027-02-24" });
  const old = await device.add("15 days", { dueAt: "2027-02-23" });
  await planned("Chosen", { dueAt: "2027-01-01" });
  expect((await textsOf()).sort()).toEqual(["14 days", "Chosen"]);
  expect(await textsOf(longOverdueQuery)).toEqual(["15 days"]);
  expect(await rescheduleOverdue(device.workspace, "2027-03-20", "long")).toMatchObject({ count: 1 });
  expect(await device.task(old)).toMatchObject({ dueAt: "2027-03-20" });
});

test("the summary names the next appointment, however low it ranks and however much is overdue", async () => {
  await device.add("Tomorrow", { dueAt: "2027-03-11" });
  expect(await device.ask(todaySummaryQuery)).toMatchObject({ total: 0, next: { text: "Tomorrow" } });
  await device.add("Ancient @work", { dueAt: "2026-01-01" });
  await device.add("Late @work", { dueAt: "2027-03-08" });
  expect(await device.ask(todaySummaryQuery)).toMatchObject({ total: 2, overdue: 2, next: { text: "Late @work" } });
  await device.add("Missed @work", { dueAt: at("09:00") });
  await device.add("Dentist", { dueAt: at("11:00") });
  await planned("Chosen");
  expect(await device.ask(todaySummaryQuery)).toMatchObject({ total: 5, overdue: 3, next: { text: "Dentist" } });
  await device.travelTo(at("11:05"));
  expect((await device.ask(todaySummaryQuery)).next?.text).toBe("Missed @work");
});

describe("Do today", () => {
  test("is no deadline, lasts for days, and is undone or taken back", async () => {
    const id = await device.add("Read @home");
    await planForToday(device.workspace, [id]);
    await device.travelTo(NOW + 30 * DAY_MS);
    expect(await device.rows()).toMatchObject([{ inToday: "planned", dueAt: null, overdue: false, score: 5e6 }]);
    await removeFromToday(device.workspace, [id]);
    expect(await textsOf()).toEqual([]);
    await device.workspace.undo();
    expect(await textsOf()).toEqual(["Read @home"]);
    await device.workspace.undo();
    expect(await textsOf()).toEqual([]);
  });

  test("wakes a task, and ends with a snooze made here or in an older app", async () => {
    const [here, there] = [await planned("Here"), await planned("There")];
    await snoozeTasks(device.workspace, [here], NOW + HOUR);
    await planForToday(device.workspace, [here]);
    expect(await textsOf()).toContain("Here");
    await snoozeTasks(device.workspace, [here], NOW + HOUR);
    await snoozeTasks(device.workspace, [here], null);
    await receive(there, { snoozedUntil: NOW + HOUR });
    await device.travelTo(NOW + 2 * DAY_MS);
    expect(await textsOf()).toEqual([]);
  });

  test("works on a task from a device whose clock is ahead", async () => {
    const id = await device.add("Early");
    await receive(id, { createdAt: NOW + HOUR });
    await planForToday(device.workspace, [id]);
    expect(await textsOf()).toEqual(["Early"]);
  });

  test("does not pass to a repeat's next occurrence or its subtasks, even if an older app copies it", async () => {
    const repeat = { rule: "FREQ=WEEKLY", from: "due" };
    const [done, skipped] = [await planned("Bins", { repeat }), await planned("Gym", { repeat })];
    for (const parentId of [done, skipped]) await planned("Step", { parentId });
    await completeTasks(device.workspace, [done]);
    await skipOccurrence(device.workspace, skipped);
    await receive(await planned("Copied"), { createdAt: NOW + HOUR });
    expect(await textsOf()).toEqual([]);
  });

  test("comes back with a task that is reopened the same day, and not later", async () => {
    const [slip, old] = [await planned("Slip"), await planned("Old")];
    await completeTasks(device.workspace, [slip, old]);
    await reopenTask(device.workspace, slip);
    expect(await textsOf(doneTodayQuery)).toEqual(["Old"]);
    await device.travelTo(NOW + DAY_MS);
    expect(await textsOf(doneTodayQuery)).toEqual([]);
    await reopenTask(device.workspace, old);
    expect(await textsOf()).toEqual(["Slip"]);
  });
});

describe("a move in Today", () => {
  test("ends on its row among times, ties and untouched tasks, and leaves the Task List as it was", async () => {
    for (const [index, time] of ["11:00", "11:00", "11:00", "15:00"].entries())
      await device.add(`Timed ${index} @work`, { dueAt: at(time) });
    for (const index of [1, 2, 3, 4]) await planned(`Chosen ${index} @home`);
    const taskList = await device.rows();
    const { keywords } = device.workspace.database;
    const idsInToday = async () => (await device.ask(todayQuery(ALL))).rows.map(({ id }) => id);

    // Each move from the untouched order, and then all of them in a row.
    for (const undoes of [true, false]) {
      for (let move = 0; move < 64; move++) {
        const [from, to] = [move % 8, move >> 3];
        if (from === to) continue;
        const before = await idsInToday();
        const wanted = [...before];
        wanted.splice(to, 0, ...wanted.splice(from, 1));
        await moveInToday(device.workspace, before[from]!, {
          passedId: before[to],
          direction: to < from ? "up" : "down",
        });
        expect(await idsInToday()).toEqual(wanted);
        if (undoes) await device.workspace.undo();
        expect(await idsInToday()).toEqual(undoes ? before : wanted);
      }
    }
    expect(await device.rows()).toEqual(taskList);
    expect(device.workspace.database.keywords).toEqual(keywords);
  });

  test("lets a new or changed time fall into time order", async () => {
    const first = await planned("First");
    await planned("Second");
    const lunch = await device.add("Lunch", { dueAt: at("13:00") });
    await moveInToday(device.workspace, first, { direction: "up" });
    await device.add("Call", { dueAt: at("15:00") });
    expect(await textsOf()).toEqual(["Lunch", "Call", "First", "Second"]);
    await moveInToday(device.workspace, lunch, { direction: "down", passedId: first });
    await editTask(device.workspace, lunch, { dueAt: at("12:00") });
    expect(await textsOf()).toEqual(["Lunch", "Call", "First", "Second"]);
  });
});

test("an imported task was done today only if its file says so", async () => {
  await importInto(device, { "todo.txt": `x Long ago\nx ${TODAY} This morning\n(A) Open` });
  expect(await textsOf(doneTodayQuery)).toEqual(["This morning"]);
});
