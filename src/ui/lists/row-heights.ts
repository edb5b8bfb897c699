/** Where the rows of a list lie. A row that has not been measured costs nothing, so neither does the list's length. */
export class RowHeights {
  private readonly measured = new Map<number, number>();

  constructor(private readonly estimate: number) {}

  of(index: number): number {
    return this.measured.get(index) ?? this.estimate;
  }

  /** Gives how much taller the row is than was thought. */
  set(index: number, height: number): number {
    const growth = height - this.of(index);
    if (growth !== 0) this.measured.set(index, height);
    return growth;
  }

  /** Rows below those drawn can change unseen, and nothing on screen depends on their heights. */
  forgetFrom(first: number): void {
    for (const index of this.measured.keys()) if (index >= first) this.measured.delete(index);
  }

  topOf(index: number): number {
    let top = index * this.estimate;
    for (const [above, height] of this.measured) if (above < index) top += height - this.estimate;
    return top;
  }

  /** The row that covers a distance from the top, or 0 above the first. */
  indexAt(distance: number): number {
    let index = Math.max(0, Math.floor(distance / this.estimate));
    let top = this.topOf(index);
    while (index > 0 && top > distance) top -= this.of(--index);
    while (top + this.of(index) <= distance) top += this.of(index++);
    return index;
  }
}
