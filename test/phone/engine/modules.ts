import { join, relative } from "node:path";

import type { Engine } from "./hermes";

type Factory = (...given: [unknown, unknown, unknown, unknown, module: { exports: object }]) => void;
type Define = (factory: Factory, path: string, dependencies: unknown) => void;

/** For a module's path, the exports to put in place of its own, or a function that makes them from its own. */
export type Replacements = Record<string, object | ((own: never) => object)>;

/** The path of a package's public entry. */
export const entryOf = (name: string): string =>
  relative(join(__dirname, "../../.."), require.resolve(name)).replaceAll("\\", "/");

/** Metro's registry of the modules in a running bundle. */
export class Modules {
  /** The paths of those that have run, in order. */
  readonly loaded: string[] = [];

  constructor(
    private readonly engine: Engine,
    replacements: Replacements,
  ) {
    let define: Define;
    const watched: Define = (factory, path, dependencies) => {
      const run: Factory = (...given) => {
        this.loaded.push(path);
        factory(...given);
        const [replacement, own] = [replacements[path], given[4].exports];
        if (!replacement) return;
        const replaced = typeof replacement === "function" ? replacement(own as never) : replacement;
        given[4].exports = { __esModule: true, ...own, ...replaced };
      };
      define(run, path, dependencies);
    };
    Object.defineProperty(engine, "__d", { get: () => watched, set: (metros: Define) => (define = metros) });
  }

  /** The exports of a module, by its path from the project's root. */
  require<Exports>(path: string): Exports {
    return (this.engine.__r as (path: string) => Exports)(path);
  }
}
