import { inspect } from "node:util";

import type { AppProcess } from "../app-process";
import { viewAt } from "../views/hit-test";
import { drawScreen, paint } from "../views/screenshot";
import { typeset } from "../views/text";
import { centreOf, contains, type Point, type View } from "../views/view";
import { Element } from "./element";
import { outline, queryAll, type Target } from "./query";

/** Long enough for what follows an act, such as a debounced search, and shorter than any toast. */
const SETTLE_MS = 600;
const PATIENCE_MS = 15_000;

export const describe = (target: Target): string => (target instanceof Element ? target.toJSON() : inspect(target));

/** Looking at the screen, and waiting. All times are the phone's own, which pass at once while it is idle. */
export abstract class Screen {
  abstract readonly app: AppProcess;

  async wait(milliseconds = SETTLE_MS): Promise<void> {
    await this.app.loop.run(milliseconds);
    this.app.faults.check();
  }

  /** Lets time pass until `check` no longer throws. */
  async waitFor<Result>(check: () => Result | Promise<Result>, patience = PATIENCE_MS): Promise<Result> {
    for (let waited = 0, step = 20; ; waited += step, step = Math.min(step * 2, 500)) {
      try {
        return await check();
      } catch (error) {
        if (waited >= patience) throw error;
      }
      await this.wait(step);
    }
  }

  /** What matches now, scrolled into view or not. Whatever is behind a sheet or another screen is left out. */
  all(target: Target): Element[] {
    return queryAll(this.app.tree.front, target);
  }

  has(target: Target): boolean {
    return this.all(target).length > 0;
  }

  names(target: Target): string[] {
    return this.all(target).map(({ name }) => name);
  }

  /** Waits for the first match. */
  find(target: Target): Promise<Element> {
    return this.waitFor(() => this.all(target)[0] ?? this.fail(`Nothing matches ${describe(target)}`));
  }

  waitUntilGone(target: Target): Promise<void> {
    return this.waitFor(() => void (this.has(target) && this.fail(`${describe(target)} is still there`)));
  }

  /** Whether the middle of a match is in sight: on the screen, and under neither the keyboard nor another view. */
  isInSight(target: Target): boolean {
    return this.all(target).some(({ view }) => this.touchPoint(view));
  }

  /** The roles and names on screen, to print while writing a test. */
  outline(): string {
    return outline(this.app.tree.front);
  }

  screenshot(file: string): void {
    paint({ [file]: [drawScreen(this.app)] });
  }

  protected fail(message: string): never {
    throw new Error(`${message}. The screen has:\n${this.outline()}`);
  }

  /** Where a finger would touch a view, and the innermost view there. */
  protected touchPoint(view: View): { point: Point; hit: View } | undefined {
    const { tree, keyboard, device } = this.app;
    const box = view.lineage.find(({ yoga }) => yoga)!;
    const { rect } = box;
    const words = box === view ? [] : typeset(box, rect.width, device.fontScale).words;
    const word = words.find(({ span }) => span.lineage.includes(view));
    const point = centreOf(word ? { ...word, x: rect.x + word.x, y: rect.y + word.y } : rect);
    const { width, height } = device.screen;
    if (!contains({ x: 0, y: 0, width, height: height - keyboard.height }, point)) return undefined;
    const hit = viewAt(tree.front, point);
    // A touch may also pass through a label to the control around it.
    if (!hit || !(hit.lineage.includes(box) || box.lineage.includes(hit))) return undefined;
    const isClipped = box.lineage.some((outer) => outer.kind === "scroller" && !contains(outer.rect, point));
    return isClipped ? undefined : { point, hit: hit === box ? view : hit };
  }
}
