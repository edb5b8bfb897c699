import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { contentsOf, refusal } from "@test/support/contents";
import { importInto, read, workbookFixture } from "@test/support/import";
import { openDevice } from "@test/support/workspace";

import { Cancelled, Job } from "../../job";
import { previewImport } from "../preview";
import { MAX_BYTES, MAX_TASKS } from "../refusals";
import { previewInWords } from "../words";
import { fileOfBytes } from "./zip";

/** The fixture, with more rows on its second sheet. */
function withRows(xml: string) {
  const parts = unzipSync(workbookFixture());
  const path = "xl/worksheets/sheet2.xml";
  return zipSync(
    { ...parts, [path]: strToU8(strFromU8(parts[path]).replace("</sheetData>", `${xml}</sheetData>`)) },
    { level: 1 },
  );
}
const row = (number: number, column = "A") =>
  `<row r="${number}"><c r="${column}${number}" t="str"><v>Job ${number}</v></c></row>`;
const rows = (count: number) => Array.from({ length: count }, (_, index) => row(index + 4)).join("");

test("each sheet of tasks is a list, with its dates, times, percentages and ticks", async () => {
  const { tasks, files, formats, omissions, ambiguousDate } = await read({ "plans.xlsx": workbookFixture() });
  expect(tasks).toMatchObject([
    {
      text: "Book the café @wedding",
      dueAt: "2027-05-04T12:30:00.000Z",
      notes: 'Ask for "Zoë",\nnot <Al> & co\nCost: 120.5\nProgress: 50%',
    },
    { dueAt: "2027-02-03", status: "done" },
    { text: "Get visas @trip", status: "open" },
    { status: "done" },
  ]);
  expect(files.map(({ name, kind }) => `${name}: ${kind}`)).toEqual([
    "plans.xlsx, Wedding: table",
    "plans.xlsx, Trip: table",
    "plans.xlsx, Choices: skipped",
  ]);
  expect([formats, ambiguousDate, omissions]).toMatchObject([
    ["Excel"],
    null,
    [{ place: "Row 1", text: "“Our plans”" }],
  ]);
});

test("a large compressed sheet imports once, and Undo takes it back", async () => {
  const device = await openDevice();
  const nothing = await contentsOf(device);
  const file = { "plans.xlsx": withRows(rows(8000)) };
  const { arrived, entry } = await importInto(device, file);
  expect([arrived, (await importInto(device, file)).arrived]).toEqual([8004, 0]);
  await device.workspace.undo(entry!);
  expect(await contentsOf(device)).toEqual(nothing);
});

test("a correction does not open the workbook again", async () => {
  const { workspace } = await openDevice();
  const files = [fileOfBytes("plans.xlsx", workbookFixture())];
  const first = await previewImport(workspace, files, new Job(), false);
  expect(previewInWords(first).details).toContain("Left out: 1 heading, 1 sheet.");
  const reads = jest.spyOn(files[0], "read");
  const { tasks } = await previewImport(workspace, files, new Job(), false, { 0: { kind: "skipped" } });
  expect([tasks.length, reads.mock.calls]).toEqual([2, []]);
});

test("Cancel stops the reading", async () => {
  const { workspace } = await openDevice();
  const job = new Job();
  const reading = previewImport(workspace, [fileOfBytes("plans.xlsx", workbookFixture())], job, false);
  job.cancel();
  await expect(reading).rejects.toThrow(Cancelled);
});

test.each([
  ["is cut short", () => workbookFixture().subarray(0, -40)],
  ["is damaged", () => withRows(row(9) + row(5))],
  ["has a password", () => new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0, 0, 0, 0])],
  ["too many cells", () => withRows(row(1_000_000, "XFD"))],
  ["too many cells", () => withRows('<row r="9999999999"/>')],
  ["up to 250,000 tasks", () => withRows(rows(MAX_TASKS + 2000))],
  ["Unpacked, a.xlsx is too large", () => withRows(" ".repeat(MAX_BYTES))],
])("a workbook is refused: %s", (message, bytes) =>
  expect(read({ "a.xlsx": bytes() })).rejects.toEqual(refusal(message)),
);
