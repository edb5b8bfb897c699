import { RowHeights } from "./row-heights";
import { DEFAULT_ROW_HEIGHT, type RowRange } from "./windowed-list.types";

/** Rows are kept ready this far beyond each edge of the view. */
const MARGIN = 360;
/** While scrolling, rows arrive for this much more at once, since much of a layout's cost is the same for one or several. */
const SCROLL_OVERSCAN = 480;

/** The rows to draw, and the room that those above them take. */
export interface Drawn extends RowRange {
  top: number;
}

/** Follows a scrolling list, whose element holds the drawn rows between two paddings. */
export class RowWindow {
  private readonly heights: RowHeights;
  private observer: ResizeObserver | undefined;
  private shown: { list: HTMLElement; count: number; drawn: Drawn } | undefined;
  private wanted: Drawn | undefined;
  private isAtEnd = false;

  constructor(
    estimate: number,
    /** `isUrgent` says that part of the view is blank until then. */
    private readonly draw: (drawn: Drawn, isUrgent: boolean) => void,
  ) {
    this.heights = new RowHeights(estimate);
  }

  /** After each render. Observing anew asks for a call after the next layout, so that none is forced. */
  show(list: HTMLElement, count: number, drawn: Drawn): void {
    if (count > (this.shown?.count ?? 0)) this.isAtEnd = false;
    this.shown = { list, count, drawn };
    this.observer?.unobserve(list);
    this.observer?.observe(list);
  }

  /** Gives the function that stops it. */
  watch(): () => void {
    const scroller = this.shown?.list.parentElement;
    if (!scroller) return () => {};
    const follow = () => {
      this.isAtEnd = scroller.scrollTop > 0 && scroller.scrollHeight - scroller.scrollTop - scroller.clientHeight < 1;
      this.follow(SCROLL_OVERSCAN);
    };
    const observer = (this.observer = new ResizeObserver(() => this.measure()));
    for (const part of [scroller, ...scroller.children]) observer.observe(part);
    scroller.addEventListener("scroll", follow, { passive: true });
    return () => {
      observer.disconnect();
      this.observer = undefined;
      scroller.removeEventListener("scroll", follow);
    };
  }

  /** The margin leaves room for a toast that is about to take the bottom of the view. */
  isInView(index: number): boolean {
    const [view, top] = [this.view(), this.heights.topOf(index)];
    return !!view && top >= view.top - 1 && top + 2 * DEFAULT_ROW_HEIGHT <= view.bottom;
  }

  /** Puts a row in the middle of the view, unless it is in view already. */
  reveal(index: number): void {
    const view = this.view();
    const [top, height] = [this.heights.topOf(index), this.heights.of(index)];
    if (!view || (top >= view.top && top + height <= view.bottom)) return;
    view.scroller.scrollTop += top + height / 2 - (view.top + view.bottom) / 2;
  }

  /** Just after the rows were re-sorted, scrolls by as much as those above this one have changed in height. */
  keepStill(index: number): void {
    const [view, top] = [this.view(), this.heights.topOf(index)];
    if (view && top >= view.top && top < view.bottom) this.measure(index);
  }

  private follow(batchSize = 0): void {
    const view = this.view();
    if (!this.shown || !view) return;
    const { count, drawn } = this.shown;
    const rowAt = (distance: number) => Math.min(this.heights.indexAt(distance), count - 1);
    const [first, last] = [rowAt(view.top), rowAt(view.bottom)];
    // At least one row beyond, for the arrow keys to step to.
    const startFor = (margin: number) => Math.max(0, Math.min(first - 1, rowAt(view.top - margin)));
    const endFor = (margin: number) => Math.min(count, Math.max(last + 1, rowAt(view.bottom + margin)) + 1);
    const { wanted = drawn } = this;
    const [lacksAbove, lacksBelow] = [startFor(MARGIN) < wanted.start, endFor(MARGIN) > wanted.end];
    // Rows leave only as others arrive, which halves the frames that have a layout.
    if (!lacksAbove && !lacksBelow && wanted.top === this.heights.topOf(wanted.start)) return;
    const isUrgent = first < drawn.start || last >= drawn.end;
    const further = MARGIN + (isUrgent ? 0 : batchSize);
    const [start, end] = [startFor(lacksAbove ? further : MARGIN), endFor(lacksBelow ? further : MARGIN)];
    this.wanted = { start, end, top: this.heights.topOf(start) };
    this.draw(this.wanted, isUrgent);
  }

  /** After a layout. When rows turn out to have other heights, what is in view stays still, or stays at the end. */
  private measure(anchor?: number): void {
    const view = this.view();
    if (!this.shown || !view) return;
    const { list, drawn } = this.shown;
    const stillRow = anchor ?? this.heights.indexAt(view.top);
    let [growthAbove, hasChanged] = [0, false];
    [...list.children].forEach((row, place) => {
      const growth = this.heights.set(drawn.start + place, row.getBoundingClientRect().height);
      if (drawn.start + place < stillRow) growthAbove += growth;
      hasChanged ||= growth !== 0;
    });
    this.heights.forgetFrom(drawn.start + list.children.length);
    if (this.isAtEnd && hasChanged) view.scroller.scrollTop = view.scroller.scrollHeight;
    else if (Math.abs(growthAbove) >= 1) view.scroller.scrollTop += growthAbove;
    this.follow();
  }

  /** The part of the list that shows, measured from its top. Undefined while it is hidden. */
  private view(): { scroller: HTMLElement; top: number; bottom: number } | undefined {
    const list = this.shown?.list;
    const scroller = list?.parentElement;
    if (!list || !scroller?.clientHeight) return undefined;
    const top = scroller.scrollTop - list.offsetTop;
    return { scroller, top, bottom: top + scroller.clientHeight };
  }
}
