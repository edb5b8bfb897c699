import { exportSlices, sliceAsCsv } from "@/core/db/queries/export-text";
import { CSV_COLUMNS, FORMAT_NAME, FORMAT_VERSION } from "@/core/domain/records/export-format";
import { readSettings } from "@/core/workspace/settings";

import type { ExportWriter } from "./writer";

/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";

/** For cells that hold nothing a person typed, and so need no quoting. */
const plainRow = (cells: Record<string, string | number>): string =>
  CSV_COLUMNS.map((column) => cells[column] ?? "").join() + NEWLINE;

export const csvWriter: ExportWriter = {
  extension: "csv",
  mimeType: "text/csv",
  async run({ exportedAt, read, write, onProgress }) {
    const settings = await read(readSettings);
    const slices = await read(exportSlices);
    write(BYTE_ORDER_MARK + CSV_COLUMNS.join() + NEWLINE);

    for (const [index, slice] of slices.entries()) {
      const rows = await read((db) => sliceAsCsv(db, slice, NEWLINE));
      onProgress((index + 1) / slices.length);
      if (!rows) continue;
      write(rows);
      write(NEWLINE);
    }
    for (const [name, value] of Object.entries(settings)) write(plainRow({ kind: "setting", name, value }));
    // Last, so that a reader can tell a file that was cut short.
    write(
      plainRow({ kind: "export", name: FORMAT_NAME, value: FORMAT_VERSION, at: new Date(exportedAt).toISOString() }),
    );
  },
};
