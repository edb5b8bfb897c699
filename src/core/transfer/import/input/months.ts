import { columnName } from "./csv";

const ENGLISH = "january february march april may june july august september october november december".split(" ");
/** Those whose headings a table may have. */
const OTHER_LANGUAGES = ["de", "es", "fr", "it", "nl", "pt"];

let otherNames: string[][] | undefined;

function namesByMonth(): string[][] {
  const formats = OTHER_LANGUAGES.flatMap((language) =>
    (["long", "short"] as const).map((month) => new Intl.DateTimeFormat(language, { month })),
  );
  return ENGLISH.map((_, month) => formats.map((format) => columnName(format.format(new Date(2000, month, 15)))));
}

/** From 1, for a month's name or its start. 0 if it is none, or could be two, as the French "jui" could. */
export function monthNumber(written = ""): number {
  const english = ENGLISH.findIndex((month) => month.startsWith(written.toLowerCase()));
  if (english >= 0) return english + 1;
  const start = columnName(written);
  const [month = 0, another] = (otherNames ??= namesByMonth()).flatMap((names, index) =>
    names.some((name) => name.startsWith(start)) ? index + 1 : [],
  );
  return another ? 0 : month;
}
