/** Well under the 100 ms at which a delay is felt, since one step may overrun it. */
const TURN_MS = 25;
const STEPS_PER_LOOK = 64;

export class Cancelled extends Error {}

/** Long work that leaves the screen alive, says how far it is, and can be stopped. */
export class Job {
  private isCancelled = false;
  private turnStart = performance.now();

  /** `onProgress` gets a figure from 0 to 1. */
  constructor(readonly onProgress: (done: number) => void = () => undefined) {}

  cancel(): void {
    this.isCancelled = true;
  }

  throwIfCancelled(): void {
    if (this.isCancelled) throw new Cancelled();
  }

  /** Lets input through if it has had to wait. */
  async breathe(): Promise<void> {
    if (this.isTurnOver()) {
      await new Promise((resolve) => setTimeout(resolve));
      this.turnStart = performance.now();
    }
    this.throwIfCancelled();
  }

  async each<Item>(items: readonly Item[], step: (item: Item, index: number) => void): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      if (index % STEPS_PER_LOOK === 0 && this.isTurnOver()) await this.breathe();
      step(items[index] as Item, index);
    }
  }

  private isTurnOver(): boolean {
    return performance.now() - this.turnStart > TURN_MS;
  }
}
