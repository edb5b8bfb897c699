/** Finding and focusing task rows in the page. A row's own button is what takes the focus. */

const isShown = (element: HTMLElement): boolean => element.offsetParent !== null && !element.closest("[inert]");

export function shownElement(selector: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(selector)].find(isShown);
}

export function rowAround(element: Element | null): HTMLElement | null {
  return element?.closest<HTMLElement>("[data-task]") ?? null;
}

/** The rows in the same pane as an element, or else those of the main one. */
export function rowsNear(element: Element | null): HTMLElement[] {
  const pane = element?.closest("main, aside") ?? shownElement("main");
  return [...(pane?.querySelectorAll<HTMLElement>("[data-task]") ?? [])].filter(isShown);
}

export function rowBeside(row: HTMLElement, step: 1 | -1): HTMLElement | undefined {
  const rows = rowsNear(row);
  return rows[rows.indexOf(row) + step];
}

export function focusRow(row: HTMLElement | undefined): void {
  row?.querySelector<HTMLElement>("[data-opens]")?.focus({ preventScroll: true });
  row?.scrollIntoView({ block: "nearest" });
}
