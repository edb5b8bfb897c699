import { createReadStream, openAsBlob, statSync } from "node:fs";
import { basename } from "node:path";
import { blob } from "node:stream/consumers";

import { writesDayFirst } from "@/core/domain/dates/words";
import { Refusal } from "@/core/domain/refusal";
import { shortened } from "@/core/domain/text/wording";
import type { IncomingFile } from "@/core/ports/picker";
import {
  changesAnything,
  type Corrections,
  type Field,
  FIELDS,
  firstChoices,
  importedInWords,
  Job,
  type Preview,
  previewImport,
  runImport,
  withDecisions,
  withField,
} from "@/core/transfer/import";
import { incomingBlob } from "@/platform/files/incoming-blob";

import type { Device } from "../device/device";
import { importLines } from "../terminal/import-lines";
import { ask, canAsk } from "../terminal/input";
import { print } from "../terminal/output";
import { withProgress } from "../terminal/progress";

export interface ImportOptions {
  yes?: boolean;
  dates?: "dmy" | "mdy";
  /** Each is `heading=field`. */
  column?: string[];
  done?: string[];
  differing?: "update" | "add" | "skip";
}

export async function importFiles(device: Device, paths: string[], options: ImportOptions): Promise<void> {
  const { workspace } = device;
  const files = await Promise.all(paths.map(openFile));
  const dayFirst = options.dates ? options.dates === "dmy" : writesDayFirst();
  const read = (corrections?: Corrections): Promise<Preview> =>
    withProgress("Reading", (show) => previewImport(workspace, files, new Job(show), dayFirst, corrections));

  let preview = await read();
  if (options.column ?? options.done) preview = await read(correctionsFor(preview, options));
  if (options.differing) {
    const decision = options.differing === "skip" ? "keep" : options.differing;
    preview = await withDecisions(
      preview,
      new Map(preview.differing.map(({ record }) => [record.id, decision])),
      new Job(),
    );
  }
  print(importLines(workspace, preview, dayFirst));
  if (!changesAnything(preview)) return;
  if (!options.yes && !canAsk()) throw new Refusal("\nNothing was imported. Add --yes to import this.");
  if (!options.yes && !/^y(es)?$/i.test((await ask("Import? (y/N)")).trim()))
    throw new Refusal("Nothing was imported.");

  const { arrived } = await withProgress("Importing", (show) =>
    runImport(workspace, preview, firstChoices(preview.census), new Job(show)),
  );
  print(["", `${importedInWords(arrived, preview.counts.updated)}.`]);
}

async function openFile(path: string): Promise<IncomingFile> {
  if (path === "-") return incomingBlob("Standard input", (await blob(process.stdin)) as Blob);
  const found = statSync(path, { throwIfNoEntry: false });
  if (found?.isDirectory()) throw new Refusal(`${path} is a folder. Name the files in it.`);
  if (!found?.isFile() && !found?.isFIFO()) throw new Refusal(`There is no file at ${path}.`);
  // A pipe can be read only once, and an import reads its files several times.
  return incomingBlob(
    basename(path),
    (await (found.isFIFO() ? blob(createReadStream(path)) : openAsBlob(path))) as Blob,
  );
}

function correctionsFor({ files }: Preview, { column: pairs = [], done: doneWords }: ImportOptions): Corrections {
  const same = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();
  const fieldsByFile = files.map(({ table }) => table?.columns.map(({ field }) => field) ?? []);
  const corrections: Corrections = Object.fromEntries(
    files.flatMap(({ table }, file) => (table ? [[file, { doneWords }]] : [])),
  );
  for (const pair of pairs) {
    const [, heading = "", name = ""] = /^(.*)=(.*)$/s.exec(pair) ?? [];
    const field = (Object.keys(FIELDS) as Field[]).find((known) => same(known, name) || same(FIELDS[known], name));
    if (!field)
      throw new Refusal(`--column takes heading=field, with one of these fields: ${Object.values(FIELDS).join(", ")}.`);
    const columns = files.map(({ table }) => table?.columns.findIndex((column) => same(column.heading, heading)) ?? -1);
    if (columns.every((column) => column < 0)) throw new Refusal(`No column is headed “${shortened(heading)}”.`);
    columns.forEach((column, file) => {
      if (column < 0) return;
      fieldsByFile[file] = withField(fieldsByFile[file] ?? [], column, field);
      corrections[file] = { doneWords, fields: { ...fieldsByFile[file] } };
    });
  }
  return corrections;
}
