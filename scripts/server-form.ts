import type { Declaration } from "../src/core/domain/records/declaration";

const CHECKED_BY_SERVER = ["type", "min", "max", "choices", "maxBytes", "default"];

/** The records' declaration as the server reads it, with one field to a line. */
export function serverForm(records: Record<string, Declaration>): string {
  const tables = Object.entries(records).map(([table, { plural, fields }]) => {
    const lines = Object.entries(fields).map(
      ([name, field]) => `    "${name}": ${JSON.stringify(field, CHECKED_BY_SERVER)}`,
    );
    return `  "${table}": {"plural": "${plural}", "fields": {\n${lines.join(",\n")}\n  }}`;
  });
  return `{\n${tables.join(",\n")}\n}\n`;
}
