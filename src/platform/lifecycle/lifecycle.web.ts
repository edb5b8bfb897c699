import type { Lifecycle } from "@/core/ports/lifecycle";

function listen(target: EventTarget, types: string[], listener: () => void): () => void {
  const listening = new AbortController();
  for (const type of types)
    target.addEventListener(type, listener, { capture: true, passive: true, signal: listening.signal });
  return () => listening.abort();
}

export const lifecycle: Lifecycle = {
  isVisible: () => document.visibilityState === "visible",
  onVisibilityChange: (listener) => listen(document, ["visibilitychange"], listener),
  onInput: (listener) => listen(window, ["pointerdown", "keydown", "wheel", "focus"], listener),
};
