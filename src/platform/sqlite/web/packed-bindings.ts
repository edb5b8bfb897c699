// Sending and encoding a bulk write's texts one by one would cost more than storing them. So they cross to SQLite's
// worker packed in one buffer.
import type { Bindings } from "@/core/db/engine/connection";

/** What stands in `lengths` for a value that is no text. */
export const [IS_NUMBER, IS_NULL] = [-1, -2];
export const MOST_BYTES_PER_UNIT = 3;
const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;
const BYTES_PER_VALUE = Float64Array.BYTES_PER_ELEMENT + Int32Array.BYTES_PER_ELEMENT;

export interface PackedBindings extends Omit<Bindings, "values"> {
  /** For each value that is a number. */
  numbers: Float64Array;
  /** For each value: the length of its text, or else what it is. */
  lengths: Int32Array;
  /** The texts in order as UTF-8, with a space between each two, so that halves of a character cannot meet. */
  texts: Uint8Array;
}

/** The most bytes that they can take when packed. */
export function roomFor({ values }: Bindings): number {
  let units = 0;
  for (const value of values) if (typeof value === "string") units += value.length + 1;
  return ALIGNMENT + values.length * BYTES_PER_VALUE + units * MOST_BYTES_PER_UNIT;
}

/** Gives the function that packs bindings into the buffer, each after the last. */
export function packerInto(buffer: ArrayBuffer): (bindings: Bindings) => PackedBindings {
  let used = 0;
  return ({ times, places, values }) => {
    const numbers = new Float64Array(buffer, Math.ceil(used / ALIGNMENT) * ALIGNMENT, values.length);
    const lengths = new Int32Array(buffer, numbers.byteOffset + numbers.byteLength, values.length);
    const texts: string[] = [];
    values.forEach((value, index) => {
      if (typeof value === "string") texts.push(value);
      else if (value !== null) numbers[index] = value;
      lengths[index] = typeof value === "string" ? value.length : value === null ? IS_NULL : IS_NUMBER;
    });
    const rest = new Uint8Array(buffer, lengths.byteOffset + lengths.byteLength);
    const { written } = new TextEncoder().encodeInto(texts.join(" "), rest);
    used = rest.byteOffset + written;
    return { times, places, numbers, lengths, texts: rest.subarray(0, written) };
  };
}

/** Where a text of this length, as JavaScript counts it, ends in UTF-8. */
export function endOfText(bytes: Uint8Array, start: number, length: number): number {
  let end = start;
  for (let left = length; left > 0; left--) {
    const lead = bytes[end] as number;
    end += lead < 0x80 ? 1 : lead < 0xe0 ? 2 : lead < 0xf0 ? 3 : 4;
    if (lead >= 0xf0) left--;
  }
  return end;
}
