import { useId, useLayoutEffect } from "react";
import { useStore } from "@/use-store";

/**
 * One thing that can be drawn in many places (each screen, each sheet) but belongs in the one that opened last.
 * It lives outside React state so that showing it re-renders the outlets and nothing else.
 */
export class OutletStore<T> {
  private outlets: string[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(public value: T) {}

  set(value: T): void {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }

  register(outlet: string): () => void {
    this.outlets.push(outlet);
    this.set(this.value);
    return () => {
      this.outlets = this.outlets.filter((other) => other !== outlet);
      this.set(this.value);
    };
  }

  valueFor(outlet: string): T | undefined {
    return this.outlets.at(-1) === outlet ? this.value : undefined;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

/** The store's value while this component is the topmost outlet, and otherwise undefined. */
export function useOutlet<T>(store: OutletStore<T>): T | undefined {
  const id = useId();
  useLayoutEffect(() => store.register(id), [store, id]);
  return useStore(store.subscribe, () => store.valueFor(id));
}
