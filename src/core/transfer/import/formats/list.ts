// Plain and indented lists, Markdown checklists and TaskPaper. Each line is read as a pasted one is.
import { type OutlineLine, readOutlineLine } from "@/core/domain/text/outline";
import { BIAS } from "@/core/transfer/priority";

import { type PhraseReader, phraseReader } from "../input/phrases";
import { eachLine } from "../input/text";
import { type Item, label, note, type Source } from "../source";
import { biasOfNumber, biasOfWord } from "../table/cells";
import { takeObsidianFields } from "./obsidian";
import { releasedIdOfLine } from "./todo-txt";

const NAMES = { plain: "a list", markdown: "Markdown", taskPaper: "TaskPaper" };
/** Only in a plain list is a line without a bullet a task. */
export type ListStyle = keyof typeof NAMES;

const MARKDOWN_HEADING = /^(#{1,6})\s+(.*)$/;
const TASKPAPER_PROJECT = /^(.+?):((?: @[\w-]+(?:\([^()]*\))?)*)$/;
const TASKPAPER_TAG = /(?:^|\s)@([\w-]+)(?:\(([^()]*)\)|(?=\s|$))/g;
const STRUCK_THROUGH = /^~~([^~]+)~~$/;

export async function readList(source: Source, style: ListStyle): Promise<void> {
  source.format = { name: NAMES[style], code: "ls", unit: "Line" };
  const reader = new ListReader(source, style, await phraseReader(source));
  await eachLine(source, (line, number) => reader.read(line, number));
}

class ListReader {
  /** A Markdown heading's level is negative, so that it outranks one that is only indented. */
  private headings: { name: string; level: number; hasIndentedTasks?: boolean }[] = [];
  private ancestors: { item: Item; indent: number }[] = [];
  /** What ends the code block or front matter that is being read. */
  private blockEnd: string | null = null;

  constructor(
    private readonly source: Source,
    private readonly style: ListStyle,
    private readonly readPhrase: PhraseReader,
  ) {}

  read(written: string, number: number): void {
    if (this.style === "markdown" && this.isInBlock(written.trim(), number)) return this.addText(written, number);
    const line = readOutlineLine(written);
    if (line.text === "" || (line.marker === null && this.takeHeading(line, number))) return;
    if (line.marker !== null || this.style === "plain") return this.addTask(line, written, number);
    while (this.ancestors.length > 1 && (this.ancestors.at(-1)?.indent ?? 0) >= line.indent) this.ancestors.pop();
    this.addText(line.text, number);
  }

  private isInBlock(text: string, number: number): boolean {
    if (this.blockEnd !== null) {
      if (text === this.blockEnd) this.blockEnd = null;
      return true;
    }
    this.blockEnd = (number === 1 ? /^(?:---$|```(?!.*`))/ : /^```(?!.*`)/).exec(text)?.[0] ?? null;
    return this.blockEnd !== null;
  }

  private takeHeading({ text, indent }: OutlineLine, number: number): boolean {
    const [, hashes, title] = MARKDOWN_HEADING.exec(text) ?? [];
    const name =
      title ?? (this.style === "markdown" || text.length > 200 ? undefined : TASKPAPER_PROJECT.exec(text)?.[1]);
    if (name === undefined) return false;
    const level = hashes ? hashes.length - 7 : indent;
    this.headings = [...this.headings.filter((heading) => heading.level < level), { name, level }];
    this.ancestors = [];
    this.source.leaveOut("heading", number, text);
    return true;
  }

  private addText(text: string, number: number): void {
    if (text.trim() === "") return;
    const above = this.ancestors.at(-1)?.item;
    if (above) this.source.addComment(above, text);
    else this.source.leaveOut("text line", number, text);
  }

  private addTask({ text, indent, done, cancelled }: OutlineLine, written: string, number: number): void {
    while ((this.ancestors.at(-1)?.indent ?? -1) >= indent) this.ancestors.pop();
    // A project whose tasks are indented ends where the indentation does.
    this.headings = this.headings.filter(
      ({ level, hasIndentedTasks }) => level < indent || (level === indent && !hasIndentedTasks),
    );
    for (const heading of this.headings) heading.hasIndentedTasks ??= heading.level < indent;
    const names = this.headings.map(({ name }) => name);
    const parent = this.ancestors.at(-1)?.item ?? null;

    const item = this.source.add(number, text);
    item.parent = parent;
    item.isDone = done;
    item.identity = [...names, ...this.ancestors.slice(-4).map((above) => above.item.title), done].join("\n");
    item.idTitle = text;
    item.releasedId = releasedIdOfLine(written);
    label(item, "Projects", names.slice(0, 1));
    label(item, "Sections", names.slice(1));
    item.title =
      this.style === "taskPaper"
        ? text.replace(TASKPAPER_TAG, (tag, name: string, value?: string) => (readTag(item, name, value) ? "" : tag))
        : takeObsidianFields(item, text, this.readPhrase);
    const struck = STRUCK_THROUGH.exec(item.title)?.[1];
    if (struck) [item.title, item.isDone] = [struck, true];
    if (cancelled) note(item, "Status", "cancelled");
    this.ancestors.push({ item, indent });
  }
}

/** False for a tag such as `@home`, which stays in the title as a keyword. */
function readTag(item: Item, name: string, value = ""): boolean {
  const { source } = item;
  const tag = name.toLowerCase();
  if (tag === "done") [item.isDone, item.completedAt] = [true, source.time(item, "Completed", value)];
  else if (tag === "flagged") item.bias = BIAS.high;
  else if (/^(?:cancell?ed|dropped)$/.test(tag)) {
    item.isDone = true;
    note(item, "Status", tag);
  } else if (value === "") return false;
  else if (tag === "due") item.dueAt = source.due(item, "Due date", value);
  else if (tag === "defer" || tag === "start") item.hiddenUntil = source.time(item, "Start date", value);
  else if (tag === "created") item.createdAt = source.time(item, "Created", value);
  else if (tag === "repeat-rule")
    item.repeat = source.repeat(item, value, /-after-completion\)/.test(item.title) ? "completion" : "due");
  else if (tag === "priority" && /^[1-5]$/.test(value)) item.bias = biasOfNumber(Number(value), 5, "smallest");
  else if (tag === "priority") item.bias = biasOfWord(value) ?? source.unreadable(item, "Priority", value) ?? item.bias;
  else if (tag === "tags" || tag === "context") label(item, tag === "tags" ? "Tags" : "Contexts", value.split(","));
  else if (!/^(?:parallel|autodone|repeat-method)$/.test(tag)) note(item, name, value);
  return true;
}
