import cases from "@test/cases/moves.json";
import { deviceWith, drag, idsOf } from "@test/support/moves";
import { openDevice } from "@test/support/workspace";
import fc from "fast-check";

import { AWAKE, withToken } from "@/core/domain/records/filter";
import { describeLesson } from "@/core/domain/learning/lesson";
import { newKeyword, newTask } from "@/core/domain/records/new-records";
import { LEARNING_RATES } from "@/core/domain/records/settings";

import { addOutline } from "../tasks/add-tasks";
import { editTask } from "../tasks/edit-tasks";
import { changeSettings } from "../settings";
import { moveTask, moveToEnd, moveWithoutLesson, nudgeTask } from "./move";

const SHOWN = withToken(AWAKE, "tag", "shown");

const workAndHome = () => deviceWith({ work: 7, home: 3 }, ["@work report", "@home dishes"]);

test.each(cases)(
  "worked move: $name",
  async ({ now, rate, keywords, tasks, visibleIds, orderBefore, move, expected }) => {
    const device = await openDevice({ now, pro: true });
    const [learningRate] = Object.entries(LEARNING_RATES).find(([, value]) => value === rate)!;
    await changeSettings(device.workspace, { learningRate });
    await device.workspace.database.write(async (tx) => {
      await tx.put(
        "keyword",
        Object.entries(keywords).map(([name, fields]) => ({ ...newKeyword(name, true, now), ...fields })),
      );
      await tx.put(
        "task",
        tasks.map(({ id, keywords: names, manualBias, dueAt, createdAt, sortKey }) => {
          const text = [id, ...names.map((name) => `@${name}`), visibleIds?.includes(id) ? "#shown" : ""].join(" ");
          return {
            ...newTask(id, text, createdAt),
            manualBias,
            sortKey,
            dueAt: dueAt && new Date(dueAt).toISOString(),
          };
        }),
      );
    });
    expect(await idsOf(device)).toEqual(orderBefore);

    await drag(device, (visibleIds ?? orderBefore).indexOf(move.id), move.to, visibleIds ? SHOWN : undefined);

    const rows = await device.rows();
    expect(rows.map(({ id }) => id)).toEqual(expected.order);
    expect(rows.map(({ score }) => score / 1e6)).toEqual(expected.scores);
    expect(await device.task(move.id)).toMatchObject({ manualBias: expected.manualBias, sortKey: expected.sortKey });
    expect(Object.fromEntries(Object.keys(keywords).map((name) => [name, device.keyword(name).elevation]))).toEqual(
      expected.elevations,
    );
  },
);

test("a drop in a list that sorts itself holds, and says what it taught", async () => {
  const device = await deviceWith({ work: 7, home: 3 }, ["@work report", "@work slides", "@work mail", "@home dishes"]);
  const { lesson, position } = await drag(device, 3, 0);
  expect((await device.texts())[0]).toBe("@home dishes");
  expect(position).toBe(1);
  expect([device.keyword("home").elevation, device.keyword("work").elevation]).toEqual([4.025, 6.4875]);
  expect(describeLesson(lesson)).toEqual({
    headline: "@home matters more now",
    followed: "3 other @work tasks moved down",
  });
});

test("a new workspace's first drag teaches", async () => {
  const device = await deviceWith({}, ["@work report", "@home dishes"]);
  const { lesson } = await drag(device, 1, 0);
  expect(describeLesson(lesson)).toEqual({
    headline: "@home now ranks above @work",
    followed: "1 other @work task moved down",
  });
});

test.each([3, 250])("a move among %i tasks with some words counts only those", async (count) => {
  const device = await openDevice();
  const lines = Array.from({ length: count }, (_, index) => `Pay bill ${index}\nOther ${index}`);
  await addOutline(device.workspace, lines.join("\n"));
  const filter = { ...AWAKE, query: "BILL" };
  expect(await drag(device, 0, 2, filter)).toMatchObject({ position: 3 });
  expect((await device.texts()).slice(0, 6)).toEqual([
    "Other 0",
    "Pay bill 1",
    "Other 1",
    "Pay bill 2",
    "Pay bill 0",
    "Other 2",
  ]);
});

test("an order chosen among equal tasks outlasts a new task", async () => {
  const device = await deviceWith({}, ["a @home", "b @home", "c @home"]);
  await drag(device, 2, 0);
  await device.add("d @home");
  expect((await device.texts()).filter((text) => text !== "d @home")).toEqual(["c @home", "a @home", "b @home"]);
});

test("five tasks dragged to the top of 150, one after another, all stay there", async () => {
  const line = fc
    .uniqueArray(fc.nat(14), { maxLength: 3 })
    .map((names) => `task ${names.map((n) => `@k${n}`).join(" ")}`);
  const list = fc.array(line, { minLength: 150, maxLength: 150 });
  const elevations = fc.array(fc.nat(100), { minLength: 15, maxLength: 15 });
  const picks = fc.array(fc.integer({ min: 5, max: 149 }), { minLength: 5, maxLength: 5 });
  const property = fc.asyncProperty(list, elevations, picks, async (lines, tenths, indexes) => {
    const device = await deviceWith(Object.fromEntries(tenths.map((value, n) => [`k${n}`, value / 10])), lines);
    const dragged: string[] = [];
    for (const index of indexes) dragged.unshift((await drag(device, index, 0)).move.id);
    expect((await idsOf(device)).slice(0, 5)).toEqual(dragged);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("tied tasks are respaced when no number is left between two of them", async () => {
  const device = await deviceWith(
    {},
    Array.from({ length: 30 }, (_, n) => `task ${n}`),
  );
  const expected = await idsOf(device);
  for (const [from, to] of [...Array(25).fill([29, 1]), ...Array(25).fill([0, 28])]) {
    await drag(device, from, to);
    expected.splice(to, 0, ...expected.splice(from, 1));
    expect(await idsOf(device)).toEqual(expected);
  }
});

test("several key presses are one move from where the task started", async () => {
  const setUp = () => deviceWith({ a: 9, b: 7, c: 5, d: 3 }, ["@a", "@b", "@c", "@d"]);
  const [pressed, dragged] = [await setUp(), await setUp()];
  const id = pressed.ids[3];
  await Promise.all(
    ["up", "up", "up", "up", "down"].map((direction) => nudgeTask(pressed.workspace, { id, direction })),
  );
  await drag(dragged, 3, 1);
  expect(await pressed.rows()).toEqual(await dragged.rows());
  expect(
    pressed.connection.sqlite.prepare("SELECT id FROM activityEvent WHERE type = 'moved' AND deletedAt IS NULL").all(),
  ).toHaveLength(1);
  await pressed.workspace.undo();
  expect(await pressed.rows()).toEqual(await (await setUp()).rows());
});

test('"Only this task" keeps the place and takes back the lesson', async () => {
  const device = await workAndHome();
  await moveWithoutLesson(device.workspace, await drag(device, 1, 0));
  expect(await device.texts()).toEqual(["@home dishes", "@work report"]);
  expect([device.keyword("home").elevation, device.keyword("work").elevation]).toEqual([3, 7]);
  await device.workspace.undo();
  expect(await device.texts()).toEqual(["@work report", "@home dishes"]);
});

test("moving the first task to the top writes nothing", async () => {
  const device = await workAndHome();
  expect(await moveToEnd(device.workspace, device.ids[0], "up")).toMatchObject({ entry: null, position: 1 });
});

test("a move is logged with the keywords around it, and no task text", async () => {
  const device = await deviceWith({ a: 9, b: 7, c: 5, d: 3 }, ["secret @a", "secret @b", "secret @c", "secret @d"]);
  await drag(device, 3, 1);
  const { detail } = device.connection.sqlite.prepare("SELECT detail FROM activityEvent WHERE type = 'moved'").get();
  const row = (name) => ({ keywords: [name], overdue: false });
  expect(JSON.parse(detail)).toEqual({
    direction: "up",
    task: row("d"),
    passed: [row("b"), row("c")],
    shortOf: [row("a")],
  });
});

test("changing a moved task's keywords resets its bias, and other edits keep it", async () => {
  const device = await workAndHome();
  await drag(device, 1, 0);
  await editTask(device.workspace, device.ids[1], { text: "Wash the dishes @Home #quick" });
  expect((await device.task(device.ids[1])).manualBias).toBe(2.5625);
  await editTask(device.workspace, device.ids[1], { text: "Wash the dishes @work" });
  expect(await device.task(device.ids[1])).toMatchObject({ manualBias: 0, movedAt: null });
});

test("subtasks move among their siblings only", async () => {
  const device = await deviceWith({}, ["parent", "  one", "  two", "  three", "other"]);
  const [parent, one, , three, other] = device.ids;
  await moveTask(device.workspace, { id: three, passedId: one, direction: "up" });
  expect(await device.texts(parent)).toEqual(["three", "one", "two"]);
  await expect(moveTask(device.workspace, { id: one, passedId: other, direction: "down" })).rejects.toThrow(
    "The list changed",
  );
});

test("only tasks that changed rows are said to have moved", async () => {
  const device = await deviceWith({ work: 9, home: 1 }, ["@work report", "@work slides", "@work mail", "@home dishes"]);
  const { lesson } = await drag(device, 3, 2);
  expect(describeLesson(lesson).followed).toBe("1 other @work task moved down");
});

test("in a long list, they are counted around the drop", async () => {
  const work = Array.from({ length: 120 }, (_, n) => `@work ${n}`);
  const device = await deviceWith({ home: 5.01, work: 5 }, ["@home dishes", "@home bins", ...work]);
  const { lesson } = await drag(device, 0, 2);
  expect(describeLesson(lesson).followed).toBe("at least 99 other @work tasks moved up");
});
