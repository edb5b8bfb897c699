import type ICAL from "ical.js";

import { cutShort } from "../refusals";
import { eachLine, type Input } from "./text";
import type { Zone } from "./zones";

export type Ical = typeof ICAL;

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];
const YEARLY_CHANGE =
  /^RRULE:(?:(?:FREQ=YEARLY|INTERVAL=1|BYMONTH=(?:[1-9]|1[0-2])|BYDAY=(?:-1|[1-4])[A-Z]{2}|WKST=\w\w|UNTIL=\w+)(?:;|$))+$/;
const MOST_ZONE_LINES = 100;
const LAST_ZONE_YEAR = 2100;

/** Joins folded lines. It works on bytes because a fold may fall inside a character. */
function unfolder(): (bytes: Uint8Array, isLast: boolean) => Uint8Array {
  let isAfterBreak = false;
  return (bytes) => {
    const joined = new Uint8Array(bytes.length + 1);
    let length = 0;
    for (let at = 0; at < bytes.length; at++) {
      const byte = bytes[at] as number;
      const isBreak = byte === CR || byte === LF;
      const isFold = isAfterBreak && (byte === SPACE || byte === TAB);
      if (isAfterBreak && !isBreak && !isFold) joined[length++] = LF;
      if (!isBreak && !isFold) joined[length++] = byte;
      isAfterBreak = isBreak;
    }
    return joined.subarray(0, length);
  };
}

/**
 * The lines of each component of the calendars in a file. Taking them one by one keeps a bad line from spoiling the
 * rest, and a large file from holding up the screen.
 */
export async function eachComponent(input: Input, take: (kind: string, lines: string[]) => void): Promise<void> {
  let open: { kind: string; lines: string[] } | null = null;
  let isWhole = false;
  const close = (): void => {
    if (open) take(open.kind, open.lines);
    open = null;
  };
  const read = (line: string): void => {
    const [, edge, kind] = /^(BEGIN|END):(VCALENDAR|VTODO|VEVENT|VJOURNAL|VTIMEZONE)\s*$/i.exec(line) ?? [];
    if (!edge || !kind) return void (open ? open.lines.push(line) : take("", [line]));
    close();
    const [begins, isCalendar] = [edge.toUpperCase() === "BEGIN", kind.toUpperCase() === "VCALENDAR"];
    isWhole = !begins && isCalendar;
    if (begins && !isCalendar) open = { kind: kind.toUpperCase(), lines: [] };
  };
  await eachLine(input, read, unfolder());
  if (!isWhole) throw cutShort(input.file.name, "the calendar has no last line");
}

/** A zone that a file defines, as Outlook's are. Only yearly clock changes are followed, since other rules can run for ever. */
export function definedZone(ical: Ical, lines: readonly string[]): Zone | null {
  const isSafe = (line: string): boolean =>
    !/^RRULE/i.test(line) || (YEARLY_CHANGE.test(line) && line.includes("FREQ"));
  if (lines.length > MOST_ZONE_LINES || !lines.every(isSafe)) return null;
  try {
    const text = ["BEGIN:VTIMEZONE", ...lines, "END:VTIMEZONE"].join("\r\n");
    const zone = new ical.Timezone(ical.Component.fromString(text));
    const offsetAt: Zone = (at) => {
      const time = ical.Time.fromJSDate(new Date(Math.min(at, Date.UTC(LAST_ZONE_YEAR, 0))), true);
      return zone.utcOffset(time) * 1000 || 0;
    };
    // The library reads the rules at first use, which is when it throws.
    offsetAt(Date.UTC(LAST_ZONE_YEAR, 0));
    return offsetAt;
  } catch {
    return null;
  }
}
