import { RECORDS } from "../records/declaration";
import { Refusal } from "../refusal";

export const MAX_NAME = RECORDS.keyword.fields.name.max;

export type TokenKind = "keyword" | "tag";
export const SIGILS: Record<TokenKind, string> = { keyword: "@", tag: "#" };

export interface Token {
  kind: TokenKind;
  /** In its compared form, without the sigil. */
  name: string;
  /** Offsets in the text, the sigil included. */
  start: number;
  end: number;
}

const NAME_CHARACTER = String.raw`[\p{L}\p{M}\p{Nd}_-]`;
/** Opens a token only straight after another, as in `@home,@work`. */
const JOINER = "[,;/+&|、，；،]";
const AFTER_OPENER = String.raw`(?=[@#])(?<=(?:^|[\s\p{Ps}\p{Pi}\p{Pf}<"'])(?:[@#]${NAME_CHARACTER}{1,${MAX_NAME}}${JOINER}){0,20})`;
const JOINED_TO_NEXT = new RegExp(`^${JOINER}[@#]`);
const SEPARATOR = new RegExp(` |${JOINER}`);
// Addresses are matched too, only so that what looks like a token inside one is passed over.
const ADDRESS = String.raw`(?::\/\/|\bwww\.|\bmailto:)\S+|"[^"\s@#]{1,64}"@\S+\.\S+`;
const SCANNER = new RegExp(`${ADDRESS}|${AFTER_OPENER}([@#])(${NAME_CHARACTER}*)`, "giu");
const VALID_NAME = new RegExp(String.raw`^(?!\p{M})${NAME_CHARACTER}{1,${MAX_NAME}}$`, "u");
const CLOCK_TIME = new RegExp(
  String.raw`^@\d{1,2}(?:[:.]\d\d(?: ?[ap]m)?| ?[ap]m| ?[ap]\.m\.)(?!${NAME_CHARACTER})`,
  "iu",
);

export function normalName(name: string): string {
  const lower = name.toLowerCase();
  // Turkish İ lowers to an i with a second dot.
  return /^[\w-]*$/.test(lower) ? lower : lower.replace(/i\u0307+/g, "i").normalize("NFC");
}

export type TokenName = Pick<Token, "kind" | "name">;

export const withSigil = ({ kind, name }: TokenName): string => SIGILS[kind] + name;

/** A name as typed into a form, with or without its sigil. */
export const typedName = (typed: string): string => normalName(typed.trim().replace(/^[@#]/, ""));

/** Every sigil that may start a token, whatever follows it. */
function candidates(text: string): Token[] {
  const found: Token[] = [];
  if (!/[@#]/.test(text)) return found;
  // `matchAll` would copy the pattern for each text, which doubles the cost of a bulk write's parsing.
  for (let match; (match = SCANNER.exec(text));) {
    const { 1: sigil, 2: name = "", index: start } = match;
    if (sigil)
      found.push({ kind: sigil === "@" ? "keyword" : "tag", name: normalName(name), start, end: SCANNER.lastIndex });
  }
  return found;
}

/** The one parser behind saving, highlighting, renaming, search and import. */
export function findTokens(text: string): Token[] {
  return candidates(text).filter(
    ({ name, start, end }) =>
      VALID_NAME.test(name) && text[end] !== "@" && !CLOCK_TIME.test(text.slice(start, end + 9)),
  );
}

/** The distinct names of each kind, in written order. */
export function namesIn(text: string): Record<TokenKind, string[]> {
  const names: Record<TokenKind, string[]> = { keyword: [], tag: [] };
  for (const { kind, name } of findTokens(text)) if (!names[kind].includes(name)) names[kind].push(name);
  return names;
}

/** The token that is being typed at the caret. Its name may still be empty. */
export function tokenAtCaret(text: string, caret: number): Token | undefined {
  return candidates(text).find(({ start, end }) => start < caret && caret <= end);
}

export function checkedName(typed: string, kind: TokenKind): string {
  const name = typedName(typed);
  if (!VALID_NAME.test(name)) {
    throw new Refusal(`A name is 1 to ${MAX_NAME} letters, digits, "-" or "_", with no spaces.`, "name");
  }
  if (findTokens(SIGILS[kind] + name).length === 0) throw new Refusal("That name would read as a time of day.", "name");
  return name;
}

/** Cuts tokens out, each with one of the spaces or joiners beside it. */
export function withoutTokens(text: string, tokens: readonly Token[]): string {
  return tokens
    .reduceRight((rest, { start, end }) => {
      if (JOINED_TO_NEXT.test(rest.slice(end, end + 2))) return rest.slice(0, start) + rest.slice(end + 1);
      return rest.slice(0, SEPARATOR.test(rest.charAt(start - 1)) ? start - 1 : start) + rest.slice(end);
    }, text)
    .trim();
}

/** Where the text already has the new name, the old token goes instead of doubling it. */
export function renameToken(text: string, kind: TokenKind, from: string, to: string): string {
  const ofKind = findTokens(text).filter((token) => token.kind === kind);
  const old = ofKind.filter(({ name }) => name === from);
  if (old.length === 0) return text;
  if (ofKind.some(({ name }) => name === to)) return withoutTokens(text, old);
  return old.reduceRight((rest, { start, end }) => rest.slice(0, start + 1) + to + rest.slice(end), text);
}
