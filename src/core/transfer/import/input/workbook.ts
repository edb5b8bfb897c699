import { unparse } from "papaparse";

import { Refusal } from "@/core/domain/refusal";

import type { Job } from "../../job";
import { MAX_TASKS, tooManyTasks } from "../refusals";
import type { ImportFile } from "./text";
import { fileOfBytes, type ZipEntry } from "./zip";

/** The library fills in every cell up to the last row and column in use, however few hold anything. */
const MAX_CELLS = 25_000_000;
const EXCELS_LAST_ROW = 1_048_576;
/** Room for headings and titles. */
const SPARE_ROWS = 1000;

export const isWorkbook = (entries: readonly ZipEntry[]): boolean =>
  entries.some(({ path }) => path === "xl/workbook.xml");
export const isWorkbookPart = (path: string): boolean =>
  /^xl\/(?:_rels\/workbook\.xml\.rels|(?:workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml)$/i.test(path);

/** Each sheet of an `.xlsx` that holds anything, as a CSV file. */
export async function sheetsOf(name: string, entries: readonly ZipEntry[], job: Job): Promise<ImportFile[]> {
  await checkSize(name, entries, job);
  const [{ default: readWorkbook }, { zipSync }] = await Promise.all([
    import("read-excel-file/universal"),
    import("fflate"),
  ]);
  // The library would unpack with no limit, and large parts in a Worker, which a phone lacks. So it gets them uncompressed.
  const stored = zipSync(Object.fromEntries(entries.map(({ path, bytes }) => [path, bytes])), { level: 0 });
  const sheets = await readWorkbook(stored, { trim: false }).catch(() => {
    throw new Refusal(`${name} is damaged: it cannot be read as a workbook. Save it again, or as “CSV UTF-8”.`);
  });
  // A sheet that is only a chart has no data.
  const used = sheets.filter(({ data = [] }) => data.some((row) => row.some((cell) => cell !== null)));
  const files: ImportFile[] = [];
  for (const { sheet, data } of used) {
    const lines: string[] = [];
    await job.each(data, (row) => lines.push(`${unparse([row.map(cellText)], { quotes: true })}\n`));
    const hasSiblings = used.length > 1;
    const file = fileOfBytes(hasSiblings ? `${name}, ${sheet}` : name, new TextEncoder().encode(lines.join("")));
    files.push({ ...file, sheet: { name: sheet, hasSiblings } });
  }
  return files;
}

/** A few bytes can name a cell that is a billion cells away. */
async function checkSize(name: string, entries: readonly ZipEntry[], job: Job): Promise<void> {
  let [cells, rowsInUse] = [0, 0];
  for (const { bytes } of entries.filter(({ path }) => path.includes("/worksheets/"))) {
    const xml = new TextDecoder().decode(bytes);
    const address = /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,200}?\s)?r=["']([A-Z]*)(\d+)["'][^<>]{0,500}?(\/?)>/g;
    let [lastRow, height, width] = [0, 0, 0];
    for (let match; (match = address.exec(xml));) {
      const [, letters = "", digits, isEmpty] = match;
      const row = Number(digits);
      lastRow = Math.max(lastRow, row);
      if (isEmpty || letters === "") continue;
      width = Math.max(
        width,
        [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
      );
      if (row <= height) continue;
      height = row;
      if (++rowsInUse > MAX_TASKS + SPARE_ROWS) throw tooManyTasks();
      if (rowsInUse % 500 === 0) await job.yieldIfDue();
    }
    if (lastRow > EXCELS_LAST_ROW || (cells += height * width + lastRow) > MAX_CELLS) {
      throw new Refusal(`${name} is too large: its sheets span too many cells. Copy the tasks to a new workbook.`);
    }
  }
}

function cellText(cell: unknown): string {
  // Excel shows 15 digits, so that 1.1 is not 1.1000000000000001.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return typeof cell === "string" || typeof cell === "boolean" ? String(cell) : "";
  if (Number.isNaN(cell.getTime())) return "#DATE";
  // The library gives the clock's reading as if in UTC. A time alone falls on the day that Excel counts from.
  const [day = "", time = ""] = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString().split(/[T.]/);
  return day < "1900" || day === "1904-01-01" ? time : time === "00:00:00" ? day : `${day} ${time}`;
}
