import fc from "fast-check";
import { zipSync } from "fflate";

import { checkedDue, checkedNotes, checkedText } from "@/core/domain/records/task-input";
import { refusal } from "@test/support/contents";
import { exported } from "@test/support/files";
import { fixture, fixtureNames, importInto, read } from "@test/support/import";
import { openDevice } from "@test/support/workspace";

import { Job } from "../job";
import { previewImport } from "./preview";
import { MAX_BYTES, MAX_OWN_BYTES, MAX_TASKS } from "./refusals";

const cut = (name: string, by: number) => ({ [name]: fixture(name)[name].slice(0, -by) });
const zip = zipSync({ "Garden.csv": Buffer.from(fixture("Garden.csv")["Garden.csv"]) });

test.each([
  ["holds no tasks", { "empty.txt": "" }],
  ["only calendar events", { "a.ics": "BEGIN:VCALENDAR\nBEGIN:VEVENT\nEND:VEVENT\nEND:VCALENDAR" }],
  ["Row 2: This has no title", { "a.csv": "Title,Due\n,2027-01-01\n" }],
  ["is not a kind of file", { "photo.png": new Uint8Array([137, 80, 0, 0]) }],
  ["is not a kind of file", { "package.json": '{"name":"x"}' }],
  ["only headings", { "a.md": "# Nothing yet\n" }],
  ["is not UTF-8", { "a.md": Buffer.from("- [ ] Café au lait\n", "latin1") }],
  ["up to 250,000 tasks", { "a.md": "- a\n".repeat(MAX_TASKS + 1) }],
  ["is not UTF-8", { "a.csv": Buffer.from("Title\nCafé au lait\n", "latin1") }],
  ["is a spreadsheet", { "a.xlsx": zipSync({ "[Content_Types].xml": new Uint8Array(1) }) }],
  ["not valid JSON", { "a.json": '[{"description":"a" "uuid":"b"}]' }],
  ["newer version", { "a.json": '{"format":"updraft","version":2,"tasks":[{"shape":"new"}]}' }],
  ["is cut short", cut("taskwarrior.json", 40)],
  ["is cut short", cut("ticktick.csv", 6)],
  ["is cut short", cut("Garden.csv", 8)],
  ["is cut short", cut("calendar.ics", 20)],
  ["is cut short", { "a.zip": zip.subarray(0, -30) }],
  ["up to 250,000 tasks", { "todo.txt": "a\n".repeat(MAX_TASKS + 1) }],
])("a refusal says “%s”", (message, chosen) => expect(read(chosen)).rejects.toEqual(refusal(message)));

test("a file past the limit is refused from its first bytes, and a ZIP by what it unpacks to", async () => {
  const { workspace } = await openDevice();
  for (const [size, head] of [
    [MAX_BYTES + 1, "Title\n"],
    [MAX_OWN_BYTES + 1, '{"format":"updraft"'],
  ] as const) {
    const file = { name: "big.csv", size, read: jest.fn(async (_offset: number) => Buffer.from(head)) };
    await expect(previewImport(workspace, [file], new Job(), false)).rejects.toEqual(refusal("too large"));
    expect(file.read.mock.calls.filter(([offset]) => offset > 0)).toEqual([]);
  }
  const bomb = zipSync({ "a.csv": new Uint8Array(MAX_BYTES + 1) }, { level: 1 });
  await expect(read({ "a.zip": bomb })).rejects.toEqual(refusal("Unpacked, a.zip is too large"));
});

test("a stray quotation mark spoils no other row", async () => {
  const { texts, warnings } = await read({ "a.csv": 'Title,Notes\n"Dune" again,x\nTwo,"y"\nThree,z\n' });
  expect(texts).toEqual(['"Dune" again', "Two", "Three"]);
  expect(warnings).toEqual([expect.stringMatching(/^Row 2: A quotation mark/)]);
});

test("loops and missing parents give top-level tasks, and nothing nests deeper than five", async () => {
  const chain = [1, 2, 3, 4, 5, 6, 7].map((level) => `${level},L${level},${level - 1 || ""}`);
  const { tasks, warnings } = await read({
    "a.csv": ["ID,Title,Parent", "a,A,b", "b,B,a", "c,C,a", "d,D,x", ...chain].join("\n"),
  });
  expect(tasks.map(({ parent }) => parent)).toEqual([null, null, "A", null, null, "L1", "L2", "L3", "L4", "L4", "L4"]);
  expect(warnings.map((warning) => warning.split(":")[0])).toEqual(["Row 2", "Row 3", "Row 5", "Row 11", "Row 12"]);
});

test("a long title moves into the notes and keeps its keyword", async () => {
  const title = "🌱word ".repeat(100).trim();
  const { tasks } = await read({ "a.csv": `Title,Notes,List\n${title},,Home\n` });
  expect(checkedText(tasks[0].text!)).toMatch(/word… @home$/);
  expect(tasks[0].notes).toBe(title);
});

test("an unsound record of our own file is a warning, and the rest arrive", async () => {
  const createdAt = "2027-03-01T09:00:00.000Z";
  const file = {
    format: "updraft",
    version: 1,
    tasks: [
      { id: "a", text: "Fine", createdAt, dueAt: "2027-02-30", repeat: { rule: 7 } },
      { id: "b", text: "x".repeat(501) },
      null,
    ],
    keywords: [{ id: "no spaces", name: "no spaces", elevation: 5, tracked: true, createdAt }],
    activityEvents: [{ id: "e", type: "created", at: createdAt, localHour: 24, weekday: 1 }],
  };
  const { tasks, backup, warnings } = await read({ "a.json": JSON.stringify(file) });
  expect(tasks).toMatchObject([{ id: "a", dueAt: null, repeat: null }]);
  expect(backup!.records).toMatchObject({ keyword: [], activityEvent: [] });
  expect(warnings.map((warning) => warning.split(":")[0])).toEqual([
    "Task 1",
    "Task 1",
    "Task 2",
    "Task 3",
    "Keyword 1",
    "History event 1",
  ]);
});

test("an event whose detail has the wrong shape comes without it", async () => {
  const event = { id: "e", type: "moved", at: "2027-03-01T09:00:00.000Z", localHour: 9, weekday: 1 };
  const detail = { task: { keywords: [] }, passed: [null], shortOf: [] };
  const file = { format: "updraft", version: 1, activityEvents: [{ ...event, detail }] };
  const { backup, warnings } = await read({ "a.json": JSON.stringify(file) });
  expect(backup!.records.activityEvent).toMatchObject([{ id: "e", detail: null }]);
  expect(warnings).toEqual([expect.stringContaining("Its detail")]);
});

test("a mutated file is read into sound tasks or refused, and never crashes or hangs", async () => {
  const device = await openDevice();
  await importInto(device, { ...fixture("todo.txt"), ...fixture("calendar.ics") });
  const own = await Promise.all((["json", "csv"] as const).map((format) => exported(device.workspace, format)));
  const samples: [string, Buffer][] = [
    ...fixtureNames().map((name): [string, Buffer] => [name, Buffer.from(fixture(name)[name])]),
    ...own.map(({ name, text }): [string, Buffer] => [name, Buffer.from(text)]),
    ["a.zip", Buffer.from(zip)],
  ];
  const junk = fc.constantFrom(
    "",
    '"',
    ",",
    "\n",
    "[",
    "{",
    "}",
    "\\",
    ":",
    ";",
    "null",
    "9",
    "99999999999",
    "-",
    "\\ud800",
    "@",
    "😀",
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(12), junk), { minLength: 1, maxLength: 4 });

  const staysSound = fc.asyncProperty(fc.constantFrom(...samples), edits, async ([name, original], changes) => {
    const bytes = changes.reduce((rest, [place, length, text]) => {
      const start = place % (rest.length + 1);
      return Buffer.concat([rest.subarray(0, start), Buffer.from(text), rest.subarray(start + length)]);
    }, original);
    const { tasks } = await read({ [name]: bytes }).catch((error) => {
      expect(error.name === "Refusal" || error).toBe(true);
      return { tasks: [] };
    });
    for (const { text, notes, dueAt, createdAt } of tasks) {
      expect([checkedText(text!) !== "", checkedNotes(notes), checkedDue(dueAt)]).toEqual([true, notes, dueAt]);
      expect(new Date(createdAt).toISOString()).toHaveLength(24);
    }
  });
  await fc.assert(staysSound, { seed: 7, numRuns: 1000 });
});
