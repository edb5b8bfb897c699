import type { AppProcess } from "../app-process";
import { type Props, type Rect, View } from "../views/view";
import type { ShadowNode } from "../views/view-tree";
import { ignoring } from "./bridge";

type Measured = (...numbers: number[]) => void;

const COMMANDS = /^(focus|blur|setTextAndSelection|scrollTo|scrollToEnd|flashScrollIndicators|set(Native)?Value)$/;
const POSITION = { disconnected: 1, preceding: 2, following: 4, contains: 8, containedBy: 16 };

/** React Native's renderer: `nativeFabricUIManager`, and the module behind a ref's DOM-like methods. */
export function fabric({ tree, bridge }: AppProcess) {
  let rootHandle: unknown;
  const handleOf = (view?: View) => (view === tree.root ? rootHandle : view?.instanceHandle);
  const rectOf = ({ view }: ShadowNode): Rect => (tree.layOut(), view.rect);
  const numbersOf = ({ x, y, width, height }: Rect) => [x, y, width, height];

  function clone({ view, props }: ShadowNode, children: ShadowNode[], changes?: Props): ShadowNode {
    // A prop that React sets anew overrules what was set past it.
    if (view.nativeProps) for (const name in changes) delete view.nativeProps[name];
    return { view, props: changes ? { ...props, ...changes } : props, children };
  }

  const onNodes = {
    setNativeProps: ({ view }: ShadowNode, props: Props) => tree.setNativeProps(view, props),
    getBoundingClientRect: (node: ShadowNode) => numbersOf(rectOf(node)),
    measureInWindow: (node: ShadowNode, done: Measured) => done(...numbersOf(rectOf(node))),
    measure(node: ShadowNode, done: Measured) {
      const { x, y } = rectOf(node);
      done(...numbersOf(node.view.frame), x, y);
    },
    measureLayout({ view }: ShadowNode, outer: ShadowNode, fail: () => void, done: Measured) {
      tree.layOut();
      const depth = view.lineage.indexOf(outer.view);
      if (depth < 0) return fail();
      const sum = (axis: "x" | "y") => view.lineage.slice(0, depth).reduce((all, { frame }) => all + frame[axis], 0);
      done(sum("x"), sum("y"), view.frame.width, view.frame.height);
    },
    compareDocumentPosition({ view }: ShadowNode, { view: other }: ShadowNode) {
      if (!view.isMounted || !other.isMounted) return POSITION.disconnected;
      if (view === other) return 0;
      if (other.isInside(view)) return POSITION.containedBy | POSITION.following;
      if (view.isInside(other)) return POSITION.contains | POSITION.preceding;
      const { shown } = tree.root;
      return shown.indexOf(other) < shown.indexOf(view) ? POSITION.preceding : POSITION.following;
    },
  };

  const uiManager = {
    ...onNodes,
    ...ignoring("setIsJSResponder", "sendAccessibilityEvent", "configureNextLayoutAnimation"),
    createNode: (tag: number, name: string, _root: number, props: Props | null, handle: unknown): ShadowNode => ({
      view: new View(tag, name, handle),
      props: props ?? {},
      children: [],
    }),
    cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) => clone(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) => clone(node, [], props),
    appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
    completeRoot: (_root: number, set: ShadowNode[]) => tree.commit(set),
    registerEventHandler: (dispatch: typeof tree.dispatch) => (tree.dispatch = dispatch),
    findShadowNodeByTag_DEPRECATED: (tag: number) => tree.mounted.get(tag),
    dispatchCommand({ view }: ShadowNode, name: string, values: unknown[]) {
      if (COMMANDS.test(name)) tree.emit("command", view, name, values);
      else bridge.lacks(`${view.name}.${name}`);
    },
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => Number(tree.isInDiscreteEvent),
  };

  const dom = {
    ...onNodes,
    linkRootNode(_root: number, handle: unknown) {
      rootHandle = handle;
      return Object.assign(bridge.copy({}), { view: tree.root });
    },
    isConnected: ({ view }: ShadowNode) => view.isMounted,
    getParentNode: ({ view }: Partial<ShadowNode>) => handleOf(view?.parent),
    getChildNodes: ({ view }: ShadowNode) => view.children.map(handleOf),
    getScrollPosition: ({ view }: ShadowNode) => [view.scroll.x, view.scroll.y],
  };

  return { uiManager, dom };
}
