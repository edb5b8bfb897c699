import { NOW, openDevice } from "@test/support/workspace";

import { DAY_MS } from "@/core/domain/dates/due";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { snoozeTasks } from "@/core/workspace/tasks/edit-tasks";

test("a row names its first subtask that is open and awake", async () => {
  const { workspace, rows } = await openDevice();
  const { ids } = await addOutline(workspace, "Move house\n  Pack\n  Clean\n  Return keys");
  const next = async () => (await rows())[0]!.nextSubtask?.text;
  expect(await next()).toBe("Pack");
  await completeTasks(workspace, [ids[1]!]);
  await snoozeTasks(workspace, [ids[2]!], NOW + DAY_MS);
  expect(await next()).toBe("Return keys");
  await completeTasks(workspace, [ids[3]!]);
  expect(await next()).toBeUndefined();
});
