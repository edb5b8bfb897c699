import { checkedName, findTokens, namesIn, renameToken, tokenAtCaret } from "./tokens";

describe("finding keywords and tags", () => {
  test.each([
    ["an e-mail address is not a keyword", "Send the form to desk@example.org @admin", ["admin"], []],
    ["a language's sharp sign is not a tag", "Port the F# and C# 12 samples #study", [], ["study"]],
    ["nothing in a link is a token", "Read https://example.org/@docs/guide#setup @learn", ["learn"], []],
    ["a bracket in a link opens no token", "See https://example.org/a_(#b) and www.example.org/(@c)", [], []],
    ["Cyrillic", "Полить цветы @дача", ["дача"], []],
    ["Japanese", "掃除 @家", ["家"], []],
    ["combining marks count as letters", "बिल भरना @बाज़ार", ["बाज़ार".normalize("NFC")], []],
    ["case and composition are ignored", "@Café @CAFE\u0301 #Errand #errand", ["café"], ["errand"]],
    ["brackets and quotes open a token", `(@a) [#b] "@c" “@d”`, ["a", "c", "d"], ["b"]],
    ["punctuation ends one", "@home, @deep-work. #q_2!", ["home", "deep-work"], ["q_2"]],
    ["a list needs no spaces", "@home,@work;#a/#b @家、@庭", ["home", "work", "家", "庭"], ["a", "b"]],
    ["a joiner opens a token only after a token", "example.org/@docs color:#fff,#000 a@b,@c", [], []],
    ["Turkish İ is the capital of i", "Fatura öde @İş, Rapor yaz @iş @I\u0307ş", ["iş"], []],
    ["a clock time is not a keyword", "Call @3pm, @10:30 or @9 a.m. about @3d", ["3d"], []],
    ["a handle with a host is not a keyword", "Follow @ada@example.social", [], []],
    ["a bare sigil is text", "3 @ 5 # 7", [], []],
    ["a name has 40 characters at most", `@${"a".repeat(40)} @${"b".repeat(41)}`, ["a".repeat(40)], []],
  ])("%s", (_, text, keyword, tag) => {
    expect(namesIn(text)).toEqual({ keyword, tag });
  });

  test("offsets cover the token as typed, after an emoji too", () => {
    const text = "🌱 Sow @Garden #Spring";
    expect(findTokens(text).map(({ start, end }) => text.slice(start, end))).toEqual(["@Garden", "#Spring"]);
  });

  test("the token at the caret may still be empty", () => {
    expect(tokenAtCaret("Buy @", 5)).toMatchObject({ kind: "keyword", name: "" });
    expect(tokenAtCaret("Buy #er now", 7)).toMatchObject({ kind: "tag", name: "er" });
    expect(tokenAtCaret("Buy #er now", 8)).toBeUndefined();
    expect(tokenAtCaret("desk@ex", 7)).toBeUndefined();
  });
});

describe("renaming in a text", () => {
  test.each([
    ["@Docs, @docs-old and #docs", "@manual, @docs-old and #docs"],
    ["Read https://example.org/@docs/guide#setup @docs", "Read https://example.org/@docs/guide#setup @manual"],
    ["Write @docs the @manual", "Write the @manual"],
    ["@docs @manual", "@manual"],
    ["Write @docs,@manual now", "Write @manual now"],
    ["Write @manual,@docs now", "Write @manual now"],
  ])("%s", (text, renamed) => {
    expect(renameToken(text, "keyword", "docs", "manual")).toBe(renamed);
  });
});

describe("a name typed into a form", () => {
  test("loses its sigil, case and outer spaces", () => {
    expect(checkedName("  @Deep-Work ", "keyword")).toBe("deep-work");
  });

  test.each(["", "@", "two words", "a.b", "🌱", "a".repeat(41), "3pm"])("%j is refused", (typed) => {
    expect(() => checkedName(typed, "keyword")).toThrow(expect.objectContaining({ name: "Refusal", field: "name" }));
  });
});
