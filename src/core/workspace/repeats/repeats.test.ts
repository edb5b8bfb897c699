import { expectCachesRight } from "@test/support/cache-check";
import { type Device, openDevice } from "@test/support/workspace";

import { successorId } from "@/core/domain/dates/calendar";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { snoozeChoices } from "@/core/domain/dates/snooze";

import { completeTasks, reopenTask } from "../tasks/completion";
import { deletedQuery } from "../lists/day-queries";
import { deleteTasks } from "../tasks/deletion";
import { editTask, snoozeTasks } from "../tasks/edit-tasks";
import { todaySummaryQuery } from "@/core/workspace/today/queries";
import { setRepeat, skipOccurrence } from "./commands";

const repeat = (rule: string, from: "due" | "completion" = "due") => ({ rule, from });
const DAILY = repeat("FREQ=DAILY");
const WEEKLY = repeat("FREQ=WEEKLY");
const local = (time: string) => new Date(time).getTime();
const iso = (time: string) => new Date(time).toISOString();

let device: Device;
beforeEach(async () => void (device = await openDevice()));
afterEach(() => expectCachesRight(device));

const openIds = () =>
  device.connection.sqlite.prepare("SELECT id FROM task WHERE status = 'open' AND deletedAt IS NULL").pluck().all();

async function complete(id: string) {
  await completeTasks(device.workspace, [id]);
  return device.task(successorId(id));
}

/** Completes each occurrence on its due day, and gives the due dates that follow. */
async function duesAfter(dueAt: string, rule: string, count: number) {
  let task = await device.task(await device.add("Routine", { dueAt, repeat: repeat(rule) }));
  const dues = [];
  while (task && dues.length < count) {
    await device.travelTo(task.dueAt);
    task = await complete(task.id);
    dues.push(task?.dueAt);
  }
  return dues;
}

describe("the next occurrence", () => {
  test("keeps midnight when the clocks go back, and a snooze keeps 09:00 when they go forward", async () => {
    const dueAt = iso("2027-10-26T00:00");
    await device.travelTo(dueAt);
    const next = await complete(await device.add("Bins", { dueAt, repeat: WEEKLY }));
    expect(Date.parse(next.dueAt) - Date.parse(dueAt)).toBe(169 * 3_600_000);
    expect(next).toMatchObject({ dueAt: iso("2027-11-02T00:00"), snoozedUntil: local("2027-11-02T00:00") });
    const tomorrow = snoozeChoices(local("2027-03-27T12:00"), 1).find(({ label }) => label === "Tomorrow");
    expect(tomorrow.until).toBe(Date.parse("2027-03-28T07:00Z"));
  });

  test("returns to 02:30 after the night that has none", async () => {
    const times = ["2027-03-28T03:30", "2027-03-29T02:30", "2027-03-30T02:30"];
    expect(await duesAfter(iso("2027-03-27T02:30"), "FREQ=DAILY", 3)).toEqual(times.map(iso));
  });

  test.each([
    ["2027-01-30", "FREQ=MONTHLY", ["2027-02-28", "2027-03-30", "2027-04-30"]],
    ["2027-01-31", "FREQ=MONTHLY;BYMONTHDAY=15,31", ["2027-02-15", "2027-02-28", "2027-03-15", "2027-03-31"]],
    ["2028-02-29", "FREQ=YEARLY", ["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]],
    ["2027-03-09", "FREQ=MONTHLY;BYDAY=2TU", ["2027-04-13", "2027-05-11"]],
    ["2027-03-31", "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1", ["2027-04-30", "2027-05-31"]],
    ["2027-03-08", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR", ["2027-03-12", "2027-03-22"]],
    ["2027-03-10", "FREQ=DAILY;COUNT=3", ["2027-03-11", "2027-03-12", undefined]],
    ["2027-03-10", "FREQ=WEEKLY;UNTIL=20270317", ["2027-03-17", undefined]],
    ["2099-12-31", "FREQ=MONTHLY;INTERVAL=2", ["2100-02-28", "2100-04-30"]],
    ["2027-03-10", "FREQ=DAILY;INTERVAL=7;BYDAY=MO", [undefined]],
    ["2027-03-10", "FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20", [undefined]],
    ["2027-03-10", "FREQ=WEEKLY;BYDAY=MO;BYSETPOS=5", [undefined]],
  ])("from %s by %s clamps, returns and ends as the rule says", async (dueAt, rule, dues) => {
    expect(await duesAfter(dueAt, rule, dues.length)).toEqual(dues);
  });

  test("of a late daily task is one copy, due tomorrow", async () => {
    const id = await device.add("Stretch @health", { dueAt: "2027-03-05", repeat: DAILY });
    expect(await completeTasks(device.workspace, [id])).toMatchObject({ count: 1, nextDues: ["2027-03-11"] });
    expect(openIds()).toEqual([successorId(id)]);
    expect(await device.texts()).toEqual([]);
    await device.travelTo("2027-03-11T00:00");
    expect(await device.texts()).toEqual(["Stretch @health"]);
    expect(await device.ask(todaySummaryQuery)).toMatchObject({ total: 1 });
  });

  test("counted from completion sleeps until its day, whatever the old snooze was", async () => {
    await device.travelTo("2027-02-20T10:00");
    const id = await device.add("Water", {
      dueAt: "2027-03-01",
      repeat: repeat("FREQ=DAILY;INTERVAL=4", "completion"),
    });
    await snoozeTasks(device.workspace, [id], local("2027-02-27T09:00"));
    await device.travelTo("2027-03-10T10:00");
    expect(await complete(id)).toMatchObject({ dueAt: "2027-03-14", snoozedUntil: local("2027-03-14T00:00") });
    expect(await device.ask(todaySummaryQuery)).toMatchObject({ overdue: 0 });
  });

  test("of a monthly task wakes a week early, and one with no due date counts from today", async () => {
    const next = await complete(await device.add("Rent", { repeat: repeat("FREQ=MONTHLY") }));
    expect(next).toMatchObject({ dueAt: "2027-04-10", snoozedUntil: local("2027-04-03T00:00") });
    expect(repeatInWords(next.repeat)).toBe("Every month on the 10th");
  });

  test("has its subtasks open again, while the finished occurrence stays done", async () => {
    const id = await device.add("Clean the fish tank", { dueAt: "2027-03-10", repeat: WEEKLY });
    const filter = await device.add("Rinse filter", { parentId: id, dueAt: "2027-03-09" });
    await completeTasks(device.workspace, [filter, await device.add("Change water", { parentId: id })]);
    const next = await complete(id);
    await device.travelTo("2027-03-17T08:00");
    expect(await device.rows()).toMatchObject([{ id: next.id, subtasks: { done: 0, total: 2 } }]);
    expect(await device.task(successorId(filter))).toMatchObject({ dueAt: "2027-03-16" });
    expect(await device.task(filter)).toMatchObject({ status: "done", parentId: id });
  });

  test("has the same ids on two devices", async () => {
    const id = await device.add("Stretch", { dueAt: "2027-03-10", repeat: DAILY });
    const records = await device.workspace.read((db) => db.get("task", [id]));
    const other = await openDevice({ name: "other", now: local("2027-03-12T20:00") });
    await other.workspace.database.write((tx) => tx.put("task", records));
    await completeTasks(other.workspace, [id]);
    await other.travelTo("2027-03-13T08:00");
    expect(await other.rows()).toMatchObject([{ id: (await complete(id)).id }]);
  });

  test("is opened for each task of a bulk completion, and one undo takes all back", async () => {
    const ids = [await device.add("A", { repeat: DAILY }), await device.add("B", { repeat: WEEKLY })];
    await completeTasks(device.workspace, [...ids, await device.add("C")]);
    expect(openIds().sort()).toEqual(ids.map(successorId).sort());
    await device.workspace.undo();
    expect(openIds()).toHaveLength(3);
    await device.workspace.redo();
    expect(openIds().sort()).toEqual(ids.map(successorId).sort());
  });
});

describe("a repeating subtask", () => {
  test("comes back under its parent, and ends with it", async () => {
    const parentId = await device.add("Course");
    const next = await complete(await device.add("Practise", { parentId, repeat: DAILY }));
    expect(next.parentId).toBe(parentId);
    await complete(parentId);
    expect(openIds()).toEqual([]);
  });

  test("goes into its parent's next occurrence once", async () => {
    const parentId = await device.add("Week plan", { repeat: WEEKLY });
    await complete(await device.add("Practise", { parentId, repeat: DAILY }));
    const next = await complete(parentId);
    expect(await device.texts(next.id)).toEqual(["Practise"]);
    expect(openIds()).toHaveLength(2);
  });
});

describe.each([
  ["Reopen", (id: string) => reopenTask(device.workspace, id)],
  ["Undo", (_: string, entry) => device.workspace.undo(entry)],
])("%s", (_, takeBack) => {
  let id: string, subtask: string;
  const completeLater = async () => {
    device.clock.now += 1000;
    const { entry } = await completeTasks(device.workspace, [id]);
    device.clock.now += 1000;
    return entry;
  };
  beforeEach(async () => {
    id = await device.add("Bins", { dueAt: "2027-03-10", repeat: WEEKLY });
    subtask = await device.add("Paper", { parentId: id });
  });

  test("withdraws an untouched successor, which comes back fresh the next time", async () => {
    for (const text of ["Bins out", "Bins in"]) {
      await takeBack(id, await completeLater());
      expect(openIds().filter((each) => each !== subtask)).toEqual([id]);
      await editTask(device.workspace, id, { text });
    }
    expect(await complete(id)).toMatchObject({ text: "Bins in", deletedAt: null, dueAt: "2027-03-17" });
    expect(openIds()).toHaveLength(2);
  });

  test("leaves a withdrawn successor out of Recently deleted, unlike one that the person deletes", async () => {
    const deleted = async () => (await device.workspace.read(deletedQuery({ offset: 0, limit: 9 }).run)).rows;
    await takeBack(id, await completeLater());
    expect(await deleted()).toEqual([]);
    await completeLater();
    await deleteTasks(device.workspace, [successorId(id)]);
    expect(await deleted()).toMatchObject([{ id: successorId(id), subtasks: 1 }]);
  });

  test.each([
    ["was edited", () => editTask(device.workspace, successorId(id), { notes: "Glass too" })],
    ["has a finished subtask", () => completeTasks(device.workspace, [successorId(subtask)])],
    ["has a new subtask", () => device.add("Glass", { parentId: successorId(id) })],
  ])("keeps a successor that %s, and makes no second one", async (_, touch) => {
    const entry = await completeLater();
    await touch();
    await takeBack(id, entry);
    expect(openIds()).toEqual(expect.arrayContaining([id, successorId(id)]));
    expect(await completeTasks(device.workspace, [id])).toMatchObject({ nextDues: [] });
  });
});

test("a reopened occurrence whose repeat has moved on is a one-off, even past a deleted one", async () => {
  const id = await device.add("Stretch", { repeat: DAILY });
  const second = await complete(id);
  const third = await complete(second.id);
  await deleteTasks(device.workspace, [second.id]);
  await reopenTask(device.workspace, id);
  expect(await device.task(id)).toMatchObject({ repeat: null });
  expect(openIds().sort()).toEqual([id, third.id].sort());
});

describe("changing a repeat", () => {
  test("skipping moves the task on without completing it, until the last time", async () => {
    const id = await device.add("Gym", { dueAt: iso("2027-03-10T18:00"), repeat: repeat("FREQ=WEEKLY;COUNT=2") });
    await skipOccurrence(device.workspace, id);
    expect(await device.task(id)).toMatchObject({ status: "open", dueAt: iso("2027-03-17T18:00") });
    expect(await device.texts()).toEqual([]);
    await expect(skipOccurrence(device.workspace, id)).rejects.toThrow("last time");
    await device.workspace.undo();
    expect(await device.rows()).toMatchObject([{ dueAt: iso("2027-03-10T18:00") }]);
  });

  test("postponing one occurrence keeps the schedule, and its sleep follows the date", async () => {
    const next = await complete(await device.add("Bins", { dueAt: "2027-03-10", repeat: WEEKLY }));
    await editTask(device.workspace, next.id, { dueAt: "2027-03-19" });
    expect(await device.task(next.id)).toMatchObject({ snoozedUntil: local("2027-03-19T00:00") });
    await editTask(device.workspace, next.id, { dueAt: "2027-03-10" });
    expect(await device.texts()).toEqual(["Bins"]);
    await editTask(device.workspace, next.id, { dueAt: "2027-03-19" });
    expect(await complete(next.id)).toMatchObject({ dueAt: "2027-03-24" });
  });

  test("an occurrence that has woken stays in sight, and is no news, when its date or rule changes", async () => {
    const next = await complete(await device.add("Bins", { dueAt: "2027-03-10", repeat: WEEKLY }));
    await device.travelTo("2027-03-17T08:00");
    for (const edit of [{ dueAt: "2027-03-19" }, { repeat: DAILY }]) {
      await editTask(device.workspace, next.id, edit);
      expect(await device.texts()).toEqual(["Bins"]);
      expect(await device.ask(todaySummaryQuery)).toMatchObject({ total: 0 });
    }
  });

  test("stopping wakes the task and ends the series", async () => {
    const next = await complete(await device.add("Bins", { repeat: WEEKLY }));
    await setRepeat(device.workspace, next.id, null);
    expect(await device.rows()).toMatchObject([{ dueAt: "2027-03-17", repeat: null }]);
    expect(await complete(next.id)).toBeUndefined();
  });

  test("starting one gives an undated task its first day, and a senseless rule is refused", async () => {
    const id = await device.add("Bins");
    await expect(setRepeat(device.workspace, id, repeat("FREQ=SECONDLY"))).rejects.toThrow("can repeat");
    await setRepeat(device.workspace, id, repeat("FREQ=WEEKLY;INTERVAL=2;BYDAY=MO"));
    expect(await device.task(id)).toMatchObject({ dueAt: "2027-03-15" });
  });
});
