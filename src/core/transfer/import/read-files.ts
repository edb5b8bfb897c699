import type { Instant } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import type { IncomingFile } from "@/core/ports/picker";

import type { Job } from "../job";
import { redundantTables } from "./formats/notion";
import { headOf, type ImportFile } from "./input/text";
import { nameOfFiles, openFiles, sizeOf } from "./open-files";
import type { Backup } from "./own/backup";
import { readFile } from "./read-file";
import type { Correction, Corrections } from "./reading";
import { MAX_BYTES, MAX_TASKS, NotUtf8, tooLarge, tooManyTasks, UnknownKind } from "./refusals";
import { Source } from "./source";

/** The share of the progress bar that reading the files' bytes takes. */
const READING_SHARE = 0.7;

export interface ReadFiles {
  sources: Source[];
  backup: Backup | null;
}

/** `dayFirst` says how to read 4/5 in a file whose other dates do not settle it. */
export async function readFiles(
  chosen: readonly IncomingFile[],
  job: Job,
  now: Instant,
  dayFirst: boolean,
  corrections: Corrections,
): Promise<ReadFiles> {
  const files = await openFiles(chosen, job);
  const total = sizeOf(files);
  const result: ReadFiles = { sources: [], backup: null };
  let [bytesRead, tasks] = [0, 0];
  const onRead = (bytes: number): void => job.onProgress(READING_SHARE * Math.min(1, (bytesRead += bytes) / total));

  const read = async (file: ImportFile, correction: Correction, isDayFirst: boolean): Promise<Source> => {
    const source = new Source(file, job, now, isDayFirst, onRead);
    try {
      result.backup = (await readFile(source, await headOf(file), correction)) ?? null;
    } catch (error) {
      const isForeign = error instanceof UnknownKind || (error instanceof NotUtf8 && /\.(?:txt|md)$/i.test(file.name));
      if (!isForeign || file.path === undefined) throw error;
      source.skip(error instanceof NotUtf8 ? "It is not UTF-8 text." : "Updraft cannot read this kind of file.");
    }
    const { ambiguous, proven } = source.dates;
    const wasMisread = ambiguous !== null && proven.size === 1 && !proven.has(isDayFirst);
    return wasMisread ? read(file, correction, !isDayFirst) : source;
  };

  for (const [index, file] of files.entries()) {
    const source = await read(file, corrections[index] ?? {}, dayFirst);
    if (result.backup && files.length > 1)
      throw new Refusal(`${file.name} is an Updraft export. Import it on its own.`);
    if (!result.backup && file.size > MAX_BYTES) throw tooLarge(file.name);
    if ((tasks += source.items.length) > MAX_TASKS) throw tooManyTasks();
    result.sources.push(source);
  }
  skipSideFiles(result.sources, corrections);
  return result;
}

/** A ZIP or a workbook often holds more than tasks. Those parts are skipped, unless the person says how to read them. */
function skipSideFiles(sources: readonly Source[], corrections: Corrections): void {
  const reasons = redundantTables(sources);
  const hasTasks = sources.some(({ reading, items }) => !reading.isGuess && items.length > 0);
  sources.forEach((source, index) => {
    const { file, reading } = source;
    const isSideFile = hasTasks && reading.isGuess && (file.path !== undefined || file.sheet?.hasSiblings);
    const reason = reasons.get(source) ?? (isSideFile ? "Nothing in it is marked as tasks." : null);
    if (reason !== null && !corrections[index]) source.skip(reason);
  });
}

export function noTasks(chosen: readonly IncomingFile[], sources: readonly Source[]): Refusal {
  const [warning] = sources.flatMap(({ warnings }) => warnings.slice(0, 1));
  const [omission] = sources.flatMap(({ omissions }) => omissions.slice(0, 1));
  const skipped = sources.find(({ reading }) => reading.skipReason !== null)?.reading;
  const cause =
    (warning && `. ${warning.place}: ${warning.message}`) ??
    (omission && `, only ${omission.kind}s.`) ??
    (skipped && `. ${skipped.name}: ${skipped.skipReason}`);
  return new Refusal(`${nameOfFiles(chosen)} holds no tasks${cause ?? "."}`);
}
