import type { DueRange, Filter, StatusChip } from "./records";
import { findSearchTokens } from "../text/search-tokens";
import { normalName, renameToken, type TokenKind, type TokenName, withoutTokens, withSigil } from "../text/tokens";

export const NO_FILTER: Filter = { query: "", keywordIds: [], tagIds: [], status: [], due: "any" };

/** Open tasks that are not snoozed. */
export const AWAKE: Filter = { ...NO_FILTER, status: ["open"] };

/** `parked` and `nested` keep only the tasks with a parking keyword or a parent, or only those without. No view holds them. */
export type ListFilter = Filter & { parked?: boolean; nested?: boolean };

export const TASK_LIST: ListFilter = { ...AWAKE, parked: false };

const KINDS = ["keyword", "tag"] as const;
const WANTED = { keyword: "keywordIds", tag: "tagIds" } as const;
const EXCLUDED = { keyword: "withoutKeywordIds", tag: "withoutTagIds" } as const;
const OPTIONAL_LISTS = ["alsoDue", "withoutKeywordIds", "withoutTagIds", "alsoInNotes"] as const;

/** Equal filters are stored alike. */
function withoutEmptyLists(filter: Filter): Filter {
  const tidied = { ...filter };
  for (const key of OPTIONAL_LISTS) if (!tidied[key]?.length) delete tidied[key];
  return tidied;
}

const tokensIn = (filter: Filter, fields: typeof WANTED | typeof EXCLUDED): TokenName[] =>
  KINDS.flatMap((kind) => (filter[fields[kind]] ?? []).map((name) => ({ kind, name: normalName(name) })));

export const wantedTokens = (filter: Filter): TokenName[] => tokensIn(filter, WANTED);
export const excludedTokens = (filter: Filter): TokenName[] => tokensIn(filter, EXCLUDED);

/** The filter then neither wants nor excludes it. */
export function withoutToken(filter: Filter, kind: TokenKind, name: string): Filter {
  return withoutEmptyLists({
    ...filter,
    [WANTED[kind]]: filter[WANTED[kind]].filter((other) => other !== name),
    [EXCLUDED[kind]]: filter[EXCLUDED[kind]]?.filter((other) => other !== name),
    alsoInNotes: filter.alsoInNotes?.filter((other) => other !== withSigil({ kind, name })),
  });
}

export function withToken(filter: Filter, kind: TokenKind, name: string, excluded = false): Filter {
  const field = (excluded ? EXCLUDED : WANTED)[kind];
  if (filter[field]?.includes(name)) return filter;
  return { ...withoutToken(filter, kind, name), [field]: [...(filter[field] ?? []), name] };
}

/** Moves `@home`, `#errand` and `-@waiting` out of the words, to where the chips put them. */
export function withTypedTokens(filter: Filter): Filter {
  const tokens = findSearchTokens(filter.query);
  return tokens.reduce(
    (result, token) => {
      const next = withToken(result, token.kind, token.name, token.excluded);
      return token.excluded
        ? next
        : { ...next, alsoInNotes: [...new Set([...(next.alsoInNotes ?? []), withSigil(token)])] };
    },
    { ...filter, query: withoutTokens(filter.query, tokens) },
  );
}

const typedTokens = (filter: Filter): TokenName[] =>
  wantedTokens(filter).filter((token) => filter.alsoInNotes?.includes(withSigil(token)));

/** Puts the keywords and tags that were typed back among the words. */
export function asTyped(filter: Filter): Filter {
  const typed = typedTokens(filter);
  const query = [...typed.map(withSigil), filter.query].join(" ");
  return typed.reduce((rest, { kind, name }) => withoutToken(rest, kind, name), { ...filter, query });
}

export function withKeywordRenamed(filter: Filter, from: string, to: string): Filter {
  const renamed = (names: string[] = [], sigil = ""): string[] => [
    ...new Set(names.map((name) => (normalName(name) === sigil + from ? sigil + to : name))),
  ];
  const keywordIds = renamed(filter.keywordIds);
  return withoutEmptyLists({
    ...filter,
    query: renameToken(filter.query, "keyword", from, to),
    keywordIds,
    // A merge must not leave a view that wants what it excludes.
    withoutKeywordIds: renamed(filter.withoutKeywordIds).filter((name) => !keywordIds.includes(name)),
    alsoInNotes: renamed(filter.alsoInNotes, "@"),
  });
}

export type DueChip = Exclude<DueRange, "any">;

/** None means any date. */
export function dueRanges({ due, alsoDue = [] }: Filter): DueChip[] {
  return [due, ...alsoDue].filter((range) => range !== "any");
}

export function withDueRanges(filter: Filter, [due, ...alsoDue]: readonly DueChip[]): Filter {
  return withoutEmptyLists({ ...filter, due: due ?? "any", alsoDue });
}

/** Whether a new task shows under this filter if it is due today, and not if it has no date. */
export function needsDueToday(filter: Filter): boolean {
  const ranges = dueRanges(filter);
  return !ranges.includes("none") && (ranges.includes("today") || ranges.includes("week"));
}

/** A filter as queries need it. */
export interface Conditions {
  /** Those of `mentioned` too. */
  words: string[];
  /** A task must carry these. */
  keywordIds: string[];
  tagIds: string[];
  /** A task must carry each of these, or have it in its notes. */
  mentioned: TokenName[];
  excluded: TokenName[];
  status: StatusChip[];
  due: DueChip[];
  parked: boolean | undefined;
  nested: boolean | undefined;
}

export function conditionsOf(typed: ListFilter): Conditions {
  const filter = withTypedTokens(typed);
  const mentioned = typedTokens(filter);
  const carried = wantedTokens(filter).filter((token) => !filter.alsoInNotes?.includes(withSigil(token)));
  const namesOf = (wanted: TokenKind): string[] => carried.flatMap(({ kind, name }) => (kind === wanted ? name : []));
  const words = searchable([filter.query, ...mentioned.map(withSigil)].join(" ")).split(/\s+/);
  return {
    words: [...new Set(words.filter(Boolean))],
    keywordIds: namesOf("keyword"),
    tagIds: namesOf("tag"),
    mentioned,
    excluded: excludedTokens(filter),
    status: filter.status,
    due: dueRanges(filter),
    parked: typed.parked,
    nested: typed.nested,
  };
}

/** Letters that decomposing leaves as they are, and the punctuation that keyboards put in place of what was typed. */
const FORMS = {
  ss: "ß",
  o: "ø",
  l: "ł",
  d: "đ",
  i: "ı",
  ae: "æ",
  oe: "œ",
  σ: "ς",
  "'": "‘’‚ʼ′´",
  '"': "“”„«»″",
  "-": "‐‑–—−",
  "...": "…",
};
const PLAIN = new Map(
  Object.entries(FORMS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain] as const)),
);
const FOLDED = new RegExp(String.raw`[\u0300-\u036f]|[${Object.values(FORMS).join("")}]`, "g");

/** The form in which search compares text: without case, accents or typographic punctuation. */
export function searchable(text: string): string {
  if (!/[^\n -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(FOLDED, (character) => PLAIN.get(character) ?? "");
}
