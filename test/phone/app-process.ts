import type { Script } from "node:vm";

import { EventLoop } from "./engine/event-loop";
import type { Faults } from "./engine/faults";
import { createHermes, type Engine } from "./engine/hermes";
import { entryOf, Modules } from "./engine/modules";
import { Bridge } from "./native/bridge";
import type { expoEmitter } from "./native/expo";
import { Gestures } from "./native/gestures";
import { installNativeSide } from "./native/install";
import { reanimated } from "./native/reanimated";
import type { Device } from "./system/device";
import { Keyboard } from "./views/keyboard";
import { runScrollViews } from "./views/scrolling";
import { ROOT_TAG, ViewTree } from "./views/view-tree";

export type AppState = "active" | "inactive" | "background";

/** What made the system start the app. */
export interface Start {
  url?: string;
  quickAction?: string;
  inBackground?: boolean;
}

/** One run of the app, from its start until it is killed: an engine with its native side. */
export class AppProcess {
  readonly engine: Engine;
  readonly loop: EventLoop;
  readonly bridge: Bridge;
  readonly tree: ViewTree;
  readonly keyboard: Keyboard;
  readonly gestures: Gestures;
  readonly modules: Modules;
  /** What the app wrote to the console, errors aside. */
  readonly log: string[] = [];
  state: AppState;
  /** What the router last gave the app as its address. */
  pathname = "";
  private hasWindow = false;
  private readonly cleanUps: (() => void)[] = [];

  constructor(
    readonly device: Device,
    readonly faults: Faults,
    readonly start: Start,
  ) {
    this.state = start.inBackground ? "background" : "active";
    this.engine = createHermes(device);
    this.loop = new EventLoop(device, (error) => this.reportUncaught(error));
    this.bridge = new Bridge(this.engine, this.loop, faults);
    this.tree = new ViewTree(device, this.bridge);
    this.keyboard = new Keyboard(this.tree, device, this.bridge);
    this.gestures = new Gestures(this.tree, this.bridge);
    this.modules = new Modules(this.engine, {
      ...reanimated(this),
      [entryOf("expo-router")]: ({ usePathname: read }: { usePathname(): string }) => ({
        usePathname: () => (this.pathname = read()),
      }),
    });
    this.loop.afterTask = () => this.tree.reportLayout();
    runScrollViews(this.tree, (work) => this.loop.post(work));
    installNativeSide(this);
  }

  readonly onExit = (cleanUp: () => void): void => void this.cleanUps.push(cleanUp);

  run(bundle: Script): void {
    bundle.runInContext(this.engine, { displayErrors: false });
    this.faults.check();
    if (this.state === "active") this.openWindow();
  }

  setState(state: AppState): void {
    if (state === this.state) return;
    // iOS passes through "inactive" on its way in and out.
    if (this.device.platform === "ios" && state !== "inactive") this.setState("inactive");
    this.state = state;
    this.bridge.emit("appStateDidChange", { app_state: state });
    if (state === "active") this.openWindow();
  }

  /** Sends an event from one of Expo's modules. */
  emitFrom(module: string, event: string, payload?: unknown): void {
    const { modules } = Reflect.get(this.engine, "expo") as unknown as { modules: Record<string, typeof expoEmitter> };
    modules[module]?.emit(event, this.bridge.copy(payload));
  }

  /** With no warning to the app, as when the system needs the memory. */
  kill(): void {
    this.loop.stop();
    this.tree.dispose();
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
  }

  private openWindow(): void {
    if (this.hasWindow) return;
    this.hasWindow = true;
    const registry = this.engine.RN$AppRegistry as { runApplication(name: string, parameters: object): void };
    registry.runApplication("main", this.bridge.copy({ rootTag: ROOT_TAG, initialProps: {}, fabric: true }));
  }

  private reportUncaught(error: unknown): void {
    const handlers = Reflect.get(this.engine, "ErrorUtils") as { reportFatalError(error: unknown): void };
    handlers.reportFatalError(error);
  }
}
