import { findTokens } from "@/core/domain/text/tokens";

/** Stand-ins, letter for letter, for text that is never read: quotations, and tokens and addresses. */
const QUOTED = "\u0001";
export const LABEL = "\u0002";

const QUOTATION = /(?<=^|[\s([])(?:["“„«`][^"“”»`]*["“”»`]?|['‘](?=\p{L}).*?(?:['’](?!\p{L})|$))/gu;
const ADDRESS = /(?<=^|\s)(?:\S+:\/\/|www\.|mailto:|[^\s@]+@)\S+/gi;

/** "@2" is a keyword. Its number stays in sight, since in "tomorrow @2" it may be meant as an hour. */
const maskedToken = (token: string): string =>
  /^@(?:[1-9]|1[0-2])$/.test(token) ? LABEL + token.slice(1) : LABEL.repeat(token.length);

export function masked(text: string): string {
  const withoutTokens = findTokens(text).reduce(
    (rest, { start, end }) => rest.slice(0, start) + maskedToken(rest.slice(start, end)) + rest.slice(end),
    text,
  );
  return withoutTokens
    .replace(ADDRESS, (address) => LABEL.repeat(address.length))
    .replace(QUOTATION, (quotation) => QUOTED.repeat(quotation.length));
}

/** Tokens and addresses are left out. */
export function wordsIn(maskedText: string): string[] {
  return maskedText.replaceAll(LABEL, "").split(/\s+/).filter(Boolean);
}

/** Whether there is more than tokens, addresses and punctuation. */
export function hasWords(maskedText: string): boolean {
  return /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(maskedText) || maskedText.includes(QUOTED);
}
