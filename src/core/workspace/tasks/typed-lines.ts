import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";
import type { DateConventions } from "@/core/domain/dates/typed/days";
import type { DateChoice, TypedDate, TypedLine } from "@/core/domain/dates/typed/read";
import type { Due } from "@/core/domain/records/records";

import type { Workspace } from "../workspace";

export type { DateChoice, DateConventions, TypedDate, TypedLine };

/**
 * Reads a typed line, date and repeat included, without the database. Its `task` is for `addTask`, `addOutline` or,
 * given that task's `currentDue`, for `editTask`.
 */
export type LineReader = (line: string, options?: { choice?: DateChoice; currentDue?: Due | null }) => TypedLine;

export type TaskOfLine = (line: string) => TypedLine["task"];

export async function loadLineReader(workspace: Workspace, conventions: DateConventions): Promise<LineReader> {
  return lineReader(await loadCalendar(), workspace, conventions);
}

/** For a caller that holds the calendar's code already and cannot wait, such as a field between two keys. */
export function lineReader(calendar: Calendar, workspace: Workspace, conventions: DateConventions): LineReader {
  return (line, { choice, currentDue } = {}) =>
    calendar.readTypedLine(line, { ...conventions, now: workspace.now(), currentDue }, choice);
}
