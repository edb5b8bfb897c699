import type { Filter } from "./records";
import { findTokens, renameToken, type TokenKind, withoutTokens } from "../text/tokens";

export const NO_FILTER: Filter = { query: "", keywordIds: [], tagIds: [], status: [], due: "any" };

/** Open tasks that are not snoozed. */
export const AWAKE: Filter = { ...NO_FILTER, status: ["open"] };

/** `parked` keeps only the tasks with a parking keyword, or only those without. It is never saved in a view. */
export type ListFilter = Filter & { parked?: boolean };

export const TASK_LIST: ListFilter = { ...AWAKE, parked: false };

export function withToken(filter: Filter, kind: TokenKind, name: string): Filter {
  const field = kind === "keyword" ? "keywordIds" : "tagIds";
  return filter[field].includes(name) ? filter : { ...filter, [field]: [...filter[field], name] };
}

/** Typing `@home` or `#errand` in the box does what the chip does. */
export function withTypedTokens(filter: Filter): Filter {
  const tokens = findTokens(filter.query);
  const rest = { ...filter, query: withoutTokens(filter.query, tokens) };
  return tokens.reduce((result, { kind, name }) => withToken(result, kind, name), rest);
}

export function withKeywordRenamed(filter: Filter, from: string, to: string): Filter {
  return {
    ...filter,
    query: renameToken(filter.query, "keyword", from, to),
    keywordIds: [...new Set(filter.keywordIds.map((name) => (name === from ? to : name)))],
  };
}

/** Letters whose accent is part of the character, so that decomposing leaves them as they are. */
const PLAIN_LETTERS: Record<string, string> = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", æ: "ae", œ: "oe", ς: "σ" };

/** The form in which search compares text: without case or accents. */
export function searchable(text: string): string {
  if (!/[^\n -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ßøłđıæœς]/g, (character) => PLAIN_LETTERS[character] ?? "");
}

export function searchWords(query: string): string[] {
  return [...new Set(searchable(query).split(/\s+/).filter(Boolean))];
}
