import { DAY_MS } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";

/** How far a zone's clocks are ahead of UTC at an instant, in milliseconds. */
export type Zone = (at: Instant) => number;

/** Gives the zone with an IANA name, or null for any other name. */
export function zoneFinder(): (name: string) => Zone | null {
  const zones = new Map<string, Zone | null>();
  return (name) => {
    if (!zones.has(name)) zones.set(name, namedZone(name));
    return zones.get(name) ?? null;
  };
}

function namedZone(timeZone: string): Zone | null {
  let clock: Intl.DateTimeFormat;
  try {
    const fields = { year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" } as const;
    clock = new Intl.DateTimeFormat("en-US", { timeZone, hour12: false, ...fields });
  } catch {
    return null;
  }
  const offsetAt: Zone = (at) => {
    const [month = 1, day, year = 0, hour = 0, minute] = clock.format(at).match(/\d+/g)?.map(Number) ?? [];
    return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(at / 60_000) * 60_000;
  };
  // Formatting is slow, so it is done once for each day on which the clocks stay as they are.
  const byDay = new Map<number, number | null>();
  return (at) => {
    const start = Math.floor(at / DAY_MS) * DAY_MS;
    if (!byDay.has(start)) byDay.set(start, offsetAt(start) === offsetAt(start + DAY_MS) ? offsetAt(start) : null);
    return byDay.get(start) ?? offsetAt(at);
  };
}
