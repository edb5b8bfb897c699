import { KeywordGuesser } from "./keyword-guesser";

const guess = (earlier: string[], text: string) => new KeywordGuesser(earlier).guess(text, () => true);
const WORK = ["Email Sam @work", "Email the team @work", "Call the client @work", "Draft the plan @work"];

test("one similar title outvotes the commonest keyword, whatever the case and accents", () => {
  expect(guess([...WORK, "Book the café @social", "Fix the tap @home"], "Lunch at the CAFE")[0]).toBe("social");
});

test("a title like no other gets the keywords used lately, three at most", () => {
  expect(guess([...WORK, "Run @health", "Tap @home", "Tax @money"], "Zebra")).toEqual(["work", "health", "home"]);
});

test("of two equal titles, the newer one's keyword leads", () => {
  expect(guess(["Review slides @launch", "Review slides @pilot"], "Review slides")).toEqual(["launch", "pilot"]);
});

test("words are found in text without spaces", () => {
  expect(guess([...WORK, "牛乳を買う @買い物"], "卵を買う")[0]).toBe("買い物");
});

test("nothing is guessed before any keyword is used", () => {
  expect(guess(["Buy milk #errand"], "Buy milk")).toEqual([]);
});
