import { RowHeights } from "./row-heights";
import { DEFAULT_ROW_HEIGHT, type RowRange } from "./windowed-list.types";

/**
 * What a phone's list shows. Heights are remembered by index, since a row's key is unknown once its page is dropped.
 * When rows above the view turn out to have other heights, `correction` says how far to scroll so that nothing moves.
 */
export class ListViewport {
  private readonly heights: RowHeights;
  private readonly drawn = new Set<number>();
  private readonly listeners = new Set<() => void>();
  private headerHeight = 0;
  private offset = 0;
  private height = 0;
  private growthAbove = 0;
  /** The row that stays still. */
  private anchor = 0;
  /** The row that the app is scrolling to, until it is drawn. */
  private target: number | undefined;

  constructor(estimate: number) {
    this.heights = new RowHeights(estimate);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The sum of all corrections so far. */
  readonly correction = (): number => Math.round(this.growthAbove);

  layoutOf(index: number): { index: number; offset: number; length: number } {
    return { index, offset: this.headerHeight + this.heights.topOf(index), length: this.heights.of(index) };
  }

  rowsInView(): RowRange {
    const top = this.offset - this.headerHeight;
    return { start: this.heights.indexAt(top), end: this.heights.indexAt(top + this.height) + 1 };
  }

  /** The margin leaves room for a toast that is about to take the bottom of the view. */
  isInView(index: number): boolean {
    const top = this.layoutOf(index).offset - this.offset;
    return this.height === 0 || (top >= -1 && top + 2 * DEFAULT_ROW_HEIGHT <= this.height);
  }

  /** The scroll that puts a row in the middle. The way to one that is not drawn is unmeasured, so that is a jump. */
  aimAt(index: number): { offset: number; animated: boolean } {
    const { offset, length } = this.layoutOf(index);
    const animated = this.drawn.has(index) && Math.abs(offset - this.offset) < 2 * this.height;
    this.target = this.drawn.has(index) ? undefined : index;
    return { offset: Math.max(0, offset - Math.max(0, this.height - length) / 2), animated };
  }

  offsetAfter(scroll: number): number {
    return Math.max(0, this.offset + scroll);
  }

  resized(height: number): void {
    if (height > 0) this.height = height;
  }

  scrolled(offset: number): void {
    this.offset = offset;
    const { start, end } = this.rowsInView();
    const inView = Array.from({ length: end - start }, (_, place) => start + place);
    const watched = inView.find((index) => index === this.target) ?? inView.find((index) => this.drawn.has(index));
    this.anchor = start === 0 ? 0 : (watched ?? start);
  }

  /** Gives the function to call when the row is no longer drawn. */
  rowDrawn(index: number): () => void {
    this.drawn.add(index);
    if (index === this.target) this.target = undefined;
    return () => this.drawn.delete(index);
  }

  /** A hidden screen's rows measure 0. */
  rowMeasured(index: number, height: number): void {
    if (!height) return;
    const growth = this.heights.set(index, height);
    if (index < this.anchor) this.correct(growth);
  }

  headerMeasured(height: number): void {
    if (this.anchor > 0) this.correct(height - this.headerHeight);
    this.headerHeight = height;
  }

  private correct(growth: number): void {
    this.growthAbove += growth;
    this.offset += growth;
    this.listeners.forEach((listener) => listener());
  }
}
