import fc from "fast-check";
import Papa from "papaparse";

import { NO_FILTER } from "@/core/domain/records/filter";
import { newRecord } from "@/core/domain/records/new-records";
import { storable } from "@/core/domain/records/task-input";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { snoozeTasks } from "@/core/workspace/tasks/edit-tasks";
import { setElevation } from "@/core/workspace/keywords/elevation";
import { renameKeyword } from "@/core/workspace/keywords/rename";
import { moveToEnd } from "@/core/workspace/moves/move";
import { changeSettings } from "@/core/workspace/settings";
import { saveView } from "@/core/workspace/views/views";
import { expectCachesRight } from "@test/support/cache-check";
import { refusal } from "@test/support/contents";
import { exported } from "@test/support/files";
import { importInto } from "@test/support/import";
import { NOW, openDevice } from "@test/support/workspace";

const awkward = fc.constantFrom("=1+1", "'@x", '"', ",", ";", "\r\n", "\\", "]}", " @home", " @Büro", " #call", "😀");
const words = fc.array(fc.oneof(awkward, fc.string({ unit: "binary", maxLength: 4 })), { maxLength: 5 });
const text = words.map((parts) => storable(parts.join("")));
const plans = fc.array(
  fc.record({
    title: text,
    notes: text,
    dueAt: fc.constantFrom(null, "2027-03-15", "2027-03-04", "2027-04-02T08:30:00.000Z"),
    repeat: fc.constantFrom(null, { rule: "FREQ=WEEKLY;BYDAY=MO,FR", from: "due" as const }),
    then: fc.constantFrom("nothing", "subtask", "complete", "delete", "snooze", "move"),
  }),
  { minLength: 1, maxLength: 8 },
);
type Plans = typeof plans extends fc.Arbitrary<infer Value> ? Value : never;

async function livedIn(all: Plans) {
  const device = await openDevice({ pro: true });
  const { workspace } = device;
  const first = await device.add("Anchor @work", { dueAt: "2027-03-31" });
  await setElevation(workspace, "work", 7.125);
  await device.add("Errand @town");
  await renameKeyword(workspace, "town", "city");
  await saveView(workspace, "Work, all", { ...NO_FILTER, keywordIds: ["work"] });
  await changeSettings(workspace, { theme: "dark", weekStart: 0 });
  const copy = {
    ...newRecord("copy", NOW),
    taskId: first,
    field: "notes" as const,
    value: all[0].notes,
    createdAt: NOW,
  };
  await workspace.database.write((tx) => tx.put("textCopy", [copy]));
  for (const { title, then, ...fields } of all) {
    device.clock.now += 61_001;
    const id = await device.add(`${title} task`, fields);
    if (then === "subtask") await device.add("Part", { parentId: id });
    if (then === "complete") await completeTasks(workspace, [id], "keep");
    if (then === "delete") await deleteTasks(workspace, [id]);
    if (then === "snooze") await snoozeTasks(workspace, [id], NOW + 1e9);
    if (then === "move") await moveToEnd(workspace, id, "up");
  }
  return device;
}

/** As a spreadsheet in Germany saves it: every cell that looks like a number, a date or a truth is rewritten. */
function resaved(csv: string): string {
  const cell = (value: string) =>
    value
      .replace(/^(?:true|false)$/, (truth) => truth.toUpperCase())
      .replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$3.$2.$1")
      .replace(/^-?\d{12,}(?:\.\d+)?$/, (digits) => Number(digits).toExponential(5))
      .replace(/^(-?\d+)\.([\de+]+)$/, "$1,$2");
  const rows = Papa.parse<string[]>(csv, { newline: "\r\n" }).data.map((row) => row.map(cell));
  return Papa.unparse([...rows, [], []], { delimiter: ";", newline: "\n" });
}

const sortedKeys = (_: string, value: unknown) =>
  value && typeof value === "object" && "format" in value ? Object.fromEntries(Object.entries(value).sort()) : value;

test.each([
  ["JSON", "json", (file: string) => file],
  [
    "JSON that another tool has sorted and indented",
    "json",
    (file: string) => JSON.stringify(JSON.parse(file), sortedKeys, 2),
  ],
  ["CSV", "csv", (file: string) => file],
  ["CSV that a spreadsheet has saved again", "csv", resaved],
] as const)("export then import is the identity for %s", (_, format, change) => {
  const isIdentity = fc.asyncProperty(plans, async (all) => {
    const original = await livedIn(all);
    const { name, text } = await exported(original.workspace, format);
    const restored = await openDevice({ pro: true, now: original.clock.now });
    expect((await importInto(restored, { [name]: change(text) })).preview.warnings).toEqual([]);

    expect((await exported(restored.workspace, "json")).text).toBe((await exported(original.workspace, "json")).text);
    expect(await restored.rows()).toEqual(await original.rows());
    await expectCachesRight(restored);
    expect((await importInto(restored, { [name]: text })).entry).toBeNull();
  });
  return fc.assert(isIdentity, { seed: 7, numRuns: 15 });
});

test.each(["json", "csv"] as const)(
  "a %s file of many slices comes back whole, and not at all if it is cut short",
  async (format) => {
    const original = await openDevice();
    const lines = Array.from(
      { length: 1500 },
      (_, index) => `"Tâche", [${index}] \\ 😀 @home note:a%0D%0A${"é".repeat(index % 97)}`,
    );
    await importInto(original, { "todo.txt": lines.join("\n") });
    const { name, text } = await exported(original.workspace, format);

    const restored = await openDevice();
    const short = text.slice(0, text.lastIndexOf("\n", text.length - 200));
    await expect(importInto(restored, { [name]: short })).rejects.toEqual(refusal("cut short"));
    await importInto(restored, { [name]: text });
    expect((await exported(restored.workspace, format)).text).toBe(text);
  },
);

test("a restore teaches a keyword that was only typed here, and leaves one that was set", async () => {
  const [old, fresh] = [await openDevice({ name: "old" }), await openDevice()];
  for (const device of [old, fresh]) await device.add("Task @typed @set");
  for (const name of ["typed", "set"]) await setElevation(old.workspace, name, 2);
  await setElevation(fresh.workspace, "set", 9);
  await importInto(fresh, { "a.json": (await exported(old.workspace, "json")).text });
  expect([fresh.keyword("typed")!.elevation, fresh.keyword("set")!.elevation]).toEqual([2, 9]);
});
