import type { AppProcess } from "../app-process";
import { entryOf, type Replacements } from "../engine/modules";
import { ignoring } from "./bridge";

type Worklet = (event: object) => void;

const REACT_NATIVE = entryOf("react-native");
/** Reanimated has no public way to run its JavaScript implementation in a phone's bundle. */
const SOURCE = "node_modules/react-native-reanimated/src";

/** Reanimated animates by its JavaScript implementation here. These parts stand in for what that leaves out. */
export function reanimated(app: AppProcess): Replacements {
  const { tree } = app;
  // Until a component has been updated, that implementation gives the component itself in place of its view's tag.
  const tagOf = (view: unknown) =>
    app.modules.require<{ findNodeHandle(view: unknown): number }>(REACT_NATIVE).findNodeHandle(view);
  const handlers = new Map<number, Map<WorkletEventHandler, string | undefined>>();

  class WorkletEventHandler {
    private readonly tags = new Map<unknown, number>();
    constructor(
      public worklet: Worklet,
      public eventNames: string[],
    ) {}
    updateEventHandler(worklet: Worklet, eventNames: string[]) {
      Object.assign(this, { worklet, eventNames });
    }
    registerForEvents(view: unknown, prop?: string) {
      const tag = tagOf(view);
      this.tags.set(view, tag);
      handlers.set(tag, (handlers.get(tag) ?? new Map()).set(this, prop));
    }
    unregisterFromEvents(view: unknown) {
      handlers.get(this.tags.get(view) ?? -1)?.delete(this);
    }
  }

  tree.on("event", ({ tag }, name, payload) => {
    const eventName = `on${name}`;
    for (const [{ worklet, eventNames }, prop] of handlers.get(tag) ?? []) {
      if ((eventNames.length > 0 ? eventNames : [prop]).includes(eventName)) worklet({ ...payload, eventName });
    }
  });

  function scrollTo(ref: { getTag?(): number }, ...place: unknown[]) {
    const node = tree.mounted.get(ref.getTag?.() ?? -1);
    if (node) tree.emit("command", node.view, "scrollTo", place);
  }

  return {
    [`${SOURCE}/common/constants/platform.ts`]: { SHOULD_BE_USE_WEB: true },
    [`${SOURCE}/WorkletEventHandler.ts`]: { WorkletEventHandler },
    [`${SOURCE}/platformFunctions/scrollTo.ts`]: { scrollTo },
    [`${SOURCE}/PropsRegistryGarbageCollector.ts`]: {
      PropsRegistryGarbageCollector: ignoring("registerView", "unregisterView"),
    },
  };
}
