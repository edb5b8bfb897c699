import { completeTasks } from "@/core/workspace/tasks/completion";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { editTask } from "@/core/workspace/tasks/edit-tasks";
import { insightsQuery } from "@/core/workspace/lists/insights";
import { setElevation } from "@/core/workspace/keywords/elevation";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, eventsOf, recordsOf } from "@test/support/contents";
import { exported } from "@test/support/files";
import { fixture, fixtureNames, importInto, previewOf, read } from "@test/support/import";
import { openPair, syncAll } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { openDevice } from "@test/support/workspace";

import { Cancelled, Job } from "../job";
import { firstChoices } from "./names";
import { runImport } from "./run-import";

const everything = () => Object.assign({}, ...fixtureNames().map(fixture));
const many = (count: number, line: (index: number) => string) => ({
  "todo.txt": Array.from({ length: count }, (_, index) => line(index)).join("\n"),
});

test("a second import adds nothing, and outranks no edit", async () => {
  const device = await openDevice();
  const { preview } = await importInto(device, everything());
  await expectCachesRight(device);
  await editTask(device.workspace, preview.tasks[0].id, { text: "Mine now" });
  const before = await contentsOf(device);

  await device.travelTo("2027-09-01");
  const again = await importInto(device, everything());
  expect(again).toMatchObject({
    arrived: 0,
    entry: null,
    preview: { counts: { open: 0, present: preview.tasks.length } },
  });
  expect(await contentsOf(device)).toEqual(before);
});

test("ties keep the written order, across batches, and history is dated as in the file", async () => {
  const device = await openDevice();
  const line = (index: number) => `2027-0${(index % 2) + 1}-01 Task ${index}${index < 2200 ? " due:2027-06-01" : ""}`;
  await importInto(device, many(2300, line));
  expect(await device.texts()).toEqual(Array.from({ length: 2300 }, (_, index) => `Task ${index}`));
  const { days } = await device.ask(insightsQuery(90));
  const openOn = (wanted: string) => days.find(({ day }) => day === wanted)?.open;
  expect(["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"].map(openOn)).toEqual([0, 1150, 1150, 2300]);
});

test.each([
  ["todo.txt", "x 2027-03-08 Air", []],
  ["tasks.csv", "Title,Completed at\nAir,2027-03-08", []],
  ["tasks.csv", "Title,Completed at\nAir,2027-03-08 00:00", []],
  ["tasks.csv", "Title,Completed at\nAir,2027-03-08 00:20", [0]],
  ["tasks.csv", "Title,Completed at\nAir,2027-03-08 14:00", [14]],
])("a completion counts for its day, and for an hour only if the file gives one: %s %j", async (name, text, wanted) => {
  const device = await openDevice();
  await importInto(device, { [name]: text });
  const { days, hours, completions } = await device.ask(insightsQuery(7));
  expect([completions, days.find(({ completed }) => completed)?.day]).toEqual([1, "2027-03-08"]);
  expect(hours.flat().flatMap((count, hour) => (count > 0 ? hour % 24 : []))).toEqual(wanted);
});

test("Insights counts an imported task from its creation until it is closed, there or here", async () => {
  const device = await openDevice();
  const lines = ["2027-03-05 Sweep", "2027-03-06 Dust", "2027-03-07 Mop", "x 2027-03-08 2027-03-05 Air", "x Undated"];
  const { entry } = await importInto(device, { "todo.txt": lines.join("\n") });
  const workload = async () => (await device.ask(insightsQuery(7))).days.map(({ open }) => open);
  expect(await workload()).toEqual([0, 2, 3, 4, 3, 3, 3]);
  await device.workspace.undo(entry!);
  expect(await workload()).toEqual([0, 0, 0, 0, 0, 0, 0]);
  await device.workspace.redo();

  const tasks = await recordsOf(device, "task");
  const idsOf = (...texts: string[]) => tasks.filter(({ text }) => texts.includes(text)).map(({ id }) => id);
  await completeTasks(device.workspace, idsOf("Sweep"));
  await deleteTasks(device.workspace, idsOf("Dust", "Air", "Undated"));
  expect(await workload()).toEqual([0, 2, 3, 4, 3, 3, 1]);
});

test("Undo takes it all back, and importing again brings it back under the new choices", async () => {
  const device = await openDevice();
  const nothing = await contentsOf(device);
  const file = { "todo.txt": "Sweep @home\nx 2027-03-01 Dust @home" };
  await device.workspace.undo((await importInto(device, file)).entry!);
  expect(await contentsOf(device)).toEqual(nothing);

  const { preview, entry } = await importInto(device, file, { kinds: { Contexts: "tag" } });
  expect(preview.counts).toMatchObject({ open: 1, done: 1, returning: 0 });
  expect(await device.texts()).toEqual(["Sweep #home"]);
  expect((await eventsOf(device)).sort()).toEqual(["completed"]);
  await expectCachesRight(device);
  expect(await device.workspace.undo(entry!)).toMatchObject({ skipped: 0 });
  expect(await contentsOf(device)).toEqual(nothing);
});

test("a deleted task comes back with its edits", async () => {
  const device = await openDevice();
  const file = { "todo.txt": "Sweep" };
  const [{ id }] = (await importInto(device, file)).preview.tasks;
  await editTask(device.workspace, id, { text: "Sweep up" });
  await deleteTasks(device.workspace, [id]);
  await importInto(device, file);
  expect(await device.texts()).toEqual(["Sweep up"]);
  expect(await eventsOf(device)).toContain("restored");
});

test("Cancel half way stores nothing", async () => {
  const device = await openDevice();
  const preview = await previewOf(
    device,
    many(2100, (index) => `Task ${index} @home`),
  );
  const job: Job = new Job(() => job.cancel());
  await expect(runImport(device.workspace, preview, firstChoices(preview.census), job)).rejects.toThrow(Cancelled);
  expect(await recordsOf(device, "task")).toEqual([]);
  expect(device.keyword("home")).toBeUndefined();
});

test("free slots go to keywords with urgent or dated tasks, then to the most used, unless the person chooses", async () => {
  const file = many(24, (index) => `Task @k${index % 12}`);
  file["todo.txt"] += "\n(A) Now @urgent\nSoon @dated due:2027-04-01\nMore @k11";
  const trackedAfter = async (tracked: string[] | null) => {
    const device = await openDevice();
    await device.add("Mine @own");
    await importInto(device, file, { tracked });
    return [...device.workspace.database.keywords.elevations.keys()].sort();
  };
  expect(await trackedAfter(null)).toEqual(["dated", "k0", "k1", "k11", "k2", "k3", "k4", "k5", "own", "urgent"]);
  expect(await trackedAfter(["k9"])).toEqual(["k9", "own"]);
});

test.each(["todoTxt", "icalendar"] as const)("tasks that leave as %s come back as they were", async (format) => {
  const device = await openDevice();
  await importInto(device, everything());
  await device.add('x (A) 100% "odd"; title, \\ é', { notes: `Line: one\n\n${"two ü ".repeat(40)}end` });
  await device.add("Chase id:8841 on p:42 due:2027-01-01 Note:this t%3A1 h%253A2", { dueAt: "2027-04-01" });
  await importInto(device, {
    "more.txt": "Post due:2027-03-11 rec:+3b\nSwim due:2027-03-12 rec:+1w rrule:FREQ=WEEKLY;X-EXCEPT=20270319",
  });
  await device.add("At midnight", { dueAt: "2027-03-11T23:00:00.000Z", repeat: { rule: "FREQ=DAILY", from: "due" } });
  const { name, text } = await exported(device.workspace, format);
  const tasks = await recordsOf(device, "task");
  const gist = ({
    text,
    notes,
    status,
    dueAt,
    snoozedUntil,
    repeat,
    manualBias,
    parentId,
  }: Record<string, unknown>) => {
    const schedule = repeat && { scheduledFor: dueAt, ...repeat, localTime: undefined };
    return JSON.stringify([text, notes, status, dueAt, schedule, manualBias, parentId !== null, snoozedUntil !== null]);
  };

  const back = await read({ [name]: text });
  expect(back.warnings).toEqual([]);
  // iCalendar has one start, which a repeat needs for itself.
  const expected = tasks.map((task) =>
    format === "icalendar" && task.repeat ? { ...task, snoozedUntil: null } : task,
  );
  expect(back.tasks.map(gist).sort()).toEqual(expected.map((task) => gist({ ...task })).sort());
  if (format === "icalendar") expect((await previewOf(device, { [name]: text })).counts.present).toBe(tasks.length);
});

describe("with sync", () => {
  let server: SyncServer;
  beforeAll(async () => void (server = await SyncServer.start()), 300_000);
  afterAll(() => server.stop());

  test("two devices that import the same files add nothing twice, and an edit survives", async () => {
    const { a, b } = await openPair(server);
    const { tasks } = (await importInto(a, everything())).preview;
    await completeTasks(a.workspace, [tasks[0].id], "keep");
    await b.travelTo(b.clock.now + 3_600_000);
    await importInto(b, everything());
    const events = (await eventsOf(a)).length;
    await syncAll(a, b);

    expect(await contentsOf(b)).toEqual(await contentsOf(a));
    expect(await recordsOf(b, "task")).toHaveLength(tasks.length);
    expect([(await eventsOf(b)).length, await recordsOf(b, "textCopy")]).toEqual([events, []]);
    expect(await b.task(tasks[0].id)).toMatchObject({ status: "done" });
  });

  test("a restored elevation beats another device's fresh one", async () => {
    const old = await openDevice();
    await old.add("Weed @garden");
    await setElevation(old.workspace, "garden", 2);
    const { a, b } = await openPair(server);
    await b.add("Mow @garden");
    await importInto(a, { "a.json": (await exported(old.workspace, "json")).text });
    await syncAll(b, a);
    expect([a.keyword("garden")!.elevation, b.keyword("garden")!.elevation]).toEqual([2, 2]);
  });
});
