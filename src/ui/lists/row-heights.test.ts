import fc from "fast-check";
import { RowHeights } from "./row-heights";

test("rows lie end to end, whichever of them have been measured", () => {
  const rows = fc.array(fc.option(fc.integer({ min: 1, max: 300 })), { minLength: 1, maxLength: 60 });
  const property = fc.property(rows, (measures) => {
    const heights = new RowHeights(56);
    measures.forEach((height, index) => height !== null && heights.set(index, height));
    let top = 0;
    measures.forEach((height, index) => {
      expect(heights.topOf(index)).toBe(top);
      expect(heights.indexAt(top)).toBe(index);
      top += height ?? 56;
      expect(heights.indexAt(top - 0.5)).toBe(index);
    });
    expect(heights.indexAt(-500)).toBe(0);
  });
  fc.assert(property, { seed: 1 });
});
