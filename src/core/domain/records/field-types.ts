import type { Due, Instant, JsonObject } from "./values";

export type FieldType =
  /** Lengths are in characters. A `name` is that of a keyword or tag. */
  | { type: "text" | "name"; min: number; max: number }
  | { type: "choice"; choices: readonly string[] }
  /** An `exact` number keeps all 17 digits. */
  | { type: "number" | "exact" | "whole"; min: number; max: number }
  | { type: "boolean" | "time" | "due" }
  /** `usable` gives as much of a value as this version understands. */
  | { type: "object"; maxBytes: number; usable: (given: JsonObject) => JsonObject | undefined };

export type Field = FieldType & {
  /** What the field holds unless it is set. Every field that is added to a released table needs one. */
  default?: string | number | boolean | null;
  /** Fields that only make sense together share one stamp, and are merged and undone together. */
  stamp?: string;
  /** A file may hold no larger number, though the server takes it: scores and sort keys would no longer be exact. */
  maxInFile?: number;
};

declare const VALUE: unique symbol;

/** Tells the type checker what a field holds. */
interface Holding<Value> {
  readonly [VALUE]?: Value;
}

export type ValueOf<Declared> =
  (Declared extends Holding<infer Value> ? Value : never) | (Declared extends { default: null } ? null : never);

function holding<Value>() {
  return <const Type extends FieldType>(type: Type): Type & Holding<Value> => type;
}

export const text = (min: number, max: number) => holding<string>()({ type: "text", min, max });
export const id = text(1, 128);
export const name = holding<string>()({ type: "name", min: 1, max: 40 });

export const choice = <const Choice extends string>(...choices: Choice[]) =>
  holding<Choice>()({ type: "choice", choices });

export const number = (min = -Number.MAX_VALUE, max = Number.MAX_VALUE) =>
  holding<number>()({ type: "number", min, max });
export const exactNumber = holding<number>()({ ...number(), type: "exact" });
export const whole = (min: number, max: number) => holding<number>()({ type: "whole", min, max });

export const boolean = holding<boolean>()({ type: "boolean" });
export const time = holding<Instant>()({ type: "time" });
export const due = holding<Due>()({ type: "due" });

export const object = <Value extends JsonObject>(maxBytes: number, usable: (given: JsonObject) => Value | undefined) =>
  holding<Value>()({ type: "object", maxBytes, usable });

export const nullable = <Type extends FieldType>(type: Type): Type & { default: null } => ({ ...type, default: null });
