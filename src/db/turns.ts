/** Well under the 100 ms at which a delay is felt, since one step may overrun it. */
const TURN_MS = 25;
const STEPS_PER_LOOK = 64;

/** Cuts long work into turns, between which input and drawing get through. */
export class Turns {
  private start = performance.now();
  private pause: Promise<unknown> | undefined;

  /** Ends the turn if it is over. */
  async breathe(): Promise<void> {
    if (!this.isOver()) return;
    await (this.pause ?? timer());
    // Set now, a timer has served its least delay by the time that it is waited for.
    this.pause = timer();
    this.start = performance.now();
  }

  /** A short list never waits. */
  async each<Item>(items: readonly Item[], step: (item: Item, index: number) => void): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      if ((index + 1) % STEPS_PER_LOOK === 0 && this.isOver()) await this.breathe();
      step(items[index] as Item, index);
    }
  }

  private isOver(): boolean {
    return performance.now() - this.start > TURN_MS;
  }
}

const timer = (): Promise<unknown> => new Promise((resolve) => setTimeout(resolve));
