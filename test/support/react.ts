// For hooks that need no views. Whatever does is tested on the headless phone.
import { setTimeout as sleep } from "node:timers/promises";
import { act, type ReactElement } from "react";
import { create } from "react-test-renderer";

Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

export async function render(element: ReactElement) {
  const root = await act(async () => create(element, { unstable_isConcurrent: true }));
  return {
    output: () => root.toJSON(),
    rerender: (next: ReactElement) => act(async () => root.update(next)),
    act: (change: () => void) => act(async () => change()),
    async until(isDone: () => boolean) {
      while (!isDone()) await act(() => sleep(1));
    },
  };
}
