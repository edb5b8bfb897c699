import { countLines, loneListItem, parseOutline } from "./outline";

/** No date is saved unseen, and nobody checks more chips than this. */
export const MAX_DATED_LINES = 100;

/** What quick-add holds: one line, or a list. */
export interface Entry {
  /** The field's starting text, if it is still there. Left in place, it would hide the first line's bullet. */
  start: string;
  /** The rest, if it is to be added as a list. */
  list: string | null;
  /** The lines to read dates from, without their bullets. */
  lines: string[];
}

export function entryOf(typed: string, fieldStart: string): Entry {
  const start = typed.startsWith(fieldStart) ? fieldStart : "";
  const rest = typed.slice(start.length);
  const [count, item] = [countLines(typed), loneListItem(rest)];
  if (count <= 1 && !item?.done)
    return { start, list: null, lines: [item ? start + item.text : typed].filter(Boolean) };
  const items = count > MAX_DATED_LINES ? [] : parseOutline(rest);
  return { start, list: rest, lines: items.flatMap(({ text, done }) => (done ? [] : text)) };
}
