import {
  buttonOf,
  isShown,
  PANE,
  rowAround,
  rowBeside,
  rowsNear,
  shownElements,
} from "@/components/task-row/row-focus";

/**
 * A browser drops the focus to the page when its element is removed or hidden, and the keyboard then starts again from
 * the top. This puts it back: on the row that the person was at, or else on the screen itself.
 */
export class FocusKeeper {
  private focused: Element | null = null;
  private pane: HTMLElement | null = null;
  /** Null once the pointer has been used. */
  private lastKey: string | null = null;
  private frame = 0;
  /** For each screen, the task that had the focus last, then the one below it and the one above. */
  private readonly places = new WeakMap<Element, (string | undefined)[]>();

  /** Gives the function that stops it. */
  watch(): () => void {
    const watching = new AbortController();
    const options = { capture: true, signal: watching.signal };
    addEventListener("keydown", ({ key }) => (this.lastKey = key), options);
    addEventListener("pointerdown", () => (this.lastKey = null), options);
    // At a key too, since a row that has moved has other neighbours.
    for (const type of ["focusin", "keydown"])
      addEventListener(type, ({ target }) => target instanceof Element && this.remember(target), options);
    addEventListener("focusout", (event) => (event.relatedTarget ? (this.focused = null) : this.checkSoon()), options);
    // Not every browser has an event for it. After a removal the next key may come before the next frame.
    const observer = new MutationObserver(() =>
      this.focused?.isConnected === false ? this.restore() : this.checkSoon(),
    );
    observer.observe(document.body, { childList: true, subtree: true });
    this.checkSoon();
    return () => {
      watching.abort();
      observer.disconnect();
      cancelAnimationFrame(this.frame);
    };
  }

  /** The row that had the focus last in an element's screen, or its neighbour if it has gone. */
  lastRowNear(element: Element | null, orNeighbour = true): HTMLElement | undefined {
    const pane = element?.closest(PANE);
    const ids = (pane && this.places.get(pane))?.slice(0, orNeighbour ? undefined : 1) ?? [];
    const rows = ids.length > 0 ? rowsNear(element) : [];
    return ids.flatMap((id) => rows.filter((row) => row.dataset.task === id))[0];
  }

  /** Does nothing while something on screen has the focus, or a dialog is open. */
  restore(): void {
    // Tab past the last control leads to the browser's own.
    if (this.lastKey === "Tab" && this.focused?.isConnected !== false) return;
    const active = document.activeElement;
    if ((active && active !== document.body && isShown(active)) || document.querySelector("[aria-modal]")) return;
    const pane = this.pane && isShown(this.pane) ? this.pane : shownElements(PANE).at(-1);
    if (!pane) return;
    // After a click the focus has no ring, and a stray key must not act on a task that nobody chose.
    (buttonOf(this.lastRowNear(pane, this.lastKey !== null)) ?? pane).focus({ preventScroll: true });
  }

  private checkSoon(): void {
    cancelAnimationFrame(this.frame);
    this.frame = requestAnimationFrame(() => this.restore());
  }

  private remember(element: Element): void {
    const pane = element.closest<HTMLElement>(PANE);
    const row = rowAround(element);
    // A dialog hands the focus back by itself, and gets a frame to do so.
    this.focused = pane && element;
    if (!pane) return;
    this.pane = pane;
    if (!row) return;
    const ids = [row, rowBeside(row, 1), rowBeside(row, -1)].map((each) => each?.dataset.task);
    this.places.set(pane, ids);
  }
}
