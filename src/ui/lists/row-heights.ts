/** A power of two, beyond the length of any list. */
const CAPACITY = 2 ** 24;

/** Where the rows of a list lie. A row that has not been measured costs nothing, so neither does the list's length. */
export class RowHeights {
  private readonly measured = new Map<number, number>();
  /** A sparse Fenwick tree of how far rows exceed the estimate, so that no answer slows down after a long scroll. */
  private readonly excess = new Map<number, number>();

  constructor(private readonly estimate: number) {}

  of(index: number): number {
    return this.measured.get(index) ?? this.estimate;
  }

  /** Gives how much taller the row is than was thought. */
  set(index: number, height: number): number {
    const growth = height - this.of(index);
    if (growth === 0) return 0;
    if (height === this.estimate) this.measured.delete(index);
    else this.measured.set(index, height);
    for (let node = index + 1; node <= CAPACITY; node += node & -node) {
      this.excess.set(node, (this.excess.get(node) ?? 0) + growth);
    }
    return growth;
  }

  /** Rows below those drawn can change unseen, and nothing on screen depends on their heights. */
  forgetFrom(first: number): void {
    for (const index of this.measured.keys()) if (index >= first) this.set(index, this.estimate);
  }

  topOf(index: number): number {
    let top = index * this.estimate;
    for (let node = index; node > 0; node -= node & -node) top += this.excess.get(node) ?? 0;
    return top;
  }

  /** The row that covers a distance from the top, or 0 above the first. */
  indexAt(distance: number): number {
    let index = 0;
    let top = 0;
    for (let rows = CAPACITY / 2; rows >= 1; rows /= 2) {
      const further = top + rows * this.estimate + (this.excess.get(index + rows) ?? 0);
      if (further > distance) continue;
      index += rows;
      top = further;
    }
    return index;
  }
}
