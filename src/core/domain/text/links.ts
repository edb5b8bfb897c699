import { LinkifyIt } from "linkify-it";

export interface Link {
  url: string;
  start: number;
  end: number;
}

const linkify = new LinkifyIt({ urlAuth: true });

/**
 * Only http, https and mailto addresses are links, so no text can run code or open another app. One may follow a word
 * with no space, as in Chinese, and it stops short of Markdown's marks and of the next address in a list.
 */
const CANDIDATE = /(?<![a-z\d])(?:https?:\/\/|mailto:)(?:(?![,;|](?:https?:\/\/|mailto:)|\*\*|~~)[^\s`]){1,4000}/gi;

export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  for (let match; (match = CANDIDATE.exec(text));) {
    const start = match.index;
    const closers = text[start - 1] === "_" ? /[_*:.,]{1,4}$/ : /[*:.,]{1,4}$/;
    const url = linkify.matchAtStart(match[0].replace(closers, ""))?.raw;
    if (url) links.push({ url, start, end: start + url.length });
    CANDIDATE.lastIndex = start + (url ?? match[0]).length;
  }
  return links;
}
