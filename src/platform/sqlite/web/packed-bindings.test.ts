import fc from "fast-check";

import { endOfText, IS_NULL, IS_NUMBER, type PackedBindings, packerInto, roomFor } from "./packed-bindings";

function unpack({ numbers, lengths, texts }: PackedBindings) {
  let next = 0;
  return [...lengths].map((length, index) => {
    if (length === IS_NULL) return null;
    if (length === IS_NUMBER) return numbers[index];
    const [start, end] = [next, endOfText(texts, next, length)];
    next = end + 1;
    return Buffer.from(texts.subarray(start, end)).toString();
  });
}

test("any values come out of one buffer as they went in, but for halves of characters", () => {
  const text = fc.string({ unit: fc.constantFrom("a", " ", "\0", "é", "€", "🎈", "\ud83c", "\udf88") });
  const values = fc.array(fc.oneof(text, fc.double(), fc.constant(null)));
  fc.assert(
    fc.property(fc.array(values), (lists) => {
      const all = lists.map((list) => ({ times: list.length, places: [0], values: list }));
      const pack = packerInto(new ArrayBuffer(all.reduce((sum, bindings) => sum + roomFor(bindings), 0)));
      const wellFormed = lists.map((list) =>
        list.map((value) => (typeof value === "string" ? Buffer.from(value).toString() : value)),
      );
      expect(all.map(pack).map(unpack)).toEqual(wellFormed);
    }),
    { seed: 1 },
  );
});
