/** The ends of an axis of two equal, round steps that holds both values. */
export function scaleFor(least: number, most: number): { bottom: number; top: number } {
  for (let power = 1; ; power *= 10) {
    for (const step of [power, 2 * power, 3 * power, 5 * power]) {
      // A level line lies in the middle, and not on the floor, where it would read as none.
      const bottom = least === most ? Math.max(0, least - 1) : Math.floor(least / step) * step;
      if (bottom + 2 * step >= most) return { bottom, top: bottom + 2 * step };
    }
  }
}
