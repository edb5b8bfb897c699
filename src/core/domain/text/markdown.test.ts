import { parseMarkdown, type MarkedText } from "./markdown";

const sketchPart = ({ text, marks, url }: MarkedText) =>
  marks.reduce((inner, mark) => `${mark}(${inner})`, url ? `${text}→${url}` : text);

const sketch = (notes: string) =>
  parseMarkdown(notes)?.map(
    ({ depth, marker, box, isQuoted, followsBlankLine, parts }) =>
      `${followsBlankLine ? "¶" : ""}${isQuoted ? "|" : ""}${" ".repeat(depth)}${box ? (box.isTicked ? "✓" : "○") : (marker ?? "")}${parts.map(sketchPart).join("")}`,
  );

test.each([
  ["Pack:\n- socks\n  - *wool*\n\n3) **hat**", ["Pack:", " •socks", "  •em(wool)", "¶ 3)strong(hat)"]],
  ["- [ ] milk\n- [x] ~~eggs~~", [" ○milk", " ✓s(eggs)"]],
  ["# Plan\none\ntwo `a*b*`\n> said", ["strong(Plan)", "one\ntwo code(a*b*)", "|said"]],
  ["```\n- a\n```", ["code(- a)"]],
  [
    "[Guide](https://a.org/x) https://b.org/_a_/__b__.",
    ["Guide→https://a.org/x b.org/_a_/__b__→https://b.org/_a_/__b__."],
  ],
  ["1984.", [" 1984."]],
])("%j is drawn with its lists, emphasis and links", (notes, drawn) => {
  expect(sketch(notes)).toEqual(drawn);
});

test("a paragraph knows where it ends in the notes, and where its box is", () => {
  const notes = "# 😀\r\n\r\n> - [X] a\n>   b\n\n- \\[ \\] c";
  expect(parseMarkdown(notes)?.map(({ end, box }) => [notes.slice(end - 2, end), box && notes[box.at]])).toEqual([
    ["😀", undefined],
    [" b", "X"],
    [" c", undefined],
  ]);
});

test.each([
  "Call before 5\n\n    2 * 3 * 4, snake_case_name, #778, notes.md, ann@example.org",
  "<b>bold</b> <script>alert(1)</script> <img src=x onerror=alert(1)> &amp;",
  "[a](javascript:alert(1)) [b](file:///etc/hosts) <tel:123> [c](/settings)",
  "[door]: 4711",
])("%j stays the text that it is", (notes) => {
  expect(parseMarkdown(notes)).toBeNull();
  expect(sketch(`*See* ${notes.split("\n")[0]}`)).toEqual([`em(See) ${notes.split("\n")[0]}`]);
});
