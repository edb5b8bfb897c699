import Papa from "papaparse";

import type { Files } from "@/core/ports/files";
import { type ExportFormat, exportWorkspace } from "@/core/transfer/export/export-workspace";
import type { Workspace } from "@/core/workspace/workspace";

/** Keeps each file that is handed over, with the parts in which it was written. */
export function memoryFiles() {
  const delivered: { name: string; mimeType: string; parts: string[]; text: string }[] = [];
  const files: Files = {
    create(name, mimeType) {
      const parts: string[] = [];
      return {
        write: (part) => void parts.push(Buffer.from(part).toString()),
        discard: () => void parts.splice(0),
        deliver: async () => delivered.push({ name, mimeType, parts, text: parts.join("") }) > 0,
      };
    },
  };
  return { files, delivered };
}

export async function exported(workspace: Workspace, format: ExportFormat, onProgress?: (done: number) => void) {
  const { files, delivered } = memoryFiles();
  await exportWorkspace(workspace, files, format, onProgress);
  return delivered[0];
}

/** As a standard reader gives them. A row with too many or too few cells throws. */
export function csvRows(text: string) {
  const { data, errors } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(errors[0].message);
  return data;
}

/** A JSON export as version 0.1.0 wrote it. */
export const withoutStamps = (json: string) =>
  JSON.stringify(JSON.parse(json), (key, value) => (key === "stamps" ? undefined : value));
