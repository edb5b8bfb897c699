import { searchable } from "../records/filter";
import { SIGILS, type Token } from "../text/tokens";

const MOST = 6;

/** The names that could finish what is typed: those that start with it first, and otherwise in the order given. */
export function suggestNames(typed: string, names: readonly string[], most = MOST): string[] {
  const wanted = searchable(typed);
  const found = names.filter((name) => name !== typed && searchable(name).includes(wanted));
  const starts = (name: string): number => Number(searchable(name).startsWith(wanted));
  return found.sort((a, b) => starts(b) - starts(a)).slice(0, most);
}

/** The text with a half-typed token finished, and where the caret goes. */
export function withTokenFinished(text: string, token: Token, name: string): { text: string; caret: number } {
  const before = `${text.slice(0, token.start)}${SIGILS[token.kind]}${name} `;
  return { text: before + text.slice(token.end).replace(/^ /, ""), caret: before.length };
}
