import { withToken } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";
import { suggestNames } from "@/core/domain/learning/suggestions";
import { findTokens, type Token, tokenAtCaret, type TokenKind, withoutTokens } from "@/core/domain/text/tokens";

export type KnownNames = Record<TokenKind, readonly string[]>;

/** A name at the end of the box that is not finished yet, and the names that it could become. */
export interface HalfTyped {
  token: Token;
  names: string[];
}

export function halfTypedIn({ query }: Filter, known: KnownNames): HalfTyped | undefined {
  const token = tokenAtCaret(query, query.length);
  if (!token || known[token.kind].includes(token.name)) return undefined;
  const names = suggestNames(token.name, known[token.kind]);
  return names.length > 0 ? { token, names } : undefined;
}

/** The half-typed name leaves the box, and `name` becomes a chip. */
export function finished(filter: Filter, { token }: HalfTyped, name: string): Filter {
  return withToken({ ...filter, query: filter.query.slice(0, token.start) }, token.kind, name);
}

/** While `@ho` is being typed, the results are those of its likeliest name. A sigil alone narrows nothing yet. */
export function bestGuess(filter: Filter, half: HalfTyped | undefined): Filter {
  if (!half) return filter;
  const [likeliest] = half.token.name === "" ? [] : half.names;
  return likeliest ? finished(filter, half, likeliest) : { ...filter, query: filter.query.slice(0, half.token.start) };
}

/** Switches a chip off, whether it was pressed or typed. */
export function withoutName(filter: Filter, kind: TokenKind, name: string): Filter {
  const field = kind === "keyword" ? "keywordIds" : "tagIds";
  const typed = findTokens(filter.query).filter((token) => token.kind === kind && token.name === name);
  return {
    ...filter,
    query: typed.length > 0 ? withoutTokens(filter.query, typed) : filter.query,
    [field]: filter[field].filter((other) => other !== name),
  };
}
