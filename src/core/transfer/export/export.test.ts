import fc from "fast-check";

import { EXPORTED, JSON_ARRAYS, RECORD_KINDS, unescapeFormula } from "@/core/domain/records/export-format";
import { newRecord, newTask } from "@/core/domain/records/new-records";
import type { Task } from "@/core/domain/records/records";
import { addTask } from "@/core/workspace/tasks/add-tasks";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { setElevation } from "@/core/workspace/keywords/elevation";
import { localValueQuery } from "@/core/workspace/query";
import { changeSettings } from "@/core/workspace/settings";
import { csvRows, exported, memoryFiles } from "@test/support/files";
import { buyPro } from "@test/support/pro";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { exportWorkspace, LAST_EXPORT } from "./export-workspace";

const AT = "2027-03-10T09:00:00.000Z";
const FILTER = { query: 'say "hi"', keywordIds: ["home"], tagIds: [], status: [], due: "any" as const };

const jsonOf = async ({ workspace }: Device) => JSON.parse((await exported(workspace, "json")).text);
const csvOf = async ({ workspace }: Device) => csvRows((await exported(workspace, "csv")).text);
const putTasks = ({ workspace }: Device, tasks: Task[]) => workspace.database.write((tx) => tx.put("task", tasks));

async function livedIn() {
  const device = await openDevice();
  const { workspace } = device;
  const repeat = { rule: "FREQ=WEEKLY", from: "due" as const };
  const milk = await device.add("Buy milk @home @shop #errand", { notes: "Oat", dueAt: "2027-03-15", repeat });
  const child = await device.add("Find a bag", { parentId: milk });
  const gone = await device.add("Never mind");
  await completeTasks(workspace, [child], "keep");
  await deleteTasks(workspace, [gone]);
  await setElevation(workspace, "home", 4.025);
  await changeSettings(workspace, { learningRate: "high" });
  await workspace.database.write(async (tx) => {
    const made = { createdAt: NOW };
    await tx.put("savedView", [{ ...newRecord("view", NOW), ...made, name: "Errands", filter: FILTER, position: 1 }]);
    await tx.put("textCopy", [{ ...newRecord("copy", NOW), ...made, taskId: milk, field: "notes", value: "Soy" }]);
  });
  return { device, milk, child, gone };
}

test("JSON holds every kind of record under the spec's names, with ISO times", async () => {
  const { device, milk, child, gone } = await livedIn();
  const file = await jsonOf(device);

  expect(file).toMatchObject({ format: "updraft", version: 1, exportedAt: AT });
  expect(file.settings).toEqual({ learningRate: "high", weekStart: 1, theme: "system", reminderHour: 9 });
  expect(file.tasks[0]).toEqual({
    id: milk,
    text: "Buy milk @home @shop #errand",
    notes: "Oat",
    stamps: {},
    status: "open",
    dueAt: "2027-03-15",
    snoozedUntil: null,
    completedAt: null,
    parentId: null,
    repeat: (await device.task(milk)).repeat,
    manualBias: 0,
    sortKey: (await device.task(milk)).sortKey,
    movedAt: null,
    plannedAt: null,
    todayPlace: null,
    dismissedAt: null,
    remindBefore: null,
    createdAt: AT,
    updatedAt: AT,
    deletedAt: null,
  });
  expect(file.tasks[1]).toMatchObject({ id: child, parentId: milk, status: "done", completedAt: AT });
  expect(file.tasks[2]).toMatchObject({ id: gone, deletedAt: expect.stringMatching(/^2027-03-10T09:00:00\.\d{3}Z$/) });
  expect(file.keywords).toMatchObject([{ name: "home", elevation: 4.025, tracked: true }, { name: "shop" }]);
  expect(file.tags).toMatchObject([{ id: "errand", name: "errand" }]);
  expect(file.taskKeywords).toEqual(["home", "shop"].map((keywordId) => ({ taskId: milk, keywordId })));
  expect(file.taskTags).toEqual([{ taskId: milk, tagId: "errand" }]);
  expect(file.savedViews).toMatchObject([{ name: "Errands", filter: FILTER, position: 1 }]);
  expect(file.textCopies).toMatchObject([{ taskId: milk, field: "notes", value: "Soy" }]);
  expect(file.activityEvents).toContainEqual(
    expect.objectContaining({ type: "completed", taskId: child, at: AT, localHour: 10, weekday: 3 }),
  );
});

test("CSV holds the same records as JSON, field for field", async () => {
  const { device } = await livedIn();
  const [file, rows] = [await jsonOf(device), await csvOf(device)];
  for (const kind of RECORD_KINDS) {
    const read = (row: Record<string, string>) =>
      [...EXPORTED[kind]].map(([name, { type }]) => {
        const isText = ["text", "name", "choice", "due", "time"].includes(type);
        return [
          name,
          row[name] === "" ? null : isText ? unescapeFormula(row[name]) : JSON.parse(row[name].replace(/^'/, "")),
        ];
      });
    const written = (record: object) => Object.entries(record).map(([name, v]) => [name, v === "" ? null : v]);
    expect(rows.filter((row) => row.kind === kind).map(read)).toEqual(file[JSON_ARRAYS[kind]].map(written));
  }
  expect(rows).toContainEqual(expect.objectContaining({ kind: "setting", name: "learningRate", value: "high" }));
  expect(rows.at(-1)).toMatchObject({ kind: "export", name: "updraft", value: "1", at: AT });
});

test("an empty workspace exports, named by the local date, and the CSV opens with a byte order mark", async () => {
  const device = await openDevice({ now: Date.parse("2027-03-10T23:30:00Z") });
  const [json, csv] = [await exported(device.workspace, "json"), await exported(device.workspace, "csv")];
  expect([json.name, csv.name]).toEqual(["updraft-2027-03-11.json", "updraft-2027-03-11.csv"]);
  expect(Object.values(JSON_ARRAYS).flatMap((name) => JSON.parse(json.text)[name])).toEqual([]);
  expect(csv.text).toMatch(/^\uFEFFkind,id,text,/);
});

test("neither sync's bookkeeping, the device's own values nor a withdrawn event is exported", async () => {
  const device = await openDevice();
  await buyPro(device);
  await device.workspace.undo((await addTask(device.workspace, { text: "Oops" })).entry!);
  const { text } = await exported(device.workspace, "json");
  expect(text).not.toMatch(/pending|"rev"|"base"|pro_monthly/);
  expect(JSON.parse(text).activityEvents).toEqual([]);
});

test("separators, quotes and line breaks stay inside one row of the CSV", async () => {
  const device = await openDevice();
  const task = { text: 'Order 6" nails, screws; glue', notes: "First line\nsecond line" };
  await addTask(device.workspace, task);
  expect((await csvOf(device)).filter(({ kind }) => kind === "task")).toMatchObject([task]);
});

test.each([
  ["=SUM(A1)", "'=SUM(A1)"],
  ["@home dishes", "'@home dishes"],
  ["+49 30 1234", "'+49 30 1234"],
  ["\n - eggs", "'\n - eggs"],
  ["'=typed", "''=typed"],
  ["＝1+1", "'＝1+1"],
  ["'Tis the season", "'Tis the season"],
  ["1+1=2", "1+1=2"],
])("a spreadsheet gets %j as %j", async (notes, cell) => {
  const device = await openDevice();
  await putTasks(device, [{ ...newTask("a", "Task", NOW), notes, manualBias: -1.5 }]);
  expect((await csvOf(device))[0]).toMatchObject({ notes: cell, manualBias: "-1.5" });
});

test("any text, time and sort key comes back exactly from both formats", async () => {
  const awkward = fc.constantFrom(..."'\"=+-@%s, \n\r\t\\é😀", "%s", "\u2028");
  const fields = fc.record({
    notes: fc.string({ unit: awkward, maxLength: 8 }),
    sortKey: fc.double({ min: -1e15, max: 1e15, noNaN: true }).map((key) => (Math.abs(key) < 1e-9 ? 0 : key)),
    createdAt: fc.integer({ min: Date.parse("1000-01-01"), max: Date.parse("9999-12-31") }),
  });
  const samples = fc.sample(fields, { seed: 27, numRuns: 2000 });
  const device = await openDevice();
  await putTasks(
    device,
    samples.map((sample, index) => ({ ...newTask(`t${index}`, "Task", NOW), ...sample })),
  );
  const pick = ({ notes, sortKey, createdAt }: Record<string, string>) => ({
    notes,
    sortKey: Number(String(sortKey).replace("'", "")),
    createdAt: Date.parse(createdAt),
  });
  expect((await jsonOf(device)).tasks.map(pick)).toEqual(samples);
  const rows = (await csvOf(device)).filter(({ kind }) => kind === "task");
  expect(rows.map((row) => pick({ ...row, notes: unescapeFormula(row.notes) }))).toEqual(samples);
  expect(rows.filter(({ notes }) => /^[=+\-@\t\r]/.test(notes.replace(/^[ \n]+/, "")))).toEqual([]);
});

describe("a workspace of several batches", () => {
  const COUNT = 9000;
  let device: Device;
  beforeAll(async () => {
    device = await openDevice();
    await putTasks(
      device,
      Array.from({ length: COUNT }, (_, index) => newTask(`t${index}`, `Task @k${index % 3} #t${index % 5}`, NOW)),
    );
  });

  test("is written in parts with rising progress, and screens are answered meanwhile", async () => {
    const steps: number[] = [];
    let answeredAt = 1;
    const { text, parts } = await exported(device.workspace, "json", (done) => {
      if (steps.push(done) === 1) void device.task("t0").then(() => (answeredAt = steps.at(-1)!));
    });
    const file = JSON.parse(text);
    expect([file.tasks, file.taskKeywords, file.taskTags].map(({ length }) => length)).toEqual([COUNT, COUNT, COUNT]);
    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(text.length / 2);
    expect(steps).toEqual([...steps].sort());
    expect(steps.at(-1)).toBe(1);
    expect(answeredAt).toBeLessThan(0.5);
  });

  test("is one snapshot, even while edits keep arriving", async () => {
    const adding: Promise<string>[] = [];
    const { text } = await exported(device.workspace, "json", () => adding.push(device.add("Late @late")));
    await Promise.all(adding);
    const file = JSON.parse(text);
    const late = file.tasks.slice(COUNT).map(({ id }: Task) => id);
    const taskIds = (records: { taskId: string }[]) => records.map(({ taskId }) => taskId);
    expect(late.length).toBeGreaterThan(0);
    expect(taskIds(file.taskKeywords.slice(COUNT))).toEqual(late);
    expect(taskIds(file.activityEvents)).toEqual(late);
  });
});

test("only an export that was handed over counts as the last, and a failed one leaves no file", async () => {
  const { workspace, ask } = await openDevice();
  const discard = jest.fn();
  const filesWith = (more: object) => ({
    create: () => ({ write() {}, discard, deliver: async () => false, ...more }),
  });
  const write = () => {
    throw new Error("No space left");
  };

  expect(await exportWorkspace(workspace, filesWith({}), "json")).toBeNull();
  await expect(exportWorkspace(workspace, filesWith({ write }), "json")).rejects.toThrow("No space left");
  expect(discard).toHaveBeenCalledTimes(1);
  expect(await ask(localValueQuery(LAST_EXPORT))).toBeNull();

  await exportWorkspace(workspace, memoryFiles().files, "csv");
  expect(await ask(localValueQuery(LAST_EXPORT))).toBe(NOW);
});
