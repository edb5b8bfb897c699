import { refusal } from "@test/support/contents";

import { checkedServerAddress } from "./server-address";

test.each([
  [" Sync.Example.com/ ", "https://sync.example.com"],
  ["HTTPS://example.com:443/updraft/", "https://example.com/updraft"],
  ["example.com:8443", "https://example.com:8443"],
  ["localhost:4401", "http://localhost:4401"],
  ["http://127.0.0.1:4401", "http://127.0.0.1:4401"],
  ["http://[::1]:4401", "http://[::1]:4401"],
])("%s is %s", (typed, address) => expect(checkedServerAddress(typed)).toBe(address));

test.each([
  "http://example.com",
  "http://192.168.1.5:4401",
  "http://localhost.example.com",
  "http://127.0.0.1.example.com",
])("%s is refused, since plain http is for loopback", (typed) =>
  expect(() => checkedServerAddress(typed)).toThrow(refusal("Use https", "address")),
);

test.each([
  "ftp://example.com",
  "two words",
  "http://localhost@example.com",
  "example.com:99999",
  "example.com?x=1",
  "https://",
])("%s is no address", (typed) =>
  expect(() => checkedServerAddress(typed)).toThrow(refusal("Enter the server's address", "address")),
);
