import { Argument, Command, InvalidArgumentError, Option } from "commander";

import { version } from "../../package.json";
import type { LoginOptions } from "./commands/account";
import type { Answer } from "./commands/answer";
import { DUE_RANGES, EXPORT_FORMATS, PLACES, type Place, STATUSES, USUAL_LIMIT } from "./commands/choices";
import type { ImportOptions } from "./commands/import";
import type { Access, Device } from "./device/device";
import { canAsk, readPiped } from "./terminal/input";
import { printFitted, printJson, remark } from "./terminal/output";

// SQLite loads with these, so that serving and the help work without it.
const loadCommands = () => import("./commands");
type Commands = Awaited<ReturnType<typeof loadCommands>>;

const onDevice = async (access: Access, work: (device: Device) => Promise<void>): Promise<void> =>
  (await loadCommands()).withDevice(access, remark, work);

/** Runs a command about tasks, and prints its answer before any sync that follows. */
function answer(
  access: Access,
  { json }: { json?: boolean },
  run: (commands: Commands, device: Device) => Promise<Answer>,
): Promise<void> {
  return onDevice(access, async (device) => {
    const remarks: string[] = [];
    const { message, lines, data } = await run(await loadCommands(), {
      ...device,
      remark: (words) => remarks.push(words),
    });
    if (json) printJson(await data().then((found) => found.tasks ?? found.keywords ?? found));
    else await printFitted([...(message ? [`${message}.`] : []), ...(await lines())]);
    remarks.forEach(remark);
  });
}

export const program = new Command("updraft")
  .description(
    "A to-do list that ranks itself.\nWith no command, serves the app at http://localhost:4400, or on the port in PORT.",
  )
  .version(version, "--version")
  .enablePositionalOptions()
  .configureHelp({ subcommandTerm: (command) => `${command.name()} ${command.usage().replace(/\[options] ?/, "")}` })
  .configureOutput({ outputError: (words) => remark(words.trimEnd()) })
  .addHelpText(
    "after",
    "\nA task goes by its id or the start of it.\nTasks, and daily copies of a browser's, are kept in your data folder, or in UPDRAFT_HOME.",
  );

/** Ids and searches may start with a dash, so whatever is none of the command's options counts as an argument. */
const taskCommand = (usage: string, description: string): Command =>
  program.command(usage).description(description).option("--json", "print JSON").allowUnknownOption();

/** Among free words, one that looks like an option is a slip, unless `--` came first. */
function textOf(words: string[], command: Command): string {
  const slip = process.argv.includes("--") ? undefined : words.find((word) => /^--?[a-z][\w-]*(=|$)/i.test(word));
  return slip ? command.error(`error: unknown option '${slip}'`) : words.join(" ");
}

const listCommand = (usage: string, description: string): Command =>
  taskCommand(usage, description)
    .option("--limit <count>", "how many to show", wholeNumber, USUAL_LIMIT)
    .addOption(new Option("--all", "show all").implies({ limit: 2 ** 30 }));

function wholeNumber(typed: string): number {
  if (!/^[1-9]\d{0,8}$/.test(typed)) throw new InvalidArgumentError("It takes a whole number from 1.");
  return Number(typed);
}

const anyOf = (flags: string, choices: readonly string[]): Option =>
  new Option(flags, `any of ${choices.join(",")}`).argParser((typed, earlier: string[] = []) => {
    const chosen = typed.split(",");
    if (chosen.every((choice) => choices.includes(choice))) return [...new Set([...earlier, ...chosen])];
    throw new InvalidArgumentError(`Allowed choices are ${choices.join(", ")}.`);
  });

/** The options that Commander hands to a command's function, which also takes the arguments. */
type OptionsOf<Name extends keyof Commands> = Parameters<Commands[Name]>[1] & { json?: boolean };

taskCommand("add [words...]", "add a line as in quick-add, or a list from standard input")
  .option("--notes <text>", "its notes")
  .option("--due <when>", "such as 2027-03-31 or 'friday 3pm', in place of a date in the words")
  .option("--under <id>", "as a subtask")
  .option("--today", "do it today")
  .option("--as-typed", "read no dates")
  .action(async (words: string[], options: OptionsOf<"add">, command: Command) => {
    const isPiped = words.join() === "-" || (words.length === 0 && !canAsk());
    const text = isPiped ? await readPiped() : textOf(words, command);
    await answer("writes", options, ({ add }, device) => add(device, { ...options, text }));
  });

listCommand("next [words...]", "the top of your list, or of its tasks with these words")
  .alias("list")
  .action((words: string[], options: OptionsOf<"next">, command: Command) => {
    const query = textOf(words, command);
    return answer("reads", options, ({ next }, device) => next(device, { ...options, query }));
  });

listCommand("today", "what is due or chosen for today, and five suggestions")
  .allowUnknownOption(false)
  .action((options: OptionsOf<"today">) => answer("reads", options, ({ today }, device) => today(device, options)));

listCommand("search [words...]", "find words, @keywords and #tags in all tasks; -@name leaves out")
  .addOption(anyOf("--status <list>", STATUSES))
  .addOption(anyOf("--due <list>", DUE_RANGES))
  .action((words: string[], options: OptionsOf<"search">, command: Command) => {
    const query = textOf(words, command);
    return answer("reads", options, ({ search }, device) => search(device, { ...options, query }));
  });

taskCommand("show <id>", "a task with its notes and subtasks").action((id: string, options: OptionsOf<"show">) =>
  answer("reads", options, ({ show }, device) => show(device, { id })),
);

taskCommand("done <ids...>", "complete tasks, with their subtasks")
  .option("--keep-subtasks", "leave their subtasks open")
  .action((ids: string[], options: OptionsOf<"done">) =>
    answer("writes", options, ({ done }, device) => done(device, { ...options, ids })),
  );

taskCommand("reopen <ids...>", "put done tasks back on the list").action(
  (ids: string[], options: OptionsOf<"reopen">) =>
    answer("writes", options, ({ reopen }, device) => reopen(device, { ids })),
);

taskCommand("snooze <id> [until...]", "hide a task until tomorrow or a time that you give; none wakes it").action(
  (id: string, words: string[], options: OptionsOf<"snooze">, command: Command) => {
    const until = textOf(words, command) || "tomorrow";
    return answer("writes", options, ({ snooze }, device) => snooze(device, { ids: [id], until }));
  },
);

taskCommand("edit <id> [words...]", "change a task's text, notes or due date")
  .option("--text <text>", "the same as the words")
  .option("--notes <text>", "new notes; the old are kept as another version")
  .option("--due <when>", "such as friday 3pm, 2027-03-31, every monday or none")
  .addOption(new Option("--stop-repeating", "leave an ordinary task").implies({ repeat: null }))
  .option("--today", "do it today")
  .option("--no-today", "take it out of Today")
  .option("--as-typed", "read no date from the text")
  .action((id: string, words: string[], options: OptionsOf<"edit">, command: Command) => {
    const text = textOf(words, command) || options.text;
    // `--due friday 3pm` would otherwise retitle the task "3pm".
    if (words.length > 0 && (options.due ?? options.notes ?? options.text) !== undefined)
      command.error("error: put quotes around each option's value, and give new text beside them with --text");
    return answer("writes", options, ({ edit }, device) => edit(device, { ...options, id, text }, ["notes"]));
  });

taskCommand("move <id>", "move a task in its list, which teaches its keywords, or under another and out again")
  .addArgument(new Argument("<to>", "where").choices(PLACES))
  .argument("[other]", "the other task, for above, below and under")
  .option("--only-this", "keep the place, and teach nothing")
  .action((id: string, to: Place, other: string | undefined, options: OptionsOf<"move">) =>
    answer("writes", options, ({ move }, device) => move(device, { ...options, id, to, other })),
  );

taskCommand("delete <ids...>", "move tasks to Recently deleted").action((ids: string[], options: OptionsOf<"remove">) =>
  answer("writes", options, ({ remove }, device) => remove(device, { ids })),
);

listCommand("restore [ids...]", "bring deleted tasks back; with no id, list them").action(
  (ids: string[], options: OptionsOf<"recentlyDeleted">) =>
    ids.length === 0
      ? answer("reads", options, ({ recentlyDeleted }, device) => recentlyDeleted(device, options))
      : answer("writes", options, ({ restore }, device) => restore(device, { ids })),
);

taskCommand("keywords", "your keywords, by elevation")
  .allowUnknownOption(false)
  .action((options: { json?: boolean }) => answer("reads", options, ({ keywords }, device) => keywords(device)));

taskCommand("elevate <keyword> <elevation>", "say how much a keyword matters, from 0 to 10").action(
  (keyword: string, elevation: string, options: { json?: boolean }) =>
    answer("writes", options, ({ elevate }, device) => elevate(device, { keyword, elevation })),
);

program
  .command("import <files...>")
  .description("show what the files would bring, and import them if you agree; - is standard input")
  .option("-y, --yes", "do not ask")
  .option("--column <heading=field>", "say what a column holds", (pair, earlier: string[] = []) => [...earlier, pair])
  .option("--done <status>", "a status that means done", (word, earlier: string[] = []) => [...earlier, word])
  .addOption(new Option("--dates <order>", "how to read 4/5/2027").choices(["dmy", "mdy"]))
  .addOption(
    new Option("--differing <choice>", "for rows like a task that you have").choices(["update", "add", "skip"]),
  )
  .action((files: string[], options: ImportOptions) =>
    onDevice("writes", async (device) => (await import("./commands/import")).importFiles(device, files, options)),
  );

program
  .command("export [file]")
  .description("write everything to a new file, or to standard output")
  .addOption(
    new Option("--format <name>", "by default the file's ending, or json").choices(Object.keys(EXPORT_FORMATS)),
  )
  .action((file: string | undefined, { format }: { format?: string }) =>
    onDevice("reads", async (device) =>
      (await import("./commands/export")).exportTo(device, file === "-" ? undefined : file, format),
    ),
  );

const loadAccount = () => import("./commands/account");

program
  .command("login [email]")
  .description("sign in and sync; the password is asked for, or read from standard input")
  .option("--server <address>", "your sync server, which is remembered")
  .option("--merge", "keep this device's tasks and the account's")
  .addOption(new Option("--use-account", "back up this device's tasks, and keep the account's").conflicts("merge"))
  .action((email: string | undefined, options: LoginOptions) =>
    onDevice("account", async (device) => (await loadAccount()).login(device, email, options)),
  );

program
  .command("logout")
  .description("sign out; the tasks stay here")
  .action(() => onDevice("account", async (device) => (await loadAccount()).logout(device)));

program
  .command("sync")
  .description("sync now, and wait for a slow server")
  .action(() => onDevice("account", async (device) => (await loadAccount()).sync(device)));

program
  .command("mcp")
  .description("serve these commands to an assistant, over standard input and output")
  .action(async () => (await import("./mcp")).serveMcp(version));

// Last, so that the commands do not inherit it.
program.showHelpAfterError("`updraft help` lists the commands.");
