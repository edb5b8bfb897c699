/** Finding and focusing task rows in the page. A row's own button is what takes the focus. */

export const PANE = "[role=main], [role=complementary]";
/** A row that shows less than this of itself is out of view. */
const SLIVER = 12;

export const isShown = (element: Element): boolean =>
  element.getClientRects().length > 0 && !element.closest("[inert]");

export function shownElements(selector: string, within: ParentNode = document): HTMLElement[] {
  return [...within.querySelectorAll<HTMLElement>(selector)].filter(isShown);
}

export function rowAround(element: Element | null): HTMLElement | null {
  return element?.closest<HTMLElement>("[data-task]") ?? null;
}

/** The rows in the same pane as an element, or else those of the main one. */
export function rowsNear(element: Element | null): HTMLElement[] {
  const pane = element?.closest(PANE) ?? shownElements(PANE)[0];
  return pane ? shownElements("[data-task]", pane) : [];
}

export function rowBeside(row: HTMLElement, step: 1 | -1): HTMLElement | undefined {
  const rows = rowsNear(row);
  return rows[rows.indexOf(row) + step];
}

export function isInView(row: HTMLElement): boolean {
  let scroller = row.parentElement;
  while (scroller && getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement;
  const view = (scroller ?? document.body).getBoundingClientRect();
  const { top, bottom } = row.getBoundingClientRect();
  return bottom > view.top + SLIVER && top < view.bottom - SLIVER;
}

export function buttonOf(row: HTMLElement | undefined): HTMLElement | undefined {
  return row?.querySelector<HTMLElement>("[data-opens]") ?? undefined;
}

export function focusRow(row: HTMLElement | undefined): void {
  buttonOf(row)?.focus({ preventScroll: true });
  row?.scrollIntoView({ block: "nearest" });
}
