import type { Node as YogaNode } from "yoga-layout/load";

/** What React sends to a native view: its props with its style flattened into them. */
export type Props = Record<string, unknown>;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export const contains = ({ x, y, width, height }: Rect, point: Point): boolean =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

export const centreOf = ({ x, y, width, height }: Rect): Point => ({ x: x + width / 2, y: y + height / 2 });

const KINDS = {
  text: /^RCTText$/,
  span: /^RCT(Virtual|Raw)Text$/,
  input: /TextInput/,
  scroller: /ScrollView$/,
  modal: /ModalHostView$/,
  switch: /Switch$/,
  datePicker: /^RNDateTimePicker$/,
  svg: /^RNSVGSvgView/,
  stack: /^RNSScreenStack$/,
};
type Kind = keyof typeof KINDS;

/** A native view. It lasts from its mounting to its removal, while React replaces its shadow nodes. */
export class View {
  readonly kind?: Kind;
  props: Props = {};
  /** Set past React, as animations do. */
  nativeProps?: Props;
  parent?: View;
  children: View[] = [];
  isMounted = false;
  yoga?: YogaNode;
  scroll: Point = { x: 0, y: 0 };
  /** A field's text where it has run ahead of React's. */
  typed?: string;

  constructor(
    readonly tag: number,
    readonly name: string,
    readonly instanceHandle?: unknown,
  ) {
    this.kind = (Object.keys(KINDS) as Kind[]).find((kind) => KINDS[kind].test(name));
  }

  /** This view and those around it in its window, innermost first. */
  get lineage(): View[] {
    return this.parent && this.kind !== "modal" ? [this, ...this.parent.lineage] : [this];
  }

  /** In React's tree, where a modal is inside whatever renders it. */
  isInside(outer: View): boolean {
    return this.parent === outer || (this.parent?.isInside(outer) ?? false);
  }

  /** Without those that are hidden, or are screens under the top one. */
  get shownChildren(): View[] {
    const children = this.kind === "stack" ? this.children.slice(-1) : this.children;
    return children.filter(({ props }) => props.display !== "none");
  }

  /** This view and all that it shows, in reading order. */
  get shown(): View[] {
    const views: View[] = [];
    const add = (view: View) => (views.push(view), view.shownChildren.forEach(add));
    add(this);
    return views;
  }

  get reactText(): string {
    return String(this.props.text ?? "") + this.shownChildren.map(({ text }) => text).join("");
  }

  get text(): string {
    return this.typed ?? this.reactText;
  }

  /** Its place within its parent. */
  get frame(): Rect {
    const { left = 0, top = 0, width = 0, height = 0 } = this.yoga?.getComputedLayout() ?? {};
    return { x: left, y: top, width: width || 0, height: height || 0 };
  }

  /** How far its transform moves it. Scaling and turning are left out. */
  get translation(): Point {
    const steps = (Array.isArray(this.props.transform) ? this.props.transform : []) as Record<string, unknown>[];
    const sum = (key: string) => steps.reduce((total, step) => total + (Number(step[key]) || 0), 0);
    return { x: sum("translateX"), y: sum("translateY") };
  }

  /** Its place on the screen. A span, or a part of a drawing, has the place of the whole. */
  get rect(): Rect {
    if (!this.parent || this.kind === "modal") return this.frame;
    const { frame, translation, parent } = this;
    const outer = parent.rect;
    if (!this.yoga) return outer;
    const along = (axis: "x" | "y") => outer[axis] - parent.scroll[axis] + frame[axis] + translation[axis];
    return { ...frame, x: along("x"), y: along("y") };
  }
}
