import { setImmediate as microtasksDone } from "node:timers/promises";

const FRAME_MS = 16;

interface Task {
  at: number;
  run: () => void;
  every?: number;
}

/** The app's timers and native replies. Time passes only in `run`, and costs nothing while the app is idle. */
export class EventLoop {
  /** Milliseconds since the process started. */
  uptime = 0;
  /** Called once the work of each task is done, as a phone draws after it. */
  afterTask = (): void => {};
  private readonly tasks = new Map<number, Task>();
  private readonly outsideWork = new Set<Promise<unknown>>();
  private lastId = 0;
  private isStopped = false;

  constructor(
    private readonly clock: { now: number },
    private readonly onError: (error: unknown) => void,
  ) {}

  post(run: () => void, delay = 0, every?: number): number {
    if (!this.isStopped) this.tasks.set(++this.lastId, { at: this.uptime + delay, run, every });
    return this.lastId;
  }

  /** Time stands still until real work, such as a request, is done. So a busy machine changes nothing. */
  holdFor<Result>(work: Promise<Result>): Promise<Result> {
    const held = work.catch(() => {}).then(() => this.outsideWork.delete(held)) as Promise<unknown>;
    this.outsideWork.add(held);
    return work;
  }

  /** Runs the tasks of the next `duration` milliseconds, or those up to the one after which `isDone`. */
  async run(duration: number, isDone = (): boolean => false): Promise<void> {
    const end = this.uptime + duration;
    for (;;) {
      await microtasksDone();
      if (this.isStopped) return;
      this.afterTask();
      if (isDone()) return;
      const [id, task] = this.next() ?? [];
      if (this.outsideWork.size > 0 && (!task || task.at > this.uptime)) {
        await Promise.race(this.outsideWork);
        continue;
      }
      if (!id || !task || task.at > end) return this.advanceTo(end);
      this.advanceTo(task.at);
      if (task.every) task.at += task.every;
      else this.tasks.delete(id);
      try {
        task.run();
      } catch (error) {
        this.onError(error);
      }
    }
  }

  stop(): void {
    this.isStopped = true;
    this.tasks.clear();
  }

  /** The globals that React Native installs for timers. */
  timers() {
    type Callback = (...values: unknown[]) => void;
    const wait = (delay: unknown) => Math.max(1, Math.ceil(Number(delay) || 0));
    const cancel = (id: number) => void this.tasks.delete(id);
    return {
      setTimeout: (run: Callback, delay?: number, ...values: unknown[]) => this.post(() => run(...values), wait(delay)),
      setInterval: (run: Callback, delay?: number) => this.post(run, wait(delay), wait(delay)),
      requestAnimationFrame: (run: Callback) => this.post(() => run(this.uptime), FRAME_MS - (this.uptime % FRAME_MS)),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => this.uptime,
    };
  }

  private next(): [number, Task] | undefined {
    let soonest: [number, Task] | undefined;
    for (const entry of this.tasks) if (!soonest || entry[1].at < soonest[1].at) soonest = entry;
    return soonest;
  }

  private advanceTo(uptime: number): void {
    this.clock.now += uptime - this.uptime;
    this.uptime = uptime;
  }
}
