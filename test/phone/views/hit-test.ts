import { contains, type Point, type Rect, type View } from "./view";

/** A view's place, with its `hitSlop`. */
export function touchArea({ rect, props: { hitSlop } }: View): Rect {
  const slop = (side: string) => Number(typeof hitSlop === "number" ? hitSlop : (Object(hitSlop)[side] ?? 0));
  const [left, top] = [slop("left"), slop("top")];
  return {
    x: rect.x - left,
    y: rect.y - top,
    width: rect.width + left + slop("right"),
    height: rect.height + top + slop("bottom"),
  };
}

/** The view that a finger at this point would touch. */
export function viewAt(view: View, point: Point): View | undefined {
  const { pointerEvents, overflow, display } = view.props;
  if (pointerEvents === "none") return undefined;
  const isInside = display !== "contents" && contains(touchArea(view), point);
  const clips = overflow === "hidden" || view.kind === "scroller";
  if (pointerEvents !== "box-only" && (isInside || !clips)) {
    const children = view.shownChildren.filter(({ yoga, kind }) => yoga && kind !== "modal");
    children.sort((a, b) => Number(a.props.zIndex ?? 0) - Number(b.props.zIndex ?? 0));
    for (const child of children.reverse()) {
      const hit = viewAt(child, point);
      if (hit) return hit;
    }
  }
  return isInside && pointerEvents !== "box-none" ? view : undefined;
}
