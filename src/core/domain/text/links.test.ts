import { findLinks } from "./links";

test.each([
  ["Read https://example.org/a?b=1#c.", ["https://example.org/a?b=1#c"]],
  [
    "(see http://example.org/x_(y)), then MAILTO:desk@example.org!",
    ["http://example.org/x_(y)", "MAILTO:desk@example.org"],
  ],
  ["[guide](https://example.org/guide)", ["https://example.org/guide"]],
  ["详见https://example.org/指南。然后 https://example.org，好", ["https://example.org/指南", "https://example.org"]],
  ["https://a.example/x、https://b.example/y", ["https://a.example/x", "https://b.example/y"]],
  ["https://a.example/x,https://b.example/y;", ["https://a.example/x", "https://b.example/y"]],
  ["**https://a.example/x**, *https://b.example/y*", ["https://a.example/x", "https://b.example/y"]],
  ["_https://a.example_ `https://b.example/y`", ["https://a.example", "https://b.example/y"]],
  ["https://a.example/watch?v=x_ https://b.example/y: next", ["https://a.example/watch?v=x_", "https://b.example/y"]],
  ["https://a.example/2020/https://b.example/?at=1,2", ["https://a.example/2020/https://b.example/?at=1,2"]],
  ["http://localhost:4400/a and http://192.0.2.1/b", ["http://localhost:4400/a", "http://192.0.2.1/b"]],
  ["javascript:alert(1) file:///etc/hosts tel:123 updraft://add data:text/html,x https://.", []],
])("the links in %s", (text, urls) => {
  const links = findLinks(text);
  expect(links.map(({ url }) => url)).toEqual(urls);
  expect(links.map(({ start, end }) => text.slice(start, end))).toEqual(urls);
});
