import type { Filter } from "@/core/domain/records/records";
import { setElevation } from "@/core/workspace/keywords/elevation";
import { moveTask } from "@/core/workspace/moves/move";
import { addOutline } from "@/core/workspace/tasks/add-tasks";

import { type Device, openDevice } from "./workspace";

export const idsOf = async (device: Device, filter?: Filter) => (await device.rows(null, filter)).map(({ id }) => id);

/** Drags the row at one index of the Task List to another. */
export async function drag(device: Device, from: number, to: number, filter?: Filter) {
  const ids = await idsOf(device, filter);
  const direction = to < from ? "up" : "down";
  return moveTask(device.workspace, { id: ids[from]!, passedId: ids[to]!, direction, filter });
}

/** A Pro device with these lines pasted. */
export async function deviceWith(elevations: Record<string, number>, lines: string[]) {
  const device = await openDevice({ pro: true });
  const { ids } = await addOutline(device.workspace, lines.join("\n"));
  for (const [name, elevation] of Object.entries(elevations)) {
    if (device.keyword(name)) await setElevation(device.workspace, name, elevation);
  }
  return { ...device, ids };
}
