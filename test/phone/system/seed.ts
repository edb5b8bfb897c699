import { randomBytes } from "node:crypto";

import type { Entitlements } from "@/core/billing/entitlements";
import type { Workspace } from "@/core/workspace/workspace";

import { openDevice } from "../../support/workspace";
import { inZone } from "../../support/zone";
import type { Device } from "./device";

export type Seed = (workspace: Workspace, services: { entitlements: Entitlements }) => Promise<unknown>;

/** Fills the app's database before it starts, with the core running on Node. */
export function seedDisk({ disk, now, timeZone }: Device, seed: Seed): Promise<void> {
  return inZone(timeZone, async () => {
    const { workspace, entitlements } = await openDevice({
      file: disk.database,
      now,
      name: `id${randomBytes(3).toString("hex")}`,
    });
    await seed(workspace, { entitlements });
    await workspace.database.close();
  });
}
