import type { Bridge } from "../native/bridge";
import type { Device } from "../system/device";
import type { View } from "./view";
import type { ViewTree } from "./view-tree";

/** The text fields' native side, and the keyboard that comes up for the focused one. */
export class Keyboard {
  field?: View;
  height = 0;
  private readonly eventCounts = new WeakMap<View, number>();

  constructor(
    private readonly tree: ViewTree,
    private readonly device: Device,
    private readonly bridge: Bridge,
  ) {
    const later = (work: () => void) => bridge.loop.post(work);
    tree.on("mount", (view) => view.kind === "input" && view.props.autoFocus && later(() => this.focus(view)));
    tree.on("command", (view, name, [eventCount, text]) => {
      if (view.kind !== "input") return;
      if (name === "focus") later(() => this.focus(view));
      if (name === "blur") later(() => this.field === view && this.dismiss());
      const isCurrent = eventCount === (this.eventCounts.get(view) ?? 0);
      if (name === "setTextAndSelection" && isCurrent && typeof text === "string") this.show(view, text);
    });
    tree.on("layout", () => {
      const { field } = this;
      if (field && !tree.front.shown.includes(field)) later(() => this.field === field && this.dismiss());
    });
  }

  focus(field: View | undefined): void {
    const { field: last } = this;
    if (field === last || (field && !field.isMounted)) return;
    this.field = field;
    if (last) for (const event of ["EndEditing", "Blur"]) this.tree.send(last, event, { text: last.text });
    if (field) this.tree.send(field, "Focus");
    if (!field || !last) this.slide();
  }

  dismiss(): void {
    this.focus(undefined);
  }

  /** Makes this the whole text of a field, with the cursor at its end. */
  edit(field: View, wanted: string): void {
    const text = wanted.slice(0, Number(field.props.maxLength ?? Infinity));
    const eventCount = (this.eventCounts.get(field) ?? 0) + 1;
    this.eventCounts.set(field, eventCount);
    this.show(field, text);
    const selection = { start: text.length, end: text.length };
    this.tree.send(field, "Change", { text, eventCount, selection });
    this.tree.send(field, "SelectionChange", { selection });
  }

  pressReturn(field: View): void {
    const { submitBehavior } = field.props;
    if (submitBehavior === "newline") return this.edit(field, `${field.text}\n`);
    this.tree.send(field, "SubmitEditing", { text: field.text });
    if (submitBehavior === "blurAndSubmit") this.dismiss();
  }

  private show(field: View, text: string): void {
    field.typed = text;
    this.tree.setNativeProps(field, {});
  }

  /** Tells both React Native and react-native-keyboard-controller. */
  private slide(): void {
    const { screen, colorScheme } = this.device;
    const height = (this.height = this.field ? screen.keyboard : 0);
    const endCoordinates = { screenX: 0, screenY: screen.height - height, width: screen.width, height };
    const state = { height, progress: Math.sign(height), duration: 0, target: this.field?.tag ?? -1 };
    const announce = (tense: string) => {
      const event = `keyboard${tense}${height ? "Show" : "Hide"}`;
      if (tense === "Did" || this.device.platform === "ios") this.bridge.emit(event, { endCoordinates, duration: 0 });
      this.bridge.emit(`KeyboardController::${event}`, { ...state, type: "default", appearance: colorScheme });
    };
    announce("Will");
    const controller = this.tree.root.shown.find(({ name }) => name === "KeyboardControllerView");
    if (controller) for (const step of ["Start", "", "End"]) this.tree.send(controller, `KeyboardMove${step}`, state);
    this.bridge.loop.post(() => this.height === height && announce("Did"), 100);
  }
}
