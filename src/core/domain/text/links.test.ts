import { findLinks } from "./links";

test.each([
  ["Read https://example.org/a?b=1#c.", ["https://example.org/a?b=1#c"]],
  [
    "(see http://example.org/x_(y)), then MAILTO:desk@example.org!",
    ["http://example.org/x_(y)", "MAILTO:desk@example.org"],
  ],
  ["[guide](https://example.org/guide)", ["https://example.org/guide"]],
  ["javascript:alert(1) file:///etc/hosts tel:123 updraft://add data:text/html,x https://.", []],
])("the links in %s", (text, urls) => {
  const links = findLinks(text);
  expect(links.map(({ url }) => url)).toEqual(urls);
  expect(links.map(({ start, end }) => text.slice(start, end))).toEqual(urls);
});
