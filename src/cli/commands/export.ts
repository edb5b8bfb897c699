import { closeSync, createReadStream, createWriteStream, existsSync, openSync, rmSync, writeFileSync } from "node:fs";
import { extname, join } from "node:path";
import { pipeline } from "node:stream/promises";

import { Refusal } from "@/core/domain/refusal";
import type { OutgoingFile } from "@/core/ports/files";
import { exportWorkspace } from "@/core/transfer/export";

import type { Device } from "../device/device";
import { print, printable } from "../terminal/output";
import { withProgress } from "../terminal/progress";
import { EXPORT_FORMATS } from "./choices";

/** With no path, to standard output. */
export async function exportTo({ workspace, folder }: Device, path?: string, chosenFormat?: string): Promise<void> {
  const name =
    chosenFormat ??
    (extname(path ?? "")
      .slice(1)
      .toLowerCase() ||
      "json");
  const format = Object.entries(EXPORT_FORMATS).find(([known]) => known === name)?.[1];
  if (!format)
    throw new Refusal(`There is no ${name} export. Choose one with --format ${Object.keys(EXPORT_FORMATS).join("|")}.`);
  if (path && existsSync(path)) throw new Refusal(`${path} exists already. Choose another name.`);

  await withProgress("Exporting", (show) =>
    exportWorkspace(workspace, { create: () => draftIn(folder, path) }, format, show),
  );
  if (path) print([`Exported to ${path}.`]);
}

/** An export starts again if a task changes meanwhile, so nothing is handed over until it is whole. */
function draftIn(folder: string, path: string | undefined): OutgoingFile {
  const draft = join(folder, `export.${process.pid}`);
  const fd = openSync(draft, "w+", 0o600);
  // With no name, it is gone however the process ends.
  rmSync(draft);
  return {
    write: (part) => writeFileSync(fd, part),
    async deliver() {
      const whole = createReadStream("", { fd, start: 0, highWaterMark: 2 ** 20 });
      if (path) await pipeline(whole, createWriteStream(path, { flags: "wx", mode: 0o600, flush: true }));
      else
        await pipeline(process.stdout.isTTY ? whole.setEncoding("utf8").map(printable) : whole, process.stdout, {
          end: false,
        });
      return true;
    },
    discard: () => closeSync(fd),
  };
}
