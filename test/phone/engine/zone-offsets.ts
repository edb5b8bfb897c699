const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const INTERVAL = 19 * 24 * HOUR;
const CACHED_INTERVALS = 32;
/** No zone changes its offset between quarter hours. */
const STEP = 15 * MINUTE;

const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

function trueOffset(timeZone: string, time: number): number {
  let zone = zones.get(timeZone);
  if (!zone) {
    zone = { format: new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" }), offsets: new Map() };
    zones.set(timeZone, zone);
  }
  const step = Math.floor(time / STEP);
  let offset = zone.offsets.get(step);
  if (offset === undefined) {
    const [, sign, hours = 0, minutes = 0] = /GMT(.)(\d+):(\d+)/.exec(zone.format.format(time)) ?? [];
    offset = (sign && sign !== "+" ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
    zone.offsets.set(step, offset);
  }
  return offset;
}

function daylightSaving(zone: string, time: number): number {
  const year = new Date(time).getUTCFullYear();
  if (!(Math.abs(year) < 10_000)) return 0;
  const winter = Math.min(trueOffset(zone, Date.UTC(year, 0)), trueOffset(zone, Date.UTC(year, 6)));
  return trueOffset(zone, time) > winter ? HOUR : 0;
}

/**
 * Local time as Hermes reckons it: one standard offset, plus exactly an hour in summer. It caches both, and notices
 * another zone only when asked about a date outside the intervals that it used last.
 */
export class ZoneOffsets {
  private standard = 0;
  /** The zone in which each interval was worked out, least recently used first. */
  private readonly intervals = new Map<number, string>();

  constructor(private readonly system: { now: number; timeZone: string }) {
    this.standard = this.systemStandard();
  }

  toLocal(time: number): number {
    return time + this.offsetAt(time);
  }

  toUtc(local: number): number {
    return local - this.offsetAt(local - this.standard - HOUR);
  }

  private offsetAt(time: number): number {
    if (Number.isNaN(time)) return NaN;
    const interval = Math.floor(time / INTERVAL);
    const zone = this.intervals.get(interval) ?? this.system.timeZone;
    const offset = this.standard + daylightSaving(zone, time);
    const wasCached = this.intervals.delete(interval);
    this.intervals.set(interval, zone);
    if (this.intervals.size > CACHED_INTERVALS) this.intervals.delete(this.intervals.keys().next().value!);
    if (!wasCached && this.standard !== this.systemStandard()) {
      this.standard = this.systemStandard();
      this.intervals.clear();
    }
    return offset;
  }

  private systemStandard(): number {
    const { now, timeZone } = this.system;
    return trueOffset(timeZone, now) - daylightSaving(timeZone, now);
  }
}
