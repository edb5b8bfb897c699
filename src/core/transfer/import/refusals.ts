import { Refusal } from "@/core/domain/refusal";
import { withCommas } from "@/core/domain/text/wording";

export const MAX_TASKS = 250_000;
const MB = 1024 * 1024;
export const MAX_BYTES = 100 * MB;
export const MAX_OWN_BYTES = 400 * MB;

/** Inside a ZIP, such a file is passed over. */
export class UnknownKind extends Refusal {
  constructor(name: string, why = "is not a kind of file that Updraft can read") {
    super(
      `${name} ${why}. Choose an export from Updraft, Todoist, TickTick, Taskwarrior, Tasks.org or Google Tasks, ` +
        "a todo.txt or iCalendar file, or a CSV with a Title column.",
    );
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
