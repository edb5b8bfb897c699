import { constants, createContext, runInContext } from "node:vm";

import { installDate, type SystemTime } from "./hermes-date";

export type Engine = typeof globalThis & Record<string, unknown>;

const LACKING = [
  "Array.prototype.toSorted",
  "Object.getPrototypeOf(Int8Array.prototype).toSorted",
  "Object.groupBy",
  "Map.groupBy",
  ...["Temporal", "WebAssembly", "SharedArrayBuffer", "Atomics"].map((name) => `globalThis.${name}`),
];
const IN_INTL = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

/** A new V8 context that has only what Hermes has, and goes wrong where Hermes does. */
export function createHermes(system: SystemTime): Engine {
  const engine = createContext(constants.DONT_CONTEXTIFY) as Engine;
  runInContext(LACKING.map((path) => `delete ${path};`).join(""), engine);
  for (const name of Object.getOwnPropertyNames(engine.Intl)) {
    if (!IN_INTL.includes(name)) Reflect.deleteProperty(engine.Intl, name);
  }
  dropGroupNames(engine);
  installDate(engine, system);
  return Object.assign(engine, {
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {}, getRuntimeProperties: () => ({}) },
    atob,
    btoa,
    TextEncoder: class extends TextEncoder {
      override encode = (text?: string) => new engine.Uint8Array(super.encode(text));
    },
  });
}

/** Hermes' `matchAll` copies its pattern without the names of its groups. */
function dropGroupNames({ RegExp: { prototype } }: Engine): void {
  const matchAll = prototype[Symbol.matchAll];
  prototype[Symbol.matchAll] = function* (this: RegExp, text) {
    for (const match of matchAll.call(this, text)) {
      match.groups = undefined;
      yield match;
    }
    return undefined;
  };
}
