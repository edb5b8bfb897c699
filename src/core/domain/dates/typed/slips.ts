import { MONTH_NAMES, WEEKDAY_NAMES } from "../repeat/words";

const KEYBOARD = " qwertyuiop asdfghjkl zxcvbnm ";
const keysBeside = (letter: string): string[] =>
  [-1, 1].map((step) => KEYBOARD.charAt(KEYBOARD.indexOf(letter) + step).trim());

/** The word with one letter after its first dropped, doubled, missed by one key or swapped with the next. */
function slipsOf(word: string): string[] {
  return Array.from(word.slice(1), (letter, index) => {
    const [head, tail] = [word.slice(0, index + 1), word.slice(index + 2)];
    const mistyped = ["", letter + letter, ...keysBeside(letter)].map((typed) => head + typed + tail);
    return [...mistyped, head + tail.slice(0, 1) + letter + tail.slice(1)];
  }).flat();
}

// A slip of "May" or "June" is mostly another word.
const WORDS = [...MONTH_NAMES.filter((name) => name.length > 4), ...WEEKDAY_NAMES, "next", "every", "other", "weekend"];
const MEANT = new Map(
  WORDS.map((word) => word.toLowerCase()).flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)),
);
const IS_NAME = /^(?:marc|frida)$/i;

/** Corrects mistyped date words. Such a guess is good enough to doubt a reading, and never to make one. */
export const respelled = (text: string): string =>
  text.replace(/[a-z]+/gi, (word) => (IS_NAME.test(word) ? word : (MEANT.get(word.toLowerCase()) ?? word)));
