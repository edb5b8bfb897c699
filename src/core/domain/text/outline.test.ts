import { loneListItem, MAX_PASTED_LINES, parseOutline } from "./outline";

const shape = (pasted: string) => parseOutline(pasted).map(({ text, depth, done }) => [text, depth, done]);

test.each(["- ", "* ", "• ", "● ", "·\t", "•", "1. ", "12) ", "[ ] ", "- [ ] ", "☐ "])("strips %j", (marker) => {
  expect(shape(`${marker}Buy milk`)).toEqual([["Buy milk", 1, false]]);
});

test.each(["[x] ", "- [X] ", "✓ ", "✔️ ", "☑️ "])("%j is ticked", (marker) => {
  expect(shape(`${marker}Buy milk`)).toEqual([["Buy milk", 1, true]]);
});

test.each(["-5 degrees tonight", "1.5 litres of milk", "*really* soon", "2027. A good year"])("keeps %j", (text) => {
  expect(shape(text)).toEqual([[text, 1, false]]);
});

test("any deeper indentation nests by one level", () => {
  expect(parseOutline("  a\n      b\n\t\tc\n    d\ne").map(({ depth }) => depth)).toEqual([1, 2, 3, 2, 1]);
});

test("empty lines and bare bullets are passed over, and lines keep their numbers", () => {
  expect(parseOutline("a\r\n\r\n- \rb\u2028c\n").map(({ text, line }) => `${line}${text}`)).toEqual(["1a", "4b", "5c"]);
});

test("a divider is no task", () => {
  expect(shape("a\n---\n* * *\n=====\n--- b")).toEqual([
    ["a", 1, false],
    ["--- b", 1, false],
  ]);
});

test.each([
  ["- [ ] Buy milk\n", { text: "Buy milk", done: false }],
  ["- [x] Buy milk", { text: "Buy milk", done: true }],
  ["1. FC Köln tickets", null],
  ["-5 degrees", null],
  ["- a\n- b", null],
])("%j alone is the list item %j", (pasted, item) => {
  expect(loneListItem(pasted)).toEqual(item && expect.objectContaining(item));
});

test("a paste past the limit is refused by name", () => {
  expect(parseOutline("a\n".repeat(MAX_PASTED_LINES))).toHaveLength(MAX_PASTED_LINES);
  expect(() => parseOutline("a\n".repeat(MAX_PASTED_LINES + 1))).toThrow("10,000 lines");
});
