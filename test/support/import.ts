import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { fileOfBytes } from "@/core/transfer/import/input/zip";
import { type Choices, chosenText, firstChoices } from "@/core/transfer/import/names";
import { previewImport } from "@/core/transfer/import/preview";
import type { Corrections } from "@/core/transfer/import/reading";
import { runImport } from "@/core/transfer/import/run-import";
import { Job } from "@/core/transfer/job";

import { type Device, openDevice } from "./workspace";

/** Contents by file name. */
export type Chosen = Record<string, string | Uint8Array>;

const filesOf = (chosen: Chosen) =>
  Object.entries(chosen).map(([name, contents]) => fileOfBytes(name, Buffer.from(contents)));

export const previewOf = ({ workspace }: Device, chosen: Chosen, dayFirst = false, corrections: Corrections = {}) =>
  previewImport(workspace, filesOf(chosen), new Job(), dayFirst, corrections);

export async function importInto(device: Device, chosen: Chosen, choices: Partial<Choices> = {}) {
  const preview = await previewOf(device, chosen);
  const outcome = await runImport(
    device.workspace,
    preview,
    { ...firstChoices(preview.census), ...choices },
    new Job(),
  );
  return { ...outcome, preview };
}

let empty: Promise<Device> | undefined;

/** What the files would bring to an empty workspace, with each parent by its text. */
export async function read(chosen: Chosen, dayFirst = false, corrections: Corrections = {}) {
  const preview = await previewOf(await (empty ??= openDevice()), chosen, dayFirst, corrections);
  const choices = firstChoices(preview.census);
  const texts = new Map(preview.tasks.map((task) => [task.id, chosenText(task, choices)]));
  return {
    ...preview,
    texts: [...texts.values()],
    tasks: preview.tasks.map(({ marks, origin, ...task }) => ({
      ...task,
      text: texts.get(task.id),
      parent: texts.get(task.parentId!) ?? null,
    })),
    leftOut: preview.omissions.map(({ kind }) => kind),
    warnings: preview.warnings.map(({ place, message }) => `${place}: ${message}`),
  };
}

const FIXTURES = join(__dirname, "../cases/imports");

export const fixtureNames = () =>
  readdirSync(FIXTURES).filter((name) => /\.(csv|json|ics|txt|md|taskpaper)$/.test(name));
export const workbookFixture = () => readFileSync(join(FIXTURES, "plans.xlsx"));
export const fixture = (name: string) => ({ [name]: readFileSync(join(FIXTURES, name), "utf8") });
