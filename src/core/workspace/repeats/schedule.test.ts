import fc from "fast-check";

import { expectCachesRight } from "@test/support/cache-check";
import { type Device, openDevice } from "@test/support/workspace";
import { inZone } from "@test/support/zone";

import * as core from "@/core";
import { successorId } from "@/core/domain/dates/calendar";
import { dayOf, parseDue, shiftDay } from "@/core/domain/dates/due";
import { repeatInWords } from "@/core/domain/dates/repeat/words";

const ALL = { offset: 0, limit: 60 };
const local = (time: string) => new Date(time).getTime();
const iso = (time: string) => new Date(time).toISOString();

let device: Device;
beforeEach(async () => void (device = await openDevice({ now: local("2027-01-06T10:00") })));
afterEach(() => expectCachesRight(device));

const add = (rule: string, dueAt: string, from: "due" | "completion" = "due") =>
  device.add("Routine", { dueAt, repeat: { rule: `FREQ=${rule}`, from } });
const move = (id: string, dueAt: string | null) => core.editTask(device.workspace, id, { dueAt });
const textsOf = async (query) =>
  (await device.ask<{ rows: { text: string }[] }>(query(ALL))).rows.map(({ text }) => text);

async function complete(id: string, day?: string) {
  if (day) await device.travelTo(`${day}T12:00`);
  await core.completeTasks(device.workspace, [id]);
  return device.task(successorId(id));
}

describe("moving one occurrence", () => {
  test.each([
    ["MONTHLY;BYMONTHDAY=31", "2027-01-31", "2027-01-29", "2027-01-29", "2027-02-28"],
    ["MONTHLY", "2027-01-31", "2027-01-29", "2027-01-29", "2027-02-28"],
    ["MONTHLY;INTERVAL=3;BYMONTHDAY=31", "2027-01-31", "2027-02-01", "2027-02-01", "2027-04-30"],
    ["WEEKLY;INTERVAL=2;BYDAY=FR", "2027-01-08", "2027-01-11", "2027-01-11", "2027-01-22"],
    ["WEEKLY", "2027-01-06", "2027-01-15", "2027-01-07", "2027-01-13"],
    ["WEEKLY", "2027-01-06", "2027-01-13", "2027-01-12", "2027-01-20"],
    ["WEEKLY;COUNT=2", "2027-01-08", "2027-01-07", "2027-01-07", "2027-01-15"],
  ])("of %s from %s to %s, done on %s, gives %s", async (rule, dueAt, moved, done, next) => {
    const id = await add(rule, dueAt);
    await move(id, moved);
    expect(await complete(id, done)).toMatchObject({ dueAt: next });
  });

  test("to Today, when its time is past, keeps the time and the reminder of the later ones", async () => {
    const id = await add("DAILY", iso("2027-01-05T08:00"));
    await core.rescheduleOverdue(device.workspace, "2027-01-06");
    expect(await complete(id)).toMatchObject({ dueAt: iso("2027-01-07T08:00") });
    expect((await device.workspace.read(core.plannedReminders))[0].at).toBe(local("2027-01-07T08:00"));
  });

  test("by typing a day into its title leaves the repeat", async () => {
    const id = await add("WEEKLY", "2027-01-07");
    const read = await core.loadLineReader(device.workspace, { dayFirst: true, weekStart: 1 });
    await core.editTask(device.workspace, id, read("Routine saturday", { edited: await device.task(id) }).task);
    expect(await device.task(id)).toMatchObject({ text: "Routine", dueAt: "2027-01-09" });
    expect(await complete(id)).toMatchObject({ dueAt: "2027-01-14" });
  });

  test("makes no difference to a repeat that counts from completion", async () => {
    const id = await add("WEEKLY;INTERVAL=4", "2027-01-06", "completion");
    await move(id, "2027-02-10");
    expect(await complete(id, "2027-01-11")).toMatchObject({ dueAt: "2027-02-08" });
  });

  test("leaves the dates of later subtasks alone", async () => {
    const id = await add("WEEKLY", "2027-01-08");
    const step = await device.add("Step", { parentId: id, dueAt: "2027-01-07" });
    await move(id, "2027-01-10");
    await complete(id);
    expect(await device.task(successorId(step))).toMatchObject({ dueAt: "2027-01-14" });
  });

  test("keeps the schedule of a repeat that has no record of it, as the first release makes them", async () => {
    const id = await add("WEEKLY;INTERVAL=2", "2027-01-08");
    const task = { ...(await device.task(id)), repeat: { rule: "FREQ=WEEKLY;INTERVAL=2", from: "due" } };
    await device.workspace.database.write((tx) => tx.put("task", [task]));
    await move(id, "2027-01-11");
    expect(await device.workspace.undo()).toMatchObject({ skipped: 0 });
    await device.workspace.redo();
    await move(id, "2027-01-12");
    expect(await complete(id)).toMatchObject({ dueAt: "2027-01-22" });
  });

  test("outlasts a new ending, but not a new pattern or the removal of its date", async () => {
    const nextAfter = async (change: (id: string) => Promise<unknown>) => {
      const id = await add("WEEKLY;INTERVAL=2", "2027-01-08");
      await move(id, "2027-01-11");
      await change(id);
      return (await complete(id)).dueAt;
    };
    const toRule = (rule: string) => (id: string) => core.setRepeat(device.workspace, id, { rule, from: "due" });
    expect(await nextAfter(toRule("FREQ=WEEKLY;INTERVAL=2;COUNT=5"))).toBe("2027-01-22");
    expect(await nextAfter(toRule("FREQ=WEEKLY"))).toBe("2027-01-18");
    expect(await nextAfter((id) => move(id, null).then(() => move(id, "2027-01-12")))).toBe("2027-01-26");
  });
});

test.each([
  ["DAILY", iso("2027-01-07T08:00"), iso("2027-01-07T09:30"), "Every day", iso("2027-01-08T09:30")],
  ["WEEKLY;INTERVAL=2;BYDAY=FR", "2027-01-08", "2027-01-11", "Every 2 weeks on Monday", "2027-01-25"],
  ["WEEKLY;BYDAY=MO,FR", "2027-01-08", "2027-01-09", "Every Monday and Friday", "2027-01-11"],
  ["MONTHLY;BYMONTHDAY=-1", "2027-01-31", "2027-01-25", "Every month on the 25th", "2027-02-25"],
  ["MONTHLY;BYMONTHDAY=31", "2027-02-28", iso("2027-02-28T09:00"), "Every month on the 31st", iso("2027-03-31T09:00")],
  ["MONTHLY;BYDAY=2TU", "2027-01-12", "2027-01-20", "Every month on the 3rd Wednesday", "2027-02-17"],
  ["YEARLY;BYMONTH=1;BYMONTHDAY=31", "2027-01-31", "2027-02-02", "Every year on 2 February", "2028-02-02"],
])("moving the series %s from %s to %s makes it %s", async (rule, dueAt, moved, words, nextDue) => {
  const id = await add(rule, dueAt);
  await move(id, moved);
  await core.moveSeries(device.workspace, id);
  const next = await complete(id);
  expect([repeatInWords(next.repeat), next.dueAt]).toEqual([words, nextDue]);
});

test.each([
  ["07:00", "2027-01-07T21:00"],
  ["20:30", "2027-01-08T21:00"],
  ["22:00", "2027-01-08T21:00"],
])("last night's 21:00, ticked or skipped at %s, is next due %s", async (time, next) => {
  const [ticked, skipped] = [await add("DAILY", iso("2027-01-06T21:00")), await add("DAILY", iso("2027-01-06T21:00"))];
  await device.travelTo(`2027-01-07T${time}`);
  expect(await complete(ticked)).toMatchObject({ dueAt: iso(next) });
  expect(await core.skipOccurrence(device.workspace, skipped)).toMatchObject({ nextDue: iso(next) });
});

test.each([
  ["America/Los_Angeles", "08:00"],
  ["Asia/Tokyo", "20:00"],
])("in %s and back home, a repeat stays on Monday at %s", async (zone, time) => {
  const id = await add("WEEKLY;BYDAY=MO", iso(`2027-01-11T${time}`));
  const step = await device.add("Step", { parentId: id, dueAt: "2027-01-10" });
  await inZone(zone, async () => {
    await device.travelTo(local((await device.task(id)).dueAt));
    await core.setRepeat(device.workspace, id, { rule: "FREQ=WEEKLY;BYDAY=MO;COUNT=9", from: "due" });
    expect(await complete(id)).toMatchObject({ dueAt: iso(`2027-01-18T${time}`) });
  });
  expect(await device.task(successorId(step))).toMatchObject({ dueAt: "2027-01-17" });
  expect(await complete(successorId(id), "2027-01-18")).toMatchObject({ dueAt: iso(`2027-01-25T${time}`) });
});

describe("Reopen", () => {
  test.each([
    ["the task", "due"],
    ["a subtask", "due"],
    ["the task", "completion"],
  ] as const)("of %s says what it withdrew, and that date comes back (from %s)", async (which, from) => {
    const id = await add("DAILY", "2027-01-06", from);
    const step = await device.add("Step", { parentId: id });
    await complete(id);
    for (const hour of ["09", "15"]) {
      await device.travelTo(`2027-01-07T${hour}:00`);
      const { withdrawn } = await core.reopenTask(device.workspace, which === "the task" ? id : step);
      expect(withdrawn).toEqual([{ text: "Routine", dueAt: "2027-01-07" }]);
      expect(await complete(id)).toMatchObject({ dueAt: "2027-01-07", deletedAt: null });
      expect(await textsOf(core.todayQuery)).toEqual(["Routine"]);
    }
  });

  test.each([
    ["due", "2027-01-13", "2027-01-13"],
    ["due", "2027-01-14", "2027-01-20"],
    ["completion", "2027-01-09", "2027-01-16"],
  ] as const)("of a weekly task that counts from %s, done again on %s, gives %s", async (from, done, dueAt) => {
    const id = await add("WEEKLY", "2027-01-06", from);
    await complete(id);
    await core.reopenTask(device.workspace, id);
    expect(await complete(id, done)).toMatchObject({ dueAt });
  });
});

test.each(["added", "restored", "moved"])("a subtask %s under a finished occurrence leaves the next", async (how) => {
  const id = await add("WEEKLY", "2027-01-06");
  const step = await device.add("Step", { parentId: id });
  await core.deleteTasks(device.workspace, [step]);
  const next = await complete(id);
  if (how === "added") await device.add("Forgotten", { parentId: id });
  else if (how === "restored") await core.restoreTasks(device.workspace, [step]);
  else await core.moveUnder(device.workspace, [await device.add("Other")], id);
  expect(await device.task(id)).toMatchObject({ status: "open", repeat: null });
  expect(await device.task(next.id)).toEqual(next);
  expect(await complete(id)).toEqual(next);
});

test("Skip leaves finished subtasks in Completed, and gives the next occurrence open ones", async () => {
  const id = await add("WEEKLY", "2027-01-06");
  const first = await device.add("First", { parentId: id });
  await device.add("Part", { parentId: first });
  await device.add("Second", { parentId: id });
  await core.completeTasks(device.workspace, [first]);
  for (let times = 0; times < 2; times++) {
    await core.skipOccurrence(device.workspace, id);
    expect(await textsOf(core.completedQuery)).toEqual(["First", "Part"]);
    expect(await device.rows(id)).toMatchObject([
      { text: "First", subtasks: { done: 0, total: 1 } },
      { text: "Second" },
    ]);
    expect((await device.ask(core.taskDetailQuery(id))).row.subtasks).toEqual({ done: 0, total: 2 });
    expect(await device.workspace.undo()).toMatchObject({ skipped: 0 });
    expect(await device.rows()).toMatchObject([{ subtasks: { done: 1, total: 2 } }]);
  }
});

test("a new repeat that starts more than a week on waits, unless it is chosen for today", async () => {
  const repeat = { rule: "FREQ=WEEKLY", from: "due" } as const;
  await device.add("Typed", { dueAt: "2027-11-01", repeat });
  await core.setRepeat(device.workspace, await device.add("Set later", { dueAt: "2027-11-01" }), repeat);
  await device.add("Soon", { dueAt: "2027-01-13", repeat });
  await device.add("Chosen", { dueAt: "2027-11-01", repeat, forToday: true });
  expect(await device.texts()).toEqual(["Soon", "Chosen"]);
  await device.travelTo("2027-11-01T00:00");
  expect(await device.texts()).toHaveLength(4);
});

describe("whatever is done to one occurrence", () => {
  const START = "2027-01-08";
  const everyDays = (step: number) => Array.from({ length: 900 / step }, (_, n) => shiftDay(START, n * step));
  const monthEnds = (step: number) => Array.from({ length: 30 }, (_, n) => dayOf(new Date(2027, n * step + 1, 0)));
  /** Each rule's days, worked out without the recurrence library. */
  const SCHEDULES: Record<string, string[]> = {
    DAILY: everyDays(1),
    "DAILY;INTERVAL=3;COUNT=12": everyDays(3).slice(0, 12),
    WEEKLY: everyDays(7),
    "WEEKLY;INTERVAL=2;BYDAY=FR": everyDays(14),
    "WEEKLY;BYDAY=MO,FR": everyDays(1).filter((day) => [1, 5].includes(parseDue(day).getDay())),
    MONTHLY: monthEnds(1),
    "MONTHLY;INTERVAL=3;BYMONTHDAY=31": monthEnds(3),
  };
  const turn = fc.record({
    moves: fc.array(fc.integer({ min: -10, max: 20 }), { maxLength: 2 }),
    daysLate: fc.integer({ min: -10, max: 20 }),
    ending: fc.constantFrom("complete", "skip", "reopen", "undo"),
    daysUntilReopened: fc.nat(3),
  });

  test("the later ones stay on the schedule, with missed ones skipped and none asked for twice", async () => {
    const rules = fc.constantFrom(...Object.keys(SCHEDULES));
    const turns = fc.array(turn, { minLength: 2, maxLength: 6 });
    const property = fc.asyncProperty(rules, fc.boolean(), turns, async (rule, hasTime, history) => {
      device = await openDevice({ now: local("2027-01-06T10:00") });
      const dueOn = (day?: string) => (day && hasTime ? iso(`${day}T08:00`) : day);
      const today = () => dayOf(device.clock.now);
      const waitFor = (day: string) => device.travelTo(Math.max(device.clock.now + 1000, local(`${day}T12:00`)));
      let scheduled = SCHEDULES[rule][0];
      let id = await add(rule, dueOn(scheduled));
      for (const { moves, daysLate, ending, daysUntilReopened } of history) {
        let own = scheduled;
        for (const days of moves) await move(id, (own = shiftDay(own, days)));
        await waitFor(shiftDay(own, daysLate));
        const isFree = (day: string) => (ending === "skip" ? day > own : day !== own);
        const next = SCHEDULES[rule].find((day) => day > scheduled && day > today() && isFree(day));

        if (ending === "skip" && next) await core.skipOccurrence(device.workspace, id);
        else if (ending === "skip") return expect(core.skipOccurrence(device.workspace, id)).rejects.toThrow("last");
        else {
          await complete(id);
          if (ending !== "complete") {
            await waitFor(shiftDay(today(), daysUntilReopened));
            await (ending === "undo" ? device.workspace.undo() : core.reopenTask(device.workspace, id));
            await complete(id);
          }
          id = successorId(id);
        }
        const open = device.connection.sqlite.prepare("SELECT dueAt FROM task WHERE layer < 2").pluck().all();
        expect([...open]).toEqual(next ? [dueOn(next)] : []);
        if (!next) return;
        scheduled = next;
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  }, 120_000);
});
