import type { Engine } from "./hermes";

type Factory = (...given: [unknown, unknown, unknown, unknown, module: { exports: object }]) => void;
type Define = (factory: Factory, path: string, dependencies: unknown) => void;

/** For a module's path, the exports to put in place of its own. */
export type Replacements = Record<string, object>;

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
        if (replacements[path]) given[4].exports = { __esModule: true, ...given[4].exports, ...replacements[path] };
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
