import { Refusal } from "@/core/domain/refusal";
import { withCommas } from "@/core/domain/text/wording";

export const MAX_TASKS = 250_000;
const MB = 1024 * 1024;
export const MAX_BYTES = 100 * MB;
export const MAX_OWN_BYTES = 400 * MB;

/** Inside a ZIP, such a file is skipped. */
export class UnknownKind extends Refusal {
  constructor(name: string) {
    super(
      `${name} is not a kind of file that Updraft can read. Choose a spreadsheet (.xlsx or CSV), a list (.txt or Markdown), ` +
        "an iCalendar file, or an export from Updraft, Todoist, TickTick, Taskwarrior, Tasks.org, Google Tasks or Notion.",
    );
  }
}

export class NotUtf8 extends Refusal {
  constructor(name: string) {
    super(`${name} is not UTF-8 text. Save it again as UTF-8 (in Excel, as “CSV UTF-8”).`);
  }
}

export const cutShort = (name: string, sign: string): Refusal =>
  new Refusal(`${name} is cut short: ${sign}. Export or download it again.`);

export const tooManyTasks = (): Refusal =>
  new Refusal(`One import takes up to ${withCommas(MAX_TASKS)} tasks, and this has more. Import it in parts.`);

export const tooLarge = (subject: string): Refusal =>
  new Refusal(
    `${subject} is too large. One import takes up to ${MAX_BYTES / MB} MB from another app, ` +
      `or an Updraft export of up to ${MAX_OWN_BYTES / MB} MB.`,
  );
