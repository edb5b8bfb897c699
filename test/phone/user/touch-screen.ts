import { viewAt } from "../views/hit-test";
import { scrollEvent, scrollIntoView, scrollTo } from "../views/scrolling";
import { centreOf, type Point, type View } from "../views/view";
import type { Element } from "./element";
import { Finger } from "./finger";
import type { Target } from "./query";
import { describe, Screen } from "./screen";

const CONTROLS = /^(button|link|checkbox|radio|switch|tab|textbox|searchbox|combobox|menuitem|option|slider)$/;
const TAP_MS = 40;
const BETWEEN_TAPS_MS = 250;
const HOLD_MS = 700;

const isField = ({ view }: Element) => view.kind === "input";

/** What a person's hands do. Each act waits for its target, and then for the app to settle. */
export abstract class TouchScreen extends Screen {
  /** Taps each target in turn. */
  async tap(...targets: Target[]): Promise<void> {
    for (const target of targets) {
      const { element, finger } = await this.reach(target);
      await this.wait(TAP_MS);
      finger.lift();
      if (element.view.kind === "switch") this.app.tree.send(element.view, "Change", { value: !element.checked });
      if (isField(element)) this.app.keyboard.focus(element.view);
      await this.wait();
    }
  }

  /** Taps twice in one place, whatever has come there meanwhile. */
  async doubleTap(target: Target): Promise<void> {
    const first = await this.touch(target);
    await this.wait(TAP_MS);
    first.lift();
    await this.wait(BETWEEN_TAPS_MS);
    const second = new Finger(this.app, viewAt(this.app.tree.front, first.point)!, first.point);
    await this.wait(TAP_MS);
    second.lift();
    await this.wait();
  }

  /** Puts a finger down, for a gesture of the test's own. */
  async touch(target: Target): Promise<Finger> {
    return (await this.reach(target)).finger;
  }

  async longPress(target: Target): Promise<void> {
    await this.drag(target, {});
  }

  async swipe(target: Target, by: Partial<Point>): Promise<void> {
    const finger = await this.touch(target);
    await finger.moveBy(by);
    finger.lift();
    await this.wait();
  }

  /** Holds a row until it lifts, and carries it a distance, or `to` where another's middle is now. */
  async drag(target: Target, { to, ...by }: Partial<Point> & { to?: Target }): Promise<void> {
    const finger = await this.touch(target);
    const distance = to ? { y: centreOf(this.only(to).rect).y - finger.point.y } : by;
    await this.wait(HOLD_MS);
    await finger.moveBy(distance);
    await this.wait(100);
    finger.lift();
    await this.wait();
  }

  /** Replaces a field's text in one stroke, as pasting does. */
  async fill(target: Target, text: string): Promise<void> {
    this.app.keyboard.edit(await this.focus(target), text);
    await this.wait();
  }

  /** Adds to a field's text key by key. */
  async type(target: Target, text: string): Promise<void> {
    const field = await this.focus(target);
    for (const key of text) {
      this.app.keyboard.edit(field, field.text + key);
      await this.wait(TAP_MS);
    }
    await this.wait();
  }

  /** Presses Return in a field, after filling it if there is `text`. */
  async submit(target: Target, text?: string): Promise<void> {
    if (text !== undefined) await this.fill(target, text);
    this.app.keyboard.pressReturn(await this.focus(target));
    await this.wait();
  }

  async hideKeyboard(): Promise<void> {
    this.app.keyboard.dismiss();
    await this.wait();
  }

  /** Scrolls the target, or else the scroll view around or inside it. A positive `y` goes further down. */
  async scroll(target: Target, { x = 0, y = 0 }: Partial<Point>, settleMs?: number): Promise<void> {
    const { tree, keyboard } = this.app;
    const { view } = await this.find(target);
    const scroller = [...view.lineage, ...view.shown].find(({ kind }) => kind === "scroller");
    if (!scroller) this.fail(`${describe(target)} does not scroll`);
    if (scroller.props.keyboardDismissMode === "on-drag") keyboard.dismiss();
    tree.send(scroller, "ScrollBeginDrag", scrollEvent(scroller));
    scrollTo(tree, scroller, { x: scroller.scroll.x + x, y: scroller.scroll.y + y });
    tree.send(scroller, "ScrollEndDrag", scrollEvent(scroller));
    await this.wait(settleMs);
  }

  /** Chooses one of the actions that a screen reader offers, by its label. */
  async accessibilityAction(target: Target, label: string): Promise<void> {
    const named = ({ actions }: Element) => actions.find((action) => (action.label ?? action.name) === label);
    const element = await this.waitFor(() => this.only(target, named));
    this.app.tree.send(element.view, "AccessibilityAction", { actionName: named(element)!.name });
    await this.wait();
  }

  /** Chooses in the system's date or time picker: in place on iOS, and through its button on Android. */
  async pickDate(label: string, moment: string | number | Date): Promise<void> {
    const { device, tree } = this.app;
    const timestamp = new Date(moment).getTime();
    if (device.platform === "android") {
      device.dateToPick = timestamp;
      return this.tap({ role: "button", name: new RegExp(`^${label},`) });
    }
    const { view } = await this.waitFor(() => this.only(label, ({ view }) => view.kind === "datePicker"));
    tree.send(view, "Change", { timestamp, utcOffset: 0 });
    await this.wait();
  }

  /** The one match, where a control counts before mere text. */
  private only(target: Target, suits: (element: Element) => unknown = () => true): Element {
    const matches = this.all(target).filter(suits);
    const controls = matches.filter(({ role = "" }) => CONTROLS.test(role));
    const [first, ...others] = controls.length > 0 ? controls : matches;
    if (others.length > 0) this.fail(`${others.length + 1} elements match ${describe(target)}`);
    return first ?? this.fail(`Nothing matches ${describe(target)}`);
  }

  private async focus(target: Target): Promise<View> {
    const field = await this.waitFor(() => this.only(target, isField));
    if (field.view.props.editable === false) this.fail(`${describe(target)} cannot be edited`);
    if (this.app.keyboard.field !== field.view) await this.tap(field);
    return field.view;
  }

  /** Touches the target as a person would: after scrolling to it, putting the keyboard away, or waiting out a toast. */
  private reach(target: Target): Promise<{ element: Element; finger: Finger }> {
    const { tree, keyboard } = this.app;
    let misses = 0;
    return this.waitFor(() => {
      const element = this.only(target);
      if (element.disabled) this.fail(`${describe(target)} is disabled`);
      const touch = this.touchPoint(element.view);
      if (touch) return { element, finger: new Finger(this.app, touch.hit, touch.point) };
      if (++misses === 3) keyboard.dismiss();
      scrollIntoView(tree, element.view, misses > 1);
      return this.fail(`${describe(target)} is covered or off the screen, at ${JSON.stringify(element.rect)}`);
    });
  }
}
