import { exportSlices, sliceAsJson } from "@/core/db/queries/export-text";
import { FORMAT_NAME, FORMAT_VERSION, JSON_ARRAYS, RECORD_KINDS } from "@/core/domain/records/export-format";
import { readSettings } from "@/core/workspace/settings";

import type { ExportWriter } from "./writer";

/** One record to a line, so that a reader can take a large file in pieces. */
const BETWEEN_RECORDS = ",\n";

export const jsonWriter: ExportWriter = {
  extension: "json",
  mimeType: "application/json",
  async run({ exportedAt, read, write, onProgress }) {
    const settings = await read(readSettings);
    const slices = await read(exportSlices);
    const head = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt: new Date(exportedAt), settings };
    write(JSON.stringify(head).slice(0, -1));

    let done = 0;
    for (const kind of RECORD_KINDS) {
      write(`,\n"${JSON_ARRAYS[kind]}":[`);
      let lead = "\n";
      for (const slice of slices.filter((candidate) => candidate.kind === kind)) {
        const records = await read((db) => sliceAsJson(db, slice, BETWEEN_RECORDS));
        onProgress(++done / slices.length);
        if (!records) continue;
        write(lead);
        write(records);
        lead = BETWEEN_RECORDS;
      }
      write("\n]");
    }
    write("}\n");
  },
};
