import { act, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { store } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import * as runtime from "@/runtime/services";
import type { Workspace } from "@/core/workspace/workspace";

export { disk } from "./expo-sqlite";
export { pickNatively } from "./native-picker";

export interface AppOptions {
  /** Fills the workspace before the first screen is drawn. */
  seed?: (workspace: Workspace, services: runtime.Services) => Promise<unknown>;
  /** The time at which the clock starts. It then runs. */
  now?: string | number;
}

const { createServices } = runtime;
const REAL_TIMERS = [
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "requestIdleCallback",
  "cancelIdleCallback",
  "setImmediate",
  "clearImmediate",
  "setInterval",
  "clearInterval",
  "setTimeout",
  "clearTimeout",
] as const;

// On a cold cache Babel needs a minute or more for the app, which must not count against a test or one of its waits.
beforeAll(() => {
  const lateCode = requireContext(
    "./src",
    true,
    /^\.\/(app\/.*|features\/.*-screen\.tsx|runtime\/start-sync\.ts|domain\/calendar\.ts)$/,
  );
  for (const file of lateCode.keys()) require(`@/${file}`);
}, 900_000);

afterEach(() => jest.useRealTimers());

// An animation that began at a later `now` than the real one would ask for frames until then, and keep Jest alive.
afterAll(() => {
  globalThis.requestAnimationFrame = () => 0;
});

/** Starts the whole app at an address, without waiting for it. */
export function launchApp(address = "/"): void {
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  render(<ExpoRoot context={getMockContext("./src/app")} location={address} />);
}

/** Opens the whole app at an address: its routes, providers and services, over real SQLite. */
export async function renderApp(address = "/", { seed, now }: AppOptions = {}) {
  if (now) jest.useFakeTimers({ now: new Date(now), advanceTimers: true, doNotFake: [...REAL_TIMERS] });
  const starting = new Promise<runtime.Services>((resolve) => {
    jest.spyOn(runtime, "createServices").mockImplementationOnce((...parts) => {
      const seeded = createServices(...parts).then(async (built) => {
        await seed?.(built.workspace, built);
        return built;
      });
      resolve(seeded);
      return seeded;
    });
  });
  launchApp(address);
  const services = await act(() => starting);
  await waitFor(() => expect(screen.getAllByRole("heading")).not.toHaveLength(0));

  return {
    services,
    workspace: services.workspace,
    pathname: () => store.getRouteInfo().pathname,
    /** Closes the app and opens it again on the same storage. */
    async relaunch(at = "/") {
      await screen.unmountAsync();
      return renderApp(at);
    },
  };
}
