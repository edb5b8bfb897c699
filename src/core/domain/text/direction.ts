import { findLinks } from "./links";
import { blanked } from "./shown-links";
import { findTokens } from "./tokens";

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * That of the title's own first letter: a keyword, a tag or an address in front of it does not decide. Undefined if
 * nothing in it is written from the right.
 */
export function directionOf(text: string): "ltr" | "rtl" | undefined {
  if (!RIGHT_TO_LEFT.test(text)) return undefined;
  const words = blanked(text, [...findTokens(text), ...findLinks(text)]);
  const [first = ""] = /\p{L}/u.exec(words + text) ?? [];
  return RIGHT_TO_LEFT.test(first) ? "rtl" : "ltr";
}
