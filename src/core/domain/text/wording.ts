/** Written by hand because starting `Intl` would delay the first row. */
export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 task", "1,200 tasks". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${withCommas(count)} ${count === 1 ? noun : plural}`;
}

/** "1st", "112th", "1,023rd". */
export function ordinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return withCommas(position) + ((!isTeen && ["th", "st", "nd", "rd"][position % 10]) || "th");
}

const LONGEST = 60;

/** The start of a text, on one line. */
export function shortened(text: string): string {
  const characters = [...text.slice(0, LONGEST * 4).replace(/\s+/g, " ")];
  return characters.slice(0, LONGEST).join("") + (characters.length > LONGEST ? "…" : "");
}
