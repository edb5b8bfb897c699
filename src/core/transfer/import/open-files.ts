import { Refusal } from "@/core/domain/refusal";
import type { IncomingFile } from "@/core/ports/picker";

import type { Job } from "../job";
import { withPagesAttached } from "./formats/notion";
import { headOf, type ImportFile } from "./input/text";
import { isWorkbook, isWorkbookPart, sheetsOf } from "./input/workbook";
import { fileOfBytes, unzip } from "./input/zip";
import { MAX_BYTES, MAX_OWN_BYTES, tooLarge } from "./refusals";

const READABLE = /\.(?:csv|tsv|json|ics|txt|md|markdown|taskpaper|xlsx|zip)$/i;
const HIDDEN = /(?:^|\/)(?:\.[^./]|__MACOSX)/;
const DOCUMENT_PART = /^(?:\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;
/** Notion puts a ZIP in a ZIP, and a workbook is a ZIP too. */
const MAX_ZIP_DEPTH = 2;

export const sizeOf = (files: readonly IncomingFile[]): number => files.reduce((sum, { size }) => sum + size, 0);
export const nameOfFiles = (files: readonly IncomingFile[]): string =>
  files.length === 1 ? (files[0]?.name ?? "") : "This set of files";

/** Each correction in a preview reads the same choice again, and parsing a workbook holds up the screen. */
const opened = new WeakMap<readonly IncomingFile[], readonly ImportFile[]>();

/** The chosen files, with each ZIP replaced by its files and each workbook by its sheets. */
export async function openFiles(chosen: readonly IncomingFile[], job: Job): Promise<readonly ImportFile[]> {
  const files = opened.get(chosen) ?? (await unpack(chosen, job));
  opened.set(chosen, files);
  return files;
}

async function unpack(chosen: readonly IncomingFile[], job: Job): Promise<ImportFile[]> {
  if (sizeOf(chosen) > (chosen.length === 1 ? MAX_OWN_BYTES : MAX_BYTES)) throw tooLarge(nameOfFiles(chosen));
  let bytesLeft = MAX_BYTES;
  const isWanted = (path: string): boolean =>
    isWorkbookPart(path) || DOCUMENT_PART.test(path) || (READABLE.test(path) && !HIDDEN.test(path));

  const open = async (file: ImportFile, depth: number): Promise<ImportFile[]> => {
    const isZip = ["PK\x03\x04", "PK\x05\x06"].includes((await headOf(file)).slice(0, 4));
    if (!isZip || depth === MAX_ZIP_DEPTH) return [file];
    if (file.size > MAX_BYTES) throw tooLarge(file.name);
    const entries = await unzip({ file, job, onRead: () => undefined }, bytesLeft, isWanted);
    for (const { bytes } of entries) bytesLeft -= bytes.length;
    if (isWorkbook(entries)) return sheetsOf(file.name, entries, job);
    if (entries.some(({ path }) => DOCUMENT_PART.test(path))) {
      throw new Refusal(
        `${file.name} is a spreadsheet or a document. Save it as .xlsx or “CSV UTF-8”, and import that.`,
      );
    }
    const inside: ImportFile[] = [];
    for (const { path, bytes } of entries) {
      inside.push(...(await open({ ...fileOfBytes(path.replace(/.*\//, ""), bytes), path }, depth + 1)));
    }
    return withPagesAttached(inside);
  };

  const files: ImportFile[] = [];
  for (const file of chosen) files.push(...(await open(file, 0)));
  if (files.length > 1 && sizeOf(files) > MAX_BYTES) throw tooLarge(nameOfFiles(chosen));
  return files;
}
