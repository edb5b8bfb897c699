import { ZoneOffsets } from "./zone-offsets";

export interface SystemTime {
  now: number;
  timeZone: string;
  locale: string;
}

type Method = (this: Date, ...values: unknown[]) => number;

const ISO = /^([+-]?\d+)(?:-(\d+)(?:-(\d+))?)?(?:[T ](\d+):(\d+)(?::(\d+)(?:\.(\d+))?)?(Z|([+-])(\d\d):?(\d\d))?)?$/;
const AS_PRINTED = /^[A-Z][a-z]{2},? (?:[A-Z][a-z]{2} \d+|\d+ [A-Z][a-z]{2}) \d+ \d+:\d+:\d+ GMT/;
const FIELDS = ["FullYear", "Month", "Date", "Day", "Hours", "Minutes", "Seconds", "Milliseconds"];

/** Gives an engine's `Date` the phone's clock, zone and locale, and Hermes' ways with them. */
export function installDate(engine: typeof globalThis, system: SystemTime): void {
  const { Date: EngineDate } = engine;
  const { getTime, setTime } = EngineDate.prototype;
  const methods = EngineDate.prototype as unknown as Record<string, Method>;
  const offsets = new ZoneOffsets(system);
  const scratch = new EngineDate();
  const asLocal = (date: Date) => (setTime.call(scratch, offsets.toLocal(getTime.call(date))), scratch);

  /** Hermes checks no field's range, so month 13 is next January. It reads no looser form, such as "3/10/2027". */
  function parse(text: string): number {
    const match = ISO.exec(text);
    if (!match) return AS_PRINTED.test(text) ? Date.parse(text) : NaN;
    const [, year, month = 1, day = 1, hour, minute = 0, second = 0, fraction = "", zone, sign, ...offset] = match;
    const date = new Date(0);
    date.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
    const time = date.setUTCHours(Number(hour ?? 0), +minute, +second, Number(fraction.padEnd(3, "0").slice(0, 3)));
    if (hour && !zone) return offsets.toUtc(time);
    return sign ? time - Number(`${sign}60000`) * (Number(offset[0]) * 60 + Number(offset[1])) : time;
  }

  function timeOf(values: unknown[]): unknown {
    if (values.length === 0) return system.now;
    if (values.length > 1) return offsets.toUtc(Date.UTC(...(values as [number, number])));
    return typeof values[0] === "string" ? parse(values[0]) : values[0];
  }

  for (const field of FIELDS) {
    const [get, set] = [methods[`getUTC${field}`]!, methods[`setUTC${field}`]];
    methods[`get${field}`] = function () {
      return get.call(asLocal(this));
    };
    if (!set) continue;
    methods[`set${field}`] = function (...values) {
      return setTime.call(this, offsets.toUtc(set.apply(asLocal(this), values)));
    };
  }
  methods.getTimezoneOffset = function () {
    return (getTime.call(this) - getTime.call(asLocal(this))) / 60_000;
  };

  // Hermes hands formatting to the system, which always knows the present zone.
  const withDefaults = ([locale, options]: unknown[]) => {
    const { timeZone = system.timeZone, ...rest } = (options ?? {}) as Intl.DateTimeFormatOptions;
    return [locale ?? system.locale, { ...rest, timeZone }];
  };
  for (const name of ["toLocaleString", "toLocaleDateString", "toLocaleTimeString"]) {
    const format = methods[name]!;
    methods[name] = function (...values) {
      return format.apply(this, withDefaults(values));
    };
  }
  engine.Intl.DateTimeFormat = new Proxy(engine.Intl.DateTimeFormat, {
    construct: (target, values) => Reflect.construct(target, withDefaults(values)),
    apply: (target, _, values) => Reflect.construct(target, withDefaults(values)),
  });

  EngineDate.now = () => system.now;
  EngineDate.parse = parse;
  EngineDate.prototype.constructor = engine.Date = new Proxy(EngineDate, {
    construct: (target, values, kind) =>
      Reflect.construct(target, [timeOf(values)], kind === engine.Date ? target : kind),
  });
}
