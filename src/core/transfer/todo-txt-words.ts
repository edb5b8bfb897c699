/** Only known keys are taken out of a title, so that addresses and `10:30` stay in it. */
const KEYS = "due|time|t|rec|rrule|pri|created|h|id|p|note";

export const EXTRA = new RegExp(String.raw`^(${KEYS}):(\S+)$`, "i");
const LIKE_AN_EXTRA = new RegExp(String.raw`(?<=^|\s)(${KEYS})(:(?=\S)|%(?=(?:25)*3A))`, "gi");
const ESCAPED = new RegExp(String.raw`^(${KEYS})(%3A|%25(?=(?:25)*3A))`, "i");

/** Percent-encodes the colon of a title's `due:soon`, which every reader would otherwise take out. */
export const escapeTitle = (title: string): string =>
  title.replace(LIKE_AN_EXTRA, (_, key: string, sign: string) => key + encodeURIComponent(sign));

export const unescapeWord = (word: string): string =>
  word.replace(ESCAPED, (_, key: string, sign: string) => key + decodeURIComponent(sign));
