import { EventEmitter } from "node:events";

import type { Bridge } from "../native/bridge";
import type { Device } from "../system/device";
import { Layout } from "./layout";
import { type Props, View } from "./view";

/** One version of a view, as React describes it. It never changes once committed. */
export interface ShadowNode {
  view: View;
  props: Props;
  children: ShadowNode[];
}

interface Events {
  mount: [View];
  /** React called a method of a native view, such as `focus`. */
  command: [View, name: string, values: unknown[]];
  /** A native event, just before React hears it. */
  event: [View, name: string, payload: object];
  layout: [];
}

export const ROOT_TAG = 1;

/** The native views on screen: what React has committed, laid out. */
export class ViewTree extends EventEmitter<Events> {
  readonly root = new View(ROOT_TAG, "Root");
  readonly mounted = new Map<number, ShadowNode>();
  /** React's listener for native events. */
  dispatch?: (instanceHandle: unknown, type: string, payload: object) => void;
  isInDiscreteEvent = false;
  private readonly layout: Layout;
  private readonly reportedFrames = new Map<View, string>();
  private needsLayout = false;
  private needsReport = false;

  constructor(
    device: Device,
    private readonly bridge: Bridge,
  ) {
    super();
    this.layout = new Layout(device);
  }

  /** The window that takes touches: the last modal presented, or else the app's own. */
  get front(): View {
    return [...this.layout.windows].at(-1) ?? this.root;
  }

  commit(children: ShadowNode[]): void {
    this.mount({ view: this.root, props: {}, children });
    this.needsLayout = true;
  }

  setNativeProps(view: View, props: Props): void {
    if (!view.isMounted) return;
    const before = view.props;
    view.nativeProps = { ...view.nativeProps, ...props };
    view.props = { ...before, ...props };
    this.layout.update(view, before);
    this.needsLayout ||= view.yoga?.isDirty() ?? false;
  }

  /** Sends React an event, named as in `onScroll` less its "on". A discrete one is a person's single act. */
  send(view: View, name: string, payload: object = {}, { discrete = true } = {}): void {
    if (!view.isMounted) return;
    const event = this.bridge.copy({ ...payload, target: view.tag });
    this.emit("event", view, name, event);
    this.isInDiscreteEvent = discrete;
    try {
      this.dispatch?.(view.instanceHandle, `top${name}`, event);
    } finally {
      this.isInDiscreteEvent = false;
    }
  }

  layOut(): void {
    if (!this.needsLayout) return;
    this.layout.calculate();
    this.needsLayout = false;
    this.needsReport = true;
  }

  /** Lays out, and tells the views that asked where they now are. */
  reportLayout(): void {
    this.layOut();
    if (!this.needsReport) return;
    this.needsReport = false;
    this.emit("layout");
    this.bridge.loop.post(() => {
      this.layOut();
      for (const [view, reported] of [...this.reportedFrames]) {
        const layout = view.frame;
        const frame = `${layout.x} ${layout.y} ${layout.width} ${layout.height}`;
        if (frame === reported || view.lineage.some(({ props }) => props.display === "none")) continue;
        this.reportedFrames.set(view, frame);
        this.send(view, "Layout", { layout }, { discrete: false });
      }
    });
  }

  dispose(): void {
    this.unmount(this.root);
  }

  private mount(node: ShadowNode, parent?: View): View {
    const { view } = node;
    if (this.mounted.get(view.tag) === node) return view;
    const { props, children, isMounted } = view;
    const reactText = view.kind === "input" && view.reactText;
    this.mounted.set(view.tag, node);
    view.parent = parent;
    view.isMounted = true;
    view.props = view.nativeProps ? { ...node.props, ...view.nativeProps } : node.props;
    this.layout.update(view, props);
    if (view.props.onLayout && !this.reportedFrames.has(view)) this.reportedFrames.set(view, "");

    view.children = node.children.map((child) => this.mount(child, view));
    if (view.children.length !== children.length || view.children.some((child, index) => child !== children[index])) {
      this.layout.updateChildren(view);
      const kept = new Set(view.children);
      for (const child of children) if (!kept.has(child)) this.unmount(child);
    }
    if (reactText !== false && reactText !== view.reactText) view.typed = undefined;
    if (!isMounted) this.emit("mount", view);
    return view;
  }

  private unmount(view: View): void {
    for (const child of view.children) this.unmount(child);
    view.isMounted = false;
    this.mounted.delete(view.tag);
    this.reportedFrames.delete(view);
    this.layout.remove(view);
  }
}
