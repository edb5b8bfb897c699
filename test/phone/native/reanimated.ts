import type { AppProcess } from "../app-process";
import type { Replacements } from "../engine/modules";
import { ignoring } from "./bridge";

type Worklet = (event: object) => void;

const SOURCE = "node_modules/react-native-reanimated/src";

/** Reanimated animates by its JavaScript implementation here. These parts stand in for what that leaves out. */
export function reanimated({ tree }: AppProcess): Replacements {
  const handlers = new Map<number, Map<WorkletEventHandler, string | undefined>>();

  class WorkletEventHandler {
    constructor(
      public worklet: Worklet,
      public eventNames: string[],
    ) {}
    updateEventHandler(worklet: Worklet, eventNames: string[]) {
      Object.assign(this, { worklet, eventNames });
    }
    registerForEvents(tag: number, prop?: string) {
      handlers.set(tag, (handlers.get(tag) ?? new Map()).set(this, prop));
    }
    unregisterFromEvents(tag: number) {
      handlers.get(tag)?.delete(this);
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
