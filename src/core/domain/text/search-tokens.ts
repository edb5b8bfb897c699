import { findTokens, type Token, tokenAtCaret } from "./tokens";

/** In a search, a minus before a token excludes it. Its offsets then take in the minus. */
export type SearchToken = Token & { excluded: boolean };

const withoutMinuses = (query: string): string => query.replace(/(?<=^|\s)[-−–](?=[@#])/g, " ");

function inQuery(query: string, token: Token): SearchToken {
  const excluded = query[token.start - 1] !== withoutMinuses(query)[token.start - 1];
  return { ...token, start: token.start - Number(excluded), excluded };
}

/** `@example.org` is left among the words, since it looks for an e-mail address. */
export function findSearchTokens(query: string): SearchToken[] {
  return findTokens(withoutMinuses(query))
    .filter(({ end }) => !/^\.\w/.test(query.slice(end)))
    .map((token) => inQuery(query, token));
}

/** The token that is still being typed, whose name may be empty. */
export function searchTokenAtEnd(query: string): SearchToken | undefined {
  const token = tokenAtCaret(withoutMinuses(query), query.length);
  return token && inQuery(query, token);
}
