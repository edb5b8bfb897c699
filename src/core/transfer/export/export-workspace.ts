import { dayOf } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import type { Files } from "@/core/ports/files";
import { type LocalValue, setLocalValue } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

import { csvWriter } from "./csv";
import { icalendarWriter } from "./icalendar";
import { jsonWriter } from "./json";
import { overSnapshot } from "./snapshot";
import { todoTxtWriter } from "./todo-txt";
import type { ExportWriter } from "./writer";

const WRITERS = {
  json: jsonWriter,
  csv: csvWriter,
  todoTxt: todoTxtWriter,
  icalendar: icalendarWriter,
} satisfies Record<string, ExportWriter>;

export type ExportFormat = keyof typeof WRITERS;

export const LAST_EXPORT: LocalValue<Instant | null> = { key: "lastExport", initial: null };

/** Writes the whole workspace to a file and hands that over. Gives its name, or null if the person backed out. */
export async function exportWorkspace(
  workspace: Workspace,
  files: Files,
  format: ExportFormat,
  onProgress: (done: number) => void = () => undefined,
): Promise<string | null> {
  const { extension, mimeType, run } = WRITERS[format];
  const exportedAt = workspace.now();
  const name = `updraft-${dayOf(exportedAt)}.${extension}`;

  const written = await overSnapshot(workspace, async (read) => {
    const file = files.create(name, mimeType);
    try {
      await run({ exportedAt, read, write: file.write, onProgress });
      return file;
    } catch (error) {
      file.discard();
      throw error;
    }
  });
  if (!(await written.deliver())) return null;
  // The other apps' formats leave out too much to count as a backup.
  if (format === "todoTxt" || format === "icalendar") return name;
  // A full disk is just when a person needs their export, so it must not fail over this note.
  await setLocalValue(workspace, LAST_EXPORT, exportedAt).catch(() => undefined);
  return name;
}
