import fc from "fast-check";

import { Job } from "@/core/transfer/job";
import { parseJson } from "./json";
import { fileOfBytes } from "./zip";

const SLICE_BYTES = 64 * 1024;

test("JSON read in slices is what JSON.parse gives, wherever a slice ends", () => {
  const tricky = fc.string({ unit: fc.constantFrom(...'"\\,[]{}é😀') });
  const records = fc.array(fc.oneof(fc.jsonValue({ maxDepth: 2 }), tricky, fc.dictionary(tricky, tricky)));
  const isSame = fc.asyncProperty(records, tricky, fc.nat(), async (items, key, cut) => {
    const text = JSON.stringify({ [key]: items, items: [{ items }] }, null, cut % 2);
    const bytes = Buffer.from(" ".repeat(SLICE_BYTES - (cut % text.length)) + text);
    const input = { file: fileOfBytes("a.json", bytes), job: new Job(), onRead: () => undefined };
    const read = await parseJson(input, (name, depth) => (name === "items" && depth === 2 ? "enter" : "list"));
    expect(JSON.stringify(read)).toBe(JSON.stringify(JSON.parse(text)));
  });
  return fc.assert(isSame, { seed: 7, numRuns: 300 });
});
