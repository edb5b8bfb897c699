import { AppProcess } from "./app-process";
import { loadBundle } from "./engine/bundle";
import type { Phone } from "./phone";
import { loadLayoutEngine } from "./views/layout";

/** Runs an app only until its first row is laid out. Gives the modules that ran, and the CPU time in milliseconds. */
export async function startToFirstRow({ device, faults }: Phone, entry?: string) {
  await loadLayoutEngine();
  const bundle = loadBundle(device.platform, entry);
  const app = new AppProcess(device, faults, {});
  let hasRow = false;
  app.tree.on("mount", ({ props }) => (hasRow ||= props.role === "listitem"));
  try {
    const before = process.cpuUsage();
    app.run(bundle);
    await app.loop.run(10_000, () => hasRow);
    const { user, system } = process.cpuUsage(before);
    faults.check();
    if (!hasRow) throw new Error("No row was drawn.");
    return { loaded: app.modules.loaded, cpuTime: (user + system) / 1000 };
  } finally {
    app.kill();
  }
}
