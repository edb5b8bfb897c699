import { directionOf } from "./direction";
import { readableText, shownLinks } from "./shown-links";

test.each([
  ["Read [the guide](https://example.org/guide)", "Read the guide", ["https://example.org/guide"]],
  ["[Mars](https://example.org/Mars_(planet)), then bed", "Mars, then bed", ["https://example.org/Mars_(planet)"]],
  ["[a](https://a.org) https://www.b.org/", "a b.org", ["https://a.org", "https://www.b.org/"]],
  ["[https://a.org](https://b.org)", "https://a.org", ["https://b.org"]],
  ["Write to mailto:ann@example.org", "Write to ann@example.org", ["mailto:ann@example.org"]],
  ["[run](javascript:alert(1)) [x](y)", "[run](javascript:alert(1)) [x](y)", []],
])("%s reads %s", (text, reading, urls) => {
  expect([readableText(text), shownLinks(text).map(({ url }) => url)]).toEqual([reading, urls]);
});

test.each([
  ["https://docs.example.org/d/1A2b3C4d5E6f7G8h9I/edit?usp=sharing", "docs.example.org/d/1A2b3C4d5E…"],
  ["https://bank.example.org.accounts.elsewhere.net/sign-in", "bank.example.org.accounts.elsewhere.net/…"],
  ["https://bank.org@elsewhere.net/in", "elsewhere.net/in"],
])("the long address %s keeps its whole site", (url, reading) => {
  expect(readableText(url)).toBe(reading);
});

test.each([
  ["@home اشتري الحليب", "rtl"],
  ["https://example.org 3 ספרים #read", "rtl"],
  ["@בית Buy milk", "ltr"],
  ["@בית", "rtl"],
  ["Buy milk", undefined],
])("%s runs %s", (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});
