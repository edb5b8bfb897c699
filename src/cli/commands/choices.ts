// What the command line and the MCP server both offer. It loads with the help, so it imports no code.
import type { DueChip } from "@/core/domain/records/filter";
import type { StatusChip } from "@/core/domain/records/records";

export const STATUSES = ["open", "snoozed", "done"] as const satisfies StatusChip[];
export const DUE_RANGES = ["overdue", "today", "week", "none"] as const satisfies DueChip[];

export const PLACES = ["top", "bottom", "up", "down", "above", "below", "under", "out"] as const;
export type Place = (typeof PLACES)[number];

export const EXPORT_FORMATS = { json: "json", csv: "csv", txt: "todoTxt", ics: "icalendar" } as const;

export const USUAL_LIMIT = 25;
