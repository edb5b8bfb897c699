import type { AppProcess } from "../app-process";
import { emitting, ignoring, type StandIns } from "./bridge";

type Animation = { toValue: number; frames?: number[]; iterations?: number };

/** `Animated`'s native driver, with no frames: a view gets an animation's last value when its time is up. */
export function animated({ loop }: AppProcess): StandIns {
  const values = new Map<number, number>();
  const running = new Map<number, (finished: boolean) => void>();
  const driver = {
    ...emitting,
    ...ignoring("startOperationBatch", "finishOperationBatch", "connectAnimatedNodes", "disconnectAnimatedNodes"),
    ...ignoring("connectAnimatedNodeToView", "disconnectAnimatedNodeFromView", "restoreDefaultValues"),
    ...ignoring("addAnimatedEventToView", "removeAnimatedEventFromView", "updateAnimatedNodeConfig"),
    ...ignoring("startListeningToAnimatedNodeValue", "stopListeningToAnimatedNodeValue"),
    queueAndExecuteBatchedOperations: undefined,
    createAnimatedNode: (node: number, { value = 0 }) => void values.set(node, value),
    dropAnimatedNode: (node: number) => void values.delete(node),
    setAnimatedNodeValue: (node: number, value: number) => void values.set(node, value),
    getValue(node: number, reply: (value?: number) => void) {
      const value = values.get(node);
      loop.post(() => reply(value));
    },
    startAnimatingNode(id: number, node: number, animation: Animation, done: (result: object) => void) {
      running.set(id, (finished) => {
        running.delete(id);
        if (finished) values.set(node, animation.toValue);
        done({ finished, value: values.get(node) });
      });
      if (animation.iterations !== -1) loop.post(() => running.get(id)?.(true), (animation.frames?.length ?? 20) * 16);
    },
    stopAnimation: (id: number) => void loop.post(() => running.get(id)?.(false)),
  };
  return { NativeAnimatedModule: driver, NativeAnimatedTurboModule: driver };
}
