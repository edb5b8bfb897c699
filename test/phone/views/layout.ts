import { type Config, Errata, loadYoga, MeasureMode, type Node as YogaNode, type Yoga } from "yoga-layout/load";

import type { Device } from "../system/device";
import { typeset } from "./text";
import type { Props, View } from "./view";
import { applyStyle, changesLayout } from "./yoga-style";

let yoga: Yoga;
let config: Config;

export async function loadLayoutEngine(): Promise<void> {
  if (yoga) return;
  yoga = await loadYoga();
  config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
}

const holdsText = ({ kind }: View) => kind === "text" || kind === "input";
const laysOutChildren = (view: View) => view.yoga !== undefined && !holdsText(view) && view.kind !== "svg";

/** Keeps a tree of Yoga nodes beside the views. */
export class Layout {
  /** The app's window, and one for each modal. */
  readonly windows = new Set<View>();

  constructor(private readonly device: Device) {}

  /** For a view that is new, or whose props or contents have changed. */
  update(view: View, before: Props): void {
    if (view.parent && !laysOutChildren(view.parent)) return;
    if (!view.yoga) {
      view.yoga = this.styledNode(view);
      if (!view.parent || view.kind === "modal") this.windows.add(view);
      if (holdsText(view)) {
        view.yoga.setMeasureFunc((width, mode) =>
          typeset(view, mode === MeasureMode.Undefined ? Infinity : width, this.device.fontScale),
        );
      }
    } else if (changesLayout(before, view.props)) {
      const fresh = this.styledNode(view);
      view.yoga.copyStyle(fresh);
      fresh.free();
    }
    if (holdsText(view)) view.yoga.markDirty();
  }

  updateChildren(view: View): void {
    const { yoga: node } = view;
    if (!node || !laysOutChildren(view)) return;
    for (let count = node.getChildCount(); count > 0; count--) node.removeChild(node.getChild(count - 1));
    const inFlow = view.children.filter(({ kind }) => kind !== "modal");
    inFlow.forEach((child, index) => node.insertChild(child.yoga!, index));
  }

  remove(view: View): void {
    this.windows.delete(view);
    view.yoga?.free();
    view.yoga = undefined;
  }

  calculate(): void {
    const { width, height } = this.device.screen;
    for (const { yoga: node } of this.windows) node!.calculateLayout(width, height);
  }

  private styledNode(view: View): YogaNode {
    const node = yoga.Node.create(config);
    if (view.kind !== "modal") applyStyle(node, { ...view.props, ...nativeStyle(view) });
    return node;
  }
}

/** What a native view decides for itself. */
function nativeStyle({ kind, name, props }: View): Props | undefined {
  if (kind === "switch") return { width: 51, height: 31 };
  if (kind === "datePicker")
    return props.displayIOS === "inline" ? { width: 320, height: 320 } : { width: 90, height: 36 };
  if (name === "RNSScreen") return { position: "absolute", inset: 0 };
  if (name === "RNSScreenStackHeaderConfig") return { position: "absolute" };
}
