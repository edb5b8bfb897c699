import type { ChangeListener } from "@/core/db/engine/database";
import type { Topic } from "@/core/db/write/transaction";

import type { Result } from "./engine";
import { Scheduler } from "./scheduler";

const SYNCED: Result = { outcome: "synced", received: false };

function start(result: Result = SYNCED, syncMs = 0) {
  const listeners: Record<string, (...news: never[]) => void> = {};
  const on = (name: string) => (listener: () => void) => ((listeners[name] = listener), () => delete listeners[name]);
  const state = { result, isVisible: true };
  const began = Date.now();
  const starts: number[] = [];
  const scheduler = new Scheduler({
    sync: async () => {
      starts.push(Date.now() - began);
      if (syncMs > 0) await new Promise((resolve) => setTimeout(resolve, syncMs));
      return state.result;
    },
    database: { subscribe: on("commit") as never },
    network: { onReturn: on("online") },
    lifecycle: { isVisible: () => state.isVisible, onVisibilityChange: on("visibility"), onInput: on("input") },
  });
  const commit = (...topics: Topic[]) => (listeners.commit as ChangeListener)(new Set(topics));
  /** Lets time pass, and gives when syncs started in it, in seconds. */
  const during = async (seconds: number) => {
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return starts.splice(0).map((ms) => Math.round(ms / 100) / 10);
  };
  return { scheduler, state, listeners, commit, during };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("syncs at launch and every 3 seconds, every 30 when left idle, and speeds up on input", async () => {
  const { during, listeners } = start();
  expect(await during(7)).toEqual([0, 3, 6]);
  expect((await during(193)).slice(-4)).toEqual([120, 123, 153, 183]);
  listeners.input!();
  expect(await during(7)).toEqual([203, 206]);
});

test("out of sight it syncs every 5 minutes, and at once on return", async () => {
  const { during, state, listeners } = start();
  state.isVisible = false;
  expect(await during(700)).toEqual([0, 300, 600]);
  state.isVisible = true;
  listeners.visibility!();
  expect(await during(4)).toEqual([700, 703]);
});

test("an edit is pushed a moment later, even if it came during a sync, and sync's own writes start nothing", async () => {
  const { during, commit } = start(SYNCED, 1000);
  await during(0.1);
  commit("task");
  expect(await during(2)).toEqual([1]);
  commit("task", "local:sync.link");
  expect(await during(1)).toEqual([]);
  commit("keyword");
  expect(await during(1)).toEqual([3.5]);
});

test("failures back off to a minute whatever is edited, until the network returns", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const { during, commit, state, listeners } = start({ outcome: "failed", retryAfterMs: 0 });
  expect(await during(130)).toEqual([0, 2, 6, 14, 30, 62, 122]);
  commit("task");
  expect(await during(10)).toEqual([]);
  state.result = SYNCED;
  listeners.online!();
  expect(await during(4)).toEqual([140, 143]);
});

test("Retry-After is obeyed, up to 5 minutes", async () => {
  const { during } = start({ outcome: "failed", retryAfterMs: 86_400_000 });
  expect(await during(301)).toEqual([0, 300]);
});

test("signed out it rests until somebody signs in, and once stopped it rests for good", async () => {
  const { during, commit, state, scheduler } = start({ outcome: "off" });
  await during(1);
  commit("task");
  expect(await during(999)).toEqual([]);
  state.result = SYNCED;
  commit("local:account");
  expect(await during(1)).toEqual([1000]);
  scheduler.stop();
  expect(await during(1000)).toEqual([]);
});
