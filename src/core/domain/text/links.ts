export interface Link {
  url: string;
  start: number;
  end: number;
}

const ADDRESS = /\b(?:https?:\/\/|mailto:)[^\s<>"]+/gi;
const CLOSERS: Record<string, string> = { ")": "(", "]": "[" };

/** Punctuation after an address belongs to the sentence, and so does a bracket that the address did not open. */
function withoutSentenceEnd(url: string): string {
  let end = url.length;
  const unopened = new Map(
    Object.entries(CLOSERS).map(([close, open]) => [close, url.split(close).length - url.split(open).length]),
  );
  for (; end > 0; end--) {
    const last = url.charAt(end - 1);
    const excess = unopened.get(last) ?? 0;
    if (excess > 0) unopened.set(last, excess - 1);
    else if (!".,;:!?'’”»".includes(last)) break;
  }
  return url.slice(0, end);
}

/** Only http, https and mailto addresses are links, so no text can run code or open another app. */
export function findLinks(text: string): Link[] {
  return [...text.matchAll(ADDRESS)]
    .map(({ 0: found, index: start }) => ({ url: withoutSentenceEnd(found), start }))
    .filter(({ url }) => /^(?:https?:\/\/|mailto:)./i.test(url))
    .map((link) => ({ ...link, end: link.start + link.url.length }));
}
