import { centreOf, type Point, type View } from "./view";
import type { ViewTree } from "./view-tree";

const contentOf = (scroller: View) => (scroller.children.at(-1) ?? scroller).frame;

/** Moves a scroll view as far towards an offset as its content allows. */
export function scrollTo(tree: ViewTree, scroller: View, { x = scroller.scroll.x, y = scroller.scroll.y }): void {
  tree.layOut();
  const [{ width, height }, content] = [scroller.frame, contentOf(scroller)];
  const within = (offset: number, most: number) => Math.max(0, Math.min(offset, most));
  const contentOffset = { x: within(x, content.width - width), y: within(y, content.height - height) };
  if (contentOffset.x === scroller.scroll.x && contentOffset.y === scroller.scroll.y) return;
  scroller.scroll = contentOffset;
  tree.send(scroller, "Scroll", scrollEvent(scroller), { discrete: false });
}

export function scrollEvent(scroller: View): object {
  return {
    contentOffset: scroller.scroll,
    contentSize: contentOf(scroller),
    layoutMeasurement: scroller.frame,
    contentInset: { top: 0, left: 0, right: 0, bottom: 0 },
    velocity: { x: 0, y: 0 },
    zoomScale: 1,
  };
}

/** Centres a view in each scroll view that hides its middle, or in all of them if `always`. */
export function scrollIntoView(tree: ViewTree, view: View, always = false): void {
  for (const scroller of view.lineage.slice(1).filter(({ kind }) => kind === "scroller")) {
    const [middle, { rect, scroll }] = [centreOf(view.rect), scroller];
    const off: Point = { x: middle.x - centreOf(rect).x, y: middle.y - centreOf(rect).y };
    const isHidden = Math.abs(off.x) >= rect.width / 2 || Math.abs(off.y) >= rect.height / 2;
    if (isHidden || always) scrollTo(tree, scroller, { x: scroll.x + off.x, y: scroll.y + off.y });
  }
}

interface Followed {
  child: View;
  y: number;
}

/** The child that `maintainVisibleContentPosition` keeps still: the first whose end is below the top of the view. */
function childToFollow(scroller: View): Followed | undefined {
  const asked = scroller.props.maintainVisibleContentPosition as { minIndexForVisible: number } | undefined;
  const children = asked ? scroller.children.at(-1)?.children.slice(asked.minIndexForVisible) : [];
  const child = children?.find(({ frame }) => frame.y + frame.height > scroller.scroll.y);
  return child && { child, y: child.frame.y };
}

/** What a scroll view does by itself: it obeys commands, keeps its place if asked, and stays within content that shrinks. */
export function runScrollViews(tree: ViewTree, later: (work: () => void) => void): void {
  const scrollers = new Set<View>();
  const followed = new WeakMap<View, Followed | undefined>();
  function keepPlace(scroller: View): void {
    if (scroller.frame.height === 0) return;
    const before = followed.get(scroller);
    const moved = before?.child.isMounted ? before.child.frame.y - before.y : 0;
    if (moved !== 0) {
      scroller.scroll = { ...scroller.scroll, y: scroller.scroll.y + moved };
      later(() => tree.send(scroller, "Scroll", scrollEvent(scroller), { discrete: false }));
    }
    followed.set(scroller, childToFollow(scroller));
  }
  tree.on("layout", () => scrollers.forEach(keepPlace));
  tree.on("mount", (view) => view.kind === "scroller" && scrollers.add(view));
  tree.on("command", (view, name, [x, y]) => {
    if (name === "scrollTo") later(() => scrollTo(tree, view, { x: Number(x), y: Number(y) }));
    if (name === "scrollToEnd") later(() => scrollTo(tree, view, { x: Infinity, y: Infinity }));
  });
  tree.on("layout", () => {
    for (const view of scrollers) {
      if (!view.isMounted) scrollers.delete(view);
      else if (view.scroll.x + view.scroll.y > 0) later(() => view.frame.height > 0 && scrollTo(tree, view, {}));
    }
  });
}
