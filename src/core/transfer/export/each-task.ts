import { type ShownTask, shownTasks } from "@/core/db/queries/export-tasks";
import { exportSlices } from "@/core/db/queries/export-text";

import { Job } from "../job";
import type { ExportJob } from "./writer";

/** For the formats of other apps, which hold tasks and nothing else. */
export async function writeEachTask(
  { read, write, onProgress }: ExportJob,
  textOf: (task: ShownTask) => string,
): Promise<void> {
  const slices = (await read(exportSlices)).filter(({ kind }) => kind === "task");
  const job = new Job();
  for (const [index, slice] of slices.entries()) {
    let text = "";
    await job.each(await read((db) => shownTasks(db, slice)), (task) => (text += textOf(task)));
    write(text);
    onProgress((index + 1) / slices.length);
  }
}
