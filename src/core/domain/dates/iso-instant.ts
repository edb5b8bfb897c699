const ISO_INSTANT = /^(\d{4})-(0[1-9]|1[0-2])-(\d\d)T([01]\d|2[0-3]):([0-5]\d):([0-5]\d)\.(\d{3})Z$/;

/** Reads what `toISOString` writes, and nothing else. Hermes' own parser takes month 13. */
export function parseIsoInstant(text: string): number | undefined {
  const parts = ISO_INSTANT.exec(text);
  if (!parts) return undefined;
  const date = new Date(0);
  date.setUTCFullYear(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
  if (date.getUTCDate() !== Number(parts[3])) return undefined;
  return date.setUTCHours(Number(parts[4]), Number(parts[5]), Number(parts[6]), Number(parts[7]));
}
