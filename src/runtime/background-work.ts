import { background } from "@/platform/lifecycle/background";

import { holdServices } from "./shared-services";

/** So that a time set on another device rings here, and reminders follow the time zone and never run out. */
background.define(async () => {
  const { services, release } = await holdServices();
  try {
    await services.refresh();
  } finally {
    await release();
  }
});
