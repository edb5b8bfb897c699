import type { SqlValue } from "./connection";

/** What stands in `lengths` for a value that is no text. */
export const [IS_NUMBER, IS_NULL] = [-1, -2];

/**
 * Further runs of a statement, each with the next values as its parameters at `places`. The values are packed, since
 * sending and encoding texts one by one costs more than storing them.
 */
export interface Repeats {
  times: number;
  places: number[];
  /** For each value: the length of its text, or else what it is. */
  lengths: Int32Array;
  /** For each value that is a number. */
  numbers: Float64Array;
  /** The texts in order, with a space between each two, so that halves of a character cannot meet. */
  text: string;
}

export function packRepeats(
  times: number,
  places: number[],
  valueAt: (time: number, place: number) => SqlValue,
): Repeats {
  const lengths = new Int32Array(times * places.length);
  const numbers = new Float64Array(lengths.length);
  const texts: string[] = [];
  for (let time = 0, index = 0; time < times; time++) {
    for (const place of places) {
      const value = valueAt(time, place);
      if (typeof value === "string") texts.push(value);
      else if (value !== null) numbers[index] = value;
      lengths[index++] = typeof value === "string" ? value.length : value === null ? IS_NULL : IS_NUMBER;
    }
  }
  return { times, places, lengths, numbers, text: texts.join(" ") };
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
