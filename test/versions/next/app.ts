import { newRecord } from "@/core/domain/records/new-records";
import { liveTasks } from "@/core/workspace/tasks/find-task";
import type { Device } from "@test/support/workspace";

import * as present from "../app";

export * from "../app";

export const setEstimate = ({ workspace }: Device, id: string, estimate: number | null) =>
  workspace.change("Estimate", async (change) => {
    const tasks = await liveTasks(change.db, [id]);
    await change.editAll("task", tasks, { estimate } as never);
    if (tasks.length > 0) change.log("estimated" as never, id);
  });

export const comment = ({ workspace }: Device, taskId: string, body: string) =>
  workspace.change("Comment", (change) =>
    change.create("comment" as never, [
      { ...newRecord(change.newId(), change.now), taskId, body, createdAt: change.now } as never,
    ]),
  );

export const editsFor: typeof present.editsFor = (device, random, newMark) => {
  const oldest = device.connection.sqlite.prepare(
    "SELECT id FROM task WHERE deletedAt IS NULL ORDER BY createdAt, id LIMIT 6",
  );
  const task = () => random.pick(oldest.pluck().all() as string[]) ?? "none";
  return {
    ...present.editsFor(device, random, newMark),
    estimate: [25, () => setEstimate(device, task(), random.chance(0.7) ? random.below(500) : null)],
    comment: [10, () => comment(device, task(), "A comment")],
  };
};
