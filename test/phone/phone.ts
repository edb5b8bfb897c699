import type * as Core from "@/core";

import { AppProcess, type AppState, type Start } from "./app-process";
import { loadBundle } from "./engine/bundle";
import { Faults } from "./engine/faults";
import { connectionOf } from "./native/network";
import { Device } from "./system/device";
import { TouchScreen } from "./user/touch-screen";
import { loadLayoutEngine } from "./views/layout";

type SharedServices = { holdServices(): Promise<{ services: Core.Updraft; release(): Promise<void> }> };

/** "/search" as the link that opens it. */
const linkTo = (address: string) => address.replace(/^\//, "updraft://");

/** A phone with the app installed: what its system does to the app. */
export class Phone extends TouchScreen {
  readonly device = new Device();
  readonly disk = this.device.disk;
  readonly notifications = this.device.notifications;
  readonly faults = new Faults();
  private process?: AppProcess;

  get app(): AppProcess {
    if (!this.process) throw new Error("The app is not running.");
    return this.process;
  }

  get pathname(): string {
    return this.app.pathname;
  }

  /** Kills the app if it runs, and starts it from its icon or from a link. */
  relaunch(address?: string): Promise<void> {
    return this.start({ url: address === undefined || address === "/" ? undefined : linkTo(address) });
  }

  kill(): void {
    this.process?.kill();
    this.process = undefined;
  }

  async setAppState(state: AppState): Promise<void> {
    this.app.setState(state);
    await this.wait();
  }

  /** Opens an address such as "/search", or a whole URL. */
  openLink(address: string): Promise<void> {
    const url = linkTo(address);
    return this.bringUp({ url }, (app) => {
      app.bridge.emit("url", { url });
      app.emitFrom("ExpoLinking", "onURLReceived", { url });
    });
  }

  /** Sends texts or links from another app's share sheet. */
  shareToApp(...texts: string[]): Promise<void> {
    this.device.incomingShare = texts;
    return this.openLink("/expo-sharing");
  }

  /** Android's "Force stop", which also cancels the app's alarms. */
  forceStop(): void {
    this.kill();
    for (const id of this.notifications.scheduled.keys()) this.notifications.withoutAlarm.add(id);
  }

  /** Chooses from the menu of the app's icon. */
  quickAction(id: string): Promise<void> {
    return this.bringUp({ quickAction: id }, (app) => app.emitFrom("ExpoQuickActions", "onQuickAction", { id }));
  }

  /** Taps the scheduled notification with this title, or the button of it that has this identifier. */
  tapNotification(title: string, action?: string): Promise<void> {
    const response = this.notifications.respond(title, action);
    return this.bringUp({}, (app) =>
      app.emitFrom("ExpoNotificationsEmitter", "onDidReceiveNotificationResponse", response),
    );
  }

  /** Runs a registered background task, with no window if the app was closed, and gives its result. */
  async runBackgroundTask(taskName: string): Promise<unknown> {
    const { backgroundTasks } = this.device;
    if (!backgroundTasks.has(taskName)) throw new Error(`No background task is registered as "${taskName}".`);
    if (!this.process) await this.start({ inBackground: true });
    backgroundTasks.set(taskName, undefined);
    this.app.emitFrom("ExpoTaskManager", "TaskManager.executeTask", { executionInfo: { eventId: "1", taskName } });
    return this.waitFor(() => backgroundTasks.get(taskName) ?? this.fail("The task did not finish"));
  }

  /** Android's Back. If the app does not take it, `app.state` becomes "background". */
  async pressBack(): Promise<void> {
    const { keyboard, tree, bridge } = this.app;
    if (this.device.platform !== "android") throw new Error("Only Android has a Back button.");
    if (keyboard.field) keyboard.dismiss();
    else if (tree.front.kind === "modal") tree.send(tree.front, "RequestClose");
    else bridge.emit("hardwareBackPress");
    await this.wait();
  }

  /** iOS's swipe from the edge, which pops a native stack. Says whether there was a screen to pop. */
  async swipeBack(): Promise<boolean> {
    const { tree } = this.app;
    const stack = tree.front.shown.filter(({ kind, children }) => kind === "stack" && children.length > 1).at(-1);
    const screen = stack?.children.at(-1);
    if (!screen || screen.props.gestureEnabled === false) return false;
    tree.send(screen, screen.props.preventNativeDismiss ? "NativeDismissCancelled" : "Dismissed", { dismissCount: 1 });
    await this.wait();
    return true;
  }

  async setOnline(online: boolean): Promise<void> {
    this.device.online = online;
    this.app.bridge.emit("netInfo.networkStatusDidChange", connectionOf(this.device));
    await this.wait();
  }

  /** Puts the app in the background, and brings it back at another time or in another zone. */
  async comeBack({ now = this.device.now as string | number, timeZone = this.device.timeZone }): Promise<void> {
    await this.setAppState("background");
    Object.assign(this.device, { now: new Date(now).getTime(), timeZone });
    await this.setAppState("active");
  }

  /** Calls the running bundle's own core, for a change that comes from elsewhere than the screen. */
  async inApp<Result>(work: (core: typeof Core, services: Core.Updraft) => Result): Promise<Awaited<Result>> {
    const { modules, loop } = this.app;
    const { holdServices } = modules.require<SharedServices>("src/runtime/shared-services.ts");
    let isDone = false;
    const working = (async () => {
      const { services, release } = await holdServices();
      try {
        return await work(modules.require("src/core/index.ts"), services);
      } finally {
        await release();
      }
    })();
    void working.catch(() => {}).then(() => (isDone = true));
    await loop.run(60_000, () => isDone);
    if (!isDone) this.fail("The work did not finish");
    await this.wait();
    return await working;
  }

  dispose(): void {
    this.kill();
    this.disk.erase();
  }

  private async start(start: Start): Promise<void> {
    this.kill();
    await loadLayoutEngine();
    this.process = new AppProcess(this.device, this.faults, start);
    this.process.run(loadBundle(this.device.platform));
    await this.wait();
  }

  /** A request from outside starts the app, or else reaches it as an event. */
  private async bringUp(start: Start, tell: (app: AppProcess) => void): Promise<void> {
    if (!this.process) return this.start(start);
    this.process.setState("active");
    tell(this.process);
    await this.wait();
  }
}
