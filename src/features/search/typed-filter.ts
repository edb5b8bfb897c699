import { withoutToken, withToken } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";
import { suggestNames } from "@/core/domain/learning/suggestions";
import { findSearchTokens, type SearchToken, searchTokenAtEnd } from "@/core/domain/text/search-tokens";
import { type TokenKind, withoutTokens } from "@/core/domain/text/tokens";

export type KnownNames = Record<TokenKind, readonly string[]>;

/** A name at the end of the box that is not finished yet, and the names that it could become. */
export interface HalfTyped {
  token: SearchToken;
  names: string[];
  /** The one that the results show meanwhile, and that Enter takes. */
  likeliest: string | undefined;
}

/** Enough to reach a parked keyword, which comes last and is the likeliest to be excluded. */
const MOST_SUGGESTED = 24;

export function halfTypedIn({ query }: Filter, known: KnownNames): HalfTyped | undefined {
  const token = searchTokenAtEnd(query);
  if (!token || known[token.kind].includes(token.name)) return undefined;
  const names = suggestNames(token.name, known[token.kind], MOST_SUGGESTED);
  return names.length > 0 ? { token, names, likeliest: token.name === "" ? undefined : names[0] } : undefined;
}

/** The half-typed name leaves the box, and `name` becomes a chip. */
export function finished(filter: Filter, { token }: HalfTyped, name: string): Filter {
  return withToken({ ...filter, query: filter.query.slice(0, token.start) }, token.kind, name, token.excluded);
}

/** While `@ho` is being typed, the results are those of its likeliest name. A sigil alone narrows nothing yet. */
export function bestGuess(filter: Filter, half: HalfTyped | undefined): Filter {
  if (half?.likeliest) return finished(filter, half, half.likeliest);
  return half?.token.name === "" ? { ...filter, query: filter.query.slice(0, half.token.start) } : filter;
}

/** Switches a chip off, whether it was pressed or typed. */
export function withoutName(filter: Filter, kind: TokenKind, name: string): Filter {
  const typed = findSearchTokens(filter.query).filter((token) => token.kind === kind && token.name === name);
  return withoutToken(
    { ...filter, query: typed.length > 0 ? withoutTokens(filter.query, typed) : filter.query },
    kind,
    name,
  );
}
