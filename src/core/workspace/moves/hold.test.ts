import { expectCachesRight } from "@test/support/cache-check";
import { deviceWith, drag, idsOf } from "@test/support/moves";
import { type Device, openDevice } from "@test/support/workspace";
import fc from "fast-check";

import { DAY_MS } from "@/core/domain/dates/due";
import { AWAKE, NO_FILTER, withToken } from "@/core/domain/records/filter";

import { setElevation } from "../keywords/elevation";
import { snoozeTasks } from "../tasks/edit-tasks";
import { moveTask, nudgeTask } from "./move";

const names = async (device: Device) => (await device.texts()).map((text) => text.split(" ")[0]).join(" ");
const tied = (count: number) => Array.from({ length: count }, (_, n) => `T${n} @${"abc"[n % 3]}`);

async function typed(tasks: string) {
  const device = await openDevice();
  for (const name of tasks.split(" ")) await device.add(`${name} ${name.startsWith("W") ? "@work" : "@home"}`);
  return device;
}

test("among 300 tasks over three tied keywords, a drag from 4th to 3rd ends 3rd", async () => {
  const device = await deviceWith({}, tied(300));
  expect(await drag(device, 3, 2)).toMatchObject({ position: 3 });
});

test("Move down goes one row down, though its lesson turns the list over", async () => {
  const device = await typed("H1 H2 H3 W1 W2 W3 W4 W5");
  await nudgeTask(device.workspace, { id: (await idsOf(device))[4], direction: "down" });
  expect(await names(device)).toBe("H3 H2 H1 W5 W4 W1 W3 W2");
});

test("a later drag does not put a task back under those that it passed", async () => {
  const device = await typed("W1 W2 W3 W4 W5 W6 W7 H1");
  await drag(device, 7, 2);
  await drag(device, 1, 0);
  expect(await names(device)).toBe("W7 W1 W6 W5 W4 W3 W2 H1");
});

test("a task that was moved down stays under the row above it", async () => {
  const device = await typed("H1 W1 W2 W3 W4");
  await drag(device, 0, 2);
  await drag(device, 3, 4);
  expect(await names(device)).toBe("H1 W3 W2 W4 W1");
});

test("a lesson in the Task List leaves moved subtasks on their rows", async () => {
  const device = await deviceWith({}, ["P @work", "  a @work", "  b @work", "  c @work", "H @home"]);
  const [parent, , b, c] = device.ids;
  await moveTask(device.workspace, { id: c, passedId: b, direction: "up" });
  await drag(device, 1, 0);
  expect(await device.texts(parent)).toEqual(["a @work", "c @work", "b @work"]);
});

test("far down the list a task keeps its score, but never rises into the held rows by that", async () => {
  const device = await deviceWith({ low: 1 }, [...Array(260).fill("@work"), "@low", "@low", "@low", "@low"]);
  const [within, last] = [(await drag(device, 255, 250)).move.id, (await drag(device, 261, 263)).move.id];
  await drag(device, 260, 0);
  const rows = await device.rows();
  expect(rows.findIndex(({ id }) => id === within)).toBe(203);
  expect(rows.at(-1)).toMatchObject({ id: last, score: 900_000 });
});

test.each([
  [29, "H2 H1 W1 W3 W2"],
  [31, "H2 H1 W3 W1 W2"],
])("a task that was moved %i days ago is held only if that is within a month", async (days, expected) => {
  const device = await typed("H1 H2 W1 W2 W3");
  await drag(device, 2, 1);
  await device.travelTo(device.clock.now + days * DAY_MS);
  await drag(device, 3, 0);
  expect(await names(device)).toBe(expected);
});

test("lessons that raise the keyword of the task on top do not carry it out of reach", async () => {
  const device = await deviceWith({ work: 9, home: 1 }, ["@work", "@work", "@home", "@home", "@home"]);
  await drag(device, 4, 0);
  const [top] = await device.rows();
  await drag(device, 4, 2);
  await drag(device, 4, 2);
  expect((await device.rows())[0]).toEqual(top);
});

test.each([10, 0])("a move to index %i writes no held task, as each is still on its row", async (to) => {
  const device = await deviceWith({ top: 9, a: 5, b: 3 }, [...Array(10).fill("@top"), "@a", "@b"]);
  for (let index = 0; index < 8; index++) await drag(device, 9, index);
  const { entry, move } = await drag(device, 11, to);
  const written = entry.steps.filter(({ table }) => table === "task").flatMap(({ edits }) => edits);
  expect(written.map(({ id }) => id)).toEqual([move.id]);
});

test("a long run of held tasks keeps its rows between two tied ones", async () => {
  const device = await deviceWith({ b: 4 }, [...Array(130).fill("@a"), "@b"]);
  for (let count = 0; count < 110; count++) await drag(device, 129, 5);
  const before = await idsOf(device);
  await setElevation(device.workspace, "b", 9);
  expect((await idsOf(device)).slice(5, 115)).toEqual(before.slice(5, 115));
});

const FILTERS = [undefined, undefined, withToken(AWAKE, "tag", "shown"), NO_FILTER];
const drops = fc.array(fc.record({ from: fc.nat(), to: fc.nat(), filter: fc.constantFrom(...FILTERS) }), {
  minLength: 6,
  maxLength: 12,
});

/** The task ends on the chosen side of the row that it passed, and on its own row unless that forbids it. */
async function expectDropToStay(device: Device, from: number, to: number, filter) {
  const before = await idsOf(device, filter);
  const { position } = await drag(device, from, to, filter);
  const after = await idsOf(device, filter);
  const [at, passedAt, step] = [after.indexOf(before[from]), after.indexOf(before[to]), Math.sign(to - from)];
  expect(position).toBe(at + 1);
  expect(Math.sign(at - passedAt)).toBe(step);
  if (at !== to) expect([Math.sign(at - to), at - passedAt]).toEqual([step, step]);
  return { id: before[from], left: before.toSpliced(from, 1).toSpliced(to, 0, before[from]), after };
}

test("every drop stays, held tasks keep their order, and undo puts all back", async () => {
  const task = fc.record({
    keywords: fc.uniqueArray(fc.nat(4), { maxLength: 3 }),
    dueAt: fc.constantFrom(null, null, "2027-03-01", "2027-03-20"),
    tag: fc.constantFrom("", "#shown"),
    snoozed: fc.constantFrom(false, false, false, false, true),
  });
  const property = fc.asyncProperty(
    fc.array(task, { minLength: 3, maxLength: 16 }),
    fc.array(fc.constantFrom(0, 3, 5, 5, 5, 5.05, 7, 10), { minLength: 5, maxLength: 5 }),
    drops,
    async (tasks, elevations, moves) => {
      const device = await openDevice({ pro: true });
      for (const { keywords, dueAt, tag, snoozed } of tasks) {
        const id = await device.add(`task ${keywords.map((n) => `@k${n}`).join(" ")} ${tag}`, { dueAt });
        if (snoozed) await snoozeTasks(device.workspace, [id], device.clock.now + DAY_MS);
      }
      for (const [n, elevation] of elevations.entries()) {
        if (device.keyword(`k${n}`)) await setElevation(device.workspace, `k${n}`, elevation);
      }
      const start = await device.rows(null, NO_FILTER);
      const moved: string[] = [];
      for (const { from, to, filter } of moves) {
        const [{ length }, whole] = [await idsOf(device, filter), await idsOf(device)];
        if (length < 2 || from % length === to % length) continue;
        const { id, left, after } = await expectDropToStay(device, from % length, to % length, filter);
        const isHeld = (one: string) => one !== id && moved.includes(one) && whole.includes(one);
        const withDropped = (ids: string[]) => ids.filter((one) => one === id || isHeld(one));
        expect(withDropped(after)).toEqual(withDropped(left));
        expect((await idsOf(device)).filter(isHeld)).toEqual(whole.filter(isHeld));
        moved.push(id);
      }
      await expectCachesRight(device);
      while (moved.pop()) await device.workspace.undo();
      expect(await device.rows(null, NO_FILTER)).toEqual(start);
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 100 });
});

test("drops stay in a list that is longer than the held rows", async () => {
  const property = fc.asyncProperty(drops, async (moves) => {
    const lines = tied(300).map((line, n) => (n % 2 ? line : `${line} #shown`));
    const device = await deviceWith({}, lines);
    for (const { from, to, filter } of moves) {
      const { length } = await idsOf(device, filter);
      if (from % length !== to % length) await expectDropToStay(device, from % length, to % length, filter);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 8, unbiased: true });
});
