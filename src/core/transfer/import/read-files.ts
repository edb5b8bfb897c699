import type { Instant } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import type { IncomingFile } from "@/core/ports/picker";

import { headOf } from "./input/text";
import { unzip } from "./input/zip";
import type { Job } from "../job";
import type { Backup } from "./own/backup";
import { readFile } from "./read-file";
import { MAX_BYTES, MAX_OWN_BYTES, MAX_TASKS, tooLarge, tooManyTasks, UnknownKind } from "./refusals";
import { Source, type Warning } from "./source";

/** How much of the wait for a preview goes on the files' bytes. */
const READING_SHARE = 0.7;

export interface Reading {
  sources: Source[];
  backup: Backup | null;
  /** Files in a ZIP that could not be read. */
  skipped: Warning[];
}

/** `dayFirst` says how to read 4/5 in a file whose other dates do not settle it. */
export async function readFiles(
  chosen: readonly IncomingFile[],
  job: Job,
  now: Instant,
  dayFirst: boolean,
): Promise<Reading> {
  const subject = chosen.length === 1 ? (chosen[0]?.name ?? "") : "This set of files";
  const sizeOf = (files: readonly IncomingFile[]): number => files.reduce((sum, { size }) => sum + size, 0);
  if (sizeOf(chosen) > (chosen.length === 1 ? MAX_OWN_BYTES : MAX_BYTES)) throw tooLarge(subject);

  const files: IncomingFile[] = [];
  for (const file of chosen) {
    const isZip = ["PK\x03\x04", "PK\x05\x06"].includes((await headOf(file)).slice(0, 4));
    if (isZip && file.size > MAX_BYTES) throw tooLarge(subject);
    files.push(...(isZip ? await unzip({ file, job, onRead: () => undefined }, MAX_BYTES - sizeOf(files)) : [file]));
  }
  const total = sizeOf(files);
  if (files.length > 1 && total > MAX_BYTES) throw tooLarge(subject);

  const reading: Reading = { sources: [], backup: null, skipped: [] };
  let [bytesRead, tasks] = [0, 0];
  const onRead = (bytes: number): void => job.onProgress(READING_SHARE * Math.min(1, (bytesRead += bytes) / total));
  const read = async (file: IncomingFile, order: boolean): Promise<{ source: Source; backup: Backup | void }> => {
    const source = new Source(file, job, now, order, onRead);
    const backup = await readFile(source, await headOf(file));
    const { ambiguous, proven } = source.dates;
    return ambiguous !== null && proven.size === 1 && !proven.has(order) ? read(file, !order) : { source, backup };
  };

  for (const file of files) {
    try {
      const { source, backup } = await read(file, dayFirst);
      if (backup && files.length > 1) throw new Refusal(`${file.name} is an Updraft export. Import it on its own.`);
      if (!backup && file.size > MAX_BYTES) throw tooLarge(file.name);
      if ((tasks += source.items.length) > MAX_TASKS) throw tooManyTasks();
      reading.backup = backup ?? null;
      reading.sources.push(source);
    } catch (error) {
      if (!(error instanceof UnknownKind) || chosen.includes(file)) throw error;
      reading.skipped.push({ file: file.name, place: "", message: "Updraft cannot read this kind of file." });
    }
  }
  if (tasks === 0 && !Object.values(reading.backup?.records ?? {}).some(({ length }) => length > 0)) {
    throw noTasks(subject, reading);
  }
  return reading;
}

export function noTasks(subject: string, { sources }: Reading): Refusal {
  const [warning] = sources.flatMap(({ warnings }) => warnings.slice(0, 1));
  const [kind] = sources.flatMap(({ leftOut }) => [...leftOut.keys()]);
  const cause = warning ? `. ${warning.place}: ${warning.message}` : kind ? `, only ${kind}s.` : ".";
  return new Refusal(`${subject} holds no tasks${cause}`);
}
