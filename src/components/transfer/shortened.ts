const LONGEST = 60;

/** The start of a cell or a note, on one line. */
export function shortened(text: string): string {
  const characters = [...text.slice(0, LONGEST * 4).replace(/\s+/g, " ")];
  return characters.slice(0, LONGEST).join("") + (characters.length > LONGEST ? "…" : "");
}
