import { type Device, openDevice } from "@test/support/workspace";
import { inZone } from "@test/support/zone";

import { MOST_REMINDERS } from "@/core/domain/dates/reminders";

import { changeSettings } from "../settings";
import { completeTasks } from "../tasks/completion";
import { deleteTasks } from "../tasks/deletion";
import { editTask, snoozeTasks } from "../tasks/edit-tasks";
import { plannedReminders } from "./reminders";

const iso = (time: string) => new Date(time).toISOString();

let device: Device;
beforeEach(async () => void (device = await openDevice()));

async function plan() {
  const reminders = await device.workspace.read(plannedReminders);
  return reminders.map(({ at, title, body }) => `${new Date(at).toISOString().slice(5, 16)} ${title}: ${body}`);
}

test("a due time, the morning of a plain date and the end of a snooze ring, and nothing past or closed does", async () => {
  const parentId = await device.add("Report", { dueAt: "2027-03-11" });
  await device.add("Figures", { parentId, dueAt: iso("2027-03-10T15:30") });
  await snoozeTasks(device.workspace, [await device.add("Garden")], Date.parse("2027-03-12T18:00"));
  await device.add("This morning's", { dueAt: "2027-03-10" });
  await device.add("Late", { dueAt: iso("2027-03-10T09:59") });
  await completeTasks(device.workspace, [await device.add("Done", { dueAt: "2027-03-11" })]);
  await deleteTasks(device.workspace, [await device.add("Gone", { dueAt: "2027-03-11" })]);
  expect(await plan()).toEqual([
    "03-10T14:30 Figures: Due now",
    "03-11T08:00 Report: Due today",
    "03-12T17:00 Garden: Back from snooze",
  ]);
});

test("a task that wakes as it falls due rings once", async () => {
  const id = await device.add("Rent", { dueAt: "2027-03-11" });
  await snoozeTasks(device.workspace, [id], Date.parse("2027-03-11T09:00"));
  expect(await plan()).toEqual(["03-11T08:00 Rent: Due today"]);
});

test("a repeat's own wake-up rings nothing, and mornings follow the time zone", async () => {
  const id = await device.add("Bins", { dueAt: "2027-03-10", repeat: { rule: "FREQ=WEEKLY", from: "due" } });
  await completeTasks(device.workspace, [id]);
  expect(await plan()).toEqual(["03-17T08:00 Bins: Due today"]);
  await inZone("America/Los_Angeles", async () => {
    await device.travelTo(device.clock.now);
    expect(await plan()).toEqual(["03-17T16:00 Bins: Due today"]);
  });
});

test("a reminder that has rung stays up only while it is true", async () => {
  const { workspace, reminders } = device.updraft;
  const ids = [];
  for (const minute of "12345") ids.push(await device.add("Call", { dueAt: iso(`2027-03-10T10:0${minute}`) }));
  const rung = await workspace.read(plannedReminders);
  const dismiss = jest.fn();
  Object.assign(reminders.notifier, { shown: async () => rung, dismiss });
  await device.travelTo("2027-03-10T10:30");
  await editTask(workspace, ids[0], { notes: "Still due" });
  await completeTasks(workspace, [ids[1]]);
  await deleteTasks(workspace, [ids[2]]);
  await snoozeTasks(workspace, [ids[3]], Date.parse("2027-03-10T15:00"));
  await editTask(workspace, ids[4], { dueAt: "2027-03-12" });
  await reminders.refresh();
  expect(dismiss.mock.calls.flat()).toEqual(rung.slice(1).map(({ id }) => id));
});

test("an early reminder rings as well, keeps its time over a clock change, and passes to the next occurrence", async () => {
  const add = async (text: string, dueAt: string, remindBefore: number, more = {}) => {
    const id = await device.add(text, { dueAt, ...more });
    await editTask(device.workspace, id, { remindBefore });
    return id;
  };
  await changeSettings(device.workspace, { reminderHour: 18 });
  await add("Call", iso("2027-03-10T15:00"), 90);
  await add("Soon", iso("2027-03-10T10:20"), 30);
  await add("Flight", iso("2027-03-29T12:00"), 2880);
  await completeTasks(device.workspace, [
    await add("Bins", "2027-03-10", 1440, { repeat: { rule: "FREQ=WEEKLY", from: "due" } }),
  ]);
  const flight = ["03-27T11:00 Flight: Due in 2 days", "03-29T10:00 Flight: Due now"];
  expect(await plan()).toEqual([
    "03-10T09:20 Soon: Due now",
    "03-10T12:30 Call: Due in 90 minutes",
    "03-10T14:00 Call: Due now",
    "03-16T17:00 Bins: Due tomorrow",
    "03-17T17:00 Bins: Due today",
    ...flight,
  ]);
  await device.travelTo("2027-03-27T11:59");
  expect(await plan()).toEqual([...flight, "03-30T16:00 Bins: Due tomorrow", "03-31T16:00 Bins: Due today"]);
  await expect(add("Never", "2027-04-01", 0)).rejects.toThrow("up to 365 days");
});

test("many tasks at one moment ring once", async () => {
  for (const text of "ABCDE") await device.add(text, { dueAt: "2027-03-11" });
  expect(await plan()).toEqual(["03-11T08:00 5 tasks due today: E\nD\nC\n…"]);
});

test("a reminder for many tasks is taken down when the last of them is done", async () => {
  const { workspace, reminders } = device.updraft;
  const ids = [];
  for (const text of "ABCDE") ids.push(await device.add(text, { dueAt: "2027-03-11" }));
  const rung = await workspace.read(plannedReminders);
  const dismiss = jest.fn();
  Object.assign(reminders.notifier, { shown: async () => rung, dismiss });
  await device.travelTo("2027-03-11T10:00");
  await completeTasks(workspace, ids.slice(1));
  await reminders.refresh();
  expect(dismiss).not.toHaveBeenCalled();
  await completeTasks(workspace, ids);
  await reminders.refresh();
  expect(dismiss).toHaveBeenCalledWith(rung[0].id);
});

describe("a repeat that is not ticked", () => {
  const add = (text: string, dueAt: string, rule = "DAILY", from: "due" | "completion" = "due") =>
    device.add(text, { dueAt, repeat: { rule: `FREQ=${rule}`, from } });

  test("rings again on each of its days in the coming week, until it ends", async () => {
    await add("Pill", iso("2027-03-08T10:30"), "DAILY;COUNT=4");
    await editTask(device.workspace, await add("Bins", "2027-03-02", "WEEKLY"), { remindBefore: 1440 });
    await add("Plants", "2027-03-09", "DAILY", "completion");
    expect(await plan()).toEqual([
      "03-10T09:30 Pill: Due now",
      "03-11T09:30 Pill: Due now",
      "03-15T08:00 Bins: Due tomorrow",
      "03-16T08:00 Bins: Due today",
    ]);
  });

  test("is quiet while it is put off", async () => {
    await editTask(device.workspace, await add("Moved", "2027-03-09"), { dueAt: "2027-03-16" });
    await snoozeTasks(device.workspace, [await add("Snoozed", "2027-03-09")], Date.parse("2027-03-17T09:00"));
    expect((await plan()).sort()).toEqual([
      "03-16T08:00 Moved: Due today",
      "03-17T08:00 Moved: Due today",
      "03-17T08:00 Snoozed: Due today",
    ]);
  });

  test("rings together with the other tasks of its day", async () => {
    await add("Bins", "2027-03-04", "WEEKLY");
    for (const text of "ABC") await device.add(text, { dueAt: "2027-03-11" });
    expect(await plan()).toEqual(["03-11T08:00 4 tasks due today: C\nB\nA\n…"]);
  });

  test("keeps that reminder up until it is ticked", async () => {
    const { workspace, reminders } = device.updraft;
    const id = await add("Pill", iso("2027-03-09T21:00"));
    const [rung] = await workspace.read(plannedReminders);
    const dismiss = jest.fn();
    Object.assign(reminders.notifier, { shown: async () => [rung], dismiss });
    await device.travelTo("2027-03-10T21:05");
    await reminders.refresh();
    expect(dismiss).not.toHaveBeenCalled();
    await completeTasks(workspace, [id]);
    await reminders.refresh();
    expect(dismiss).toHaveBeenCalledWith(rung.id);
  });
});

test("only the soonest are planned, and a plain date comes before the times of its day", async () => {
  const noon = Date.parse("2027-03-11T12:00");
  for (let minute = 0; minute < 80; minute++) {
    await device.add(`At ${minute}`, { dueAt: new Date(noon + minute * 60_000).toISOString() });
  }
  await device.add("All day", { dueAt: "2027-03-11" });
  const reminders = await plan();
  expect(reminders).toHaveLength(MOST_REMINDERS);
  expect([reminders[0], reminders.at(-1)]).toEqual(["03-11T08:00 All day: Due today", "03-11T11:58 At 58: Due now"]);
});
