/** Well under the 100 ms at which a delay is felt, since one step may overrun it. */
const TURN_MS = 25;
const STEPS_PER_LOOK = 64;

/** Cuts long work into turns, between which input and drawing get through. */
export class TimeSlicer {
  private start = performance.now();

  /** Ends the turn if it is over. */
  async yieldIfDue(): Promise<void> {
    if (!this.isOver()) return;
    await yieldToEventLoop();
    this.start = performance.now();
  }

  /** A short list never waits. */
  async each<Item>(items: readonly Item[], step: (item: Item, index: number) => void): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      if ((index + 1) % STEPS_PER_LOOK === 0 && this.isOver()) await this.yieldIfDue();
      step(items[index] as Item, index);
    }
  }

  private isOver(): boolean {
    return performance.now() - this.start > TURN_MS;
  }
}

/** Lets input and drawing through. A browser delays timers, by a second in a hidden tab, and a phone has no channels. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof MessageChannel === "undefined") return void setTimeout(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}
