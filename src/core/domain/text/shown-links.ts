import { findLinks, type Link } from "./links";

export interface ShownLink extends Link {
  /** What stands in place of the text from `start` to `end`. */
  label: string;
}

const LONGEST_ADDRESS = 30;
const MARKDOWN_LINK = /\[([^[\]\n]+)\]\(((?:[^\s()]|\([^\s()]*\))+)\)/g;

/** The site's name is never cut, since it is what says whether to trust the link. */
export function shortAddress(url: string): string {
  const address = url.replace(/^(?:https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?|mailto:)|\/$/gi, "");
  const site = address.split(/[/\\?#]/, 1).join("");
  const room = Math.max(LONGEST_ADDRESS, site.length + 2);
  const letters = [...address];
  return letters.length > room ? `${letters.slice(0, room - 1).join("")}…` : address;
}

function namedLinks(text: string): ShownLink[] {
  if (!text.includes("](")) return [];
  return [...text.matchAll(MARKDOWN_LINK)]
    .map(({ 0: whole, 1: label = "", 2: url = "", index: start }) => ({ url, label, start, end: start + whole.length }))
    .filter(({ url, label }) => label.trim() !== "" && canOpen(url));
}

/** Spaces take the place of these parts, so the offsets of the rest stay. */
export function blanked(text: string, parts: readonly { start: number; end: number }[]): string {
  return parts.reduce((all, { start, end }) => all.slice(0, start).padEnd(end) + all.slice(end), text);
}

/** No text may run code or open another app. */
export function canOpen(url: string): boolean {
  return /^(?:https?:\/\/|mailto:)./i.test(url);
}

/** The links of a title, in order: `[the guide](https://…)` by its name, and a bare address shortened. */
export function shownLinks(text: string): ShownLink[] {
  const named = namedLinks(text);
  const bare = findLinks(blanked(text, named)).map((link) => ({ ...link, label: shortAddress(link.url) }));
  return [...named, ...bare].sort((a, b) => a.start - b.start);
}

/** A title as its row reads, for places that show it as plain text. */
export function readableText(text: string): string {
  return shownLinks(text).reduceRight(
    (all, { start, end, label }) => all.slice(0, start) + label + all.slice(end),
    text,
  );
}
