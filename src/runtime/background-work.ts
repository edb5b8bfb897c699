import { background } from "@/platform/background";
import { catchUp } from "@/workspace/upkeep";

import { holdServices } from "./shared-services";

/** So that a time set on another device rings here, and reminders follow the time zone and never run out. */
background.define(async () => {
  const { services, release } = await holdServices();
  try {
    await services.sync.syncOnce();
    await catchUp(services.workspace);
    await services.reminders.refresh();
  } finally {
    await release();
  }
});
