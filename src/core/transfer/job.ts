import { TimeSlicer } from "@/core/db/engine/time-slicer";

export class Cancelled extends Error {}

/** Long work that leaves the screen alive, says how far it is, and can be stopped. */
export class Job extends TimeSlicer {
  private isCancelled = false;

  /** `onProgress` gets a figure from 0 to 1. */
  constructor(readonly onProgress: (done: number) => void = () => undefined) {
    super();
  }

  cancel(): void {
    this.isCancelled = true;
  }

  throwIfCancelled(): void {
    if (this.isCancelled) throw new Cancelled();
  }

  override async yieldIfDue(): Promise<void> {
    await super.yieldIfDue();
    this.throwIfCancelled();
  }
}
