// Fits another app's title, labels and notes into a task's text and notes.
import { characterCount, MAX_NOTES, MAX_TEXT, storable } from "@/core/domain/records/task-input";
import { findTokens, MAX_NAME, normalName } from "@/core/domain/text/tokens";
import { withCommas } from "@/core/domain/text/wording";

import { type Group, type Item, note } from "./source";

/** A name in a task's text that is a keyword or a tag as the person chooses for its group. */
export interface Mark {
  group: Group;
  name: string;
  /** The offset of its sigil. */
  at: number;
}

export interface Composed {
  /** With `#` at each mark. Either sigil is one character, so no choice changes what fits. */
  text: string;
  /** In parts that each fit one task. */
  notes: string[];
  marks: Mark[];
}

/** Labels past this length go into the notes, to leave room for the title. */
const MAX_LABELS_LENGTH = 200;
const MAX_LABEL = 200;
const INLINE = /(?<=^|\s)([@+])(\S*[\p{L}\p{M}\p{Nd}])/gu;
const NOT_A_LABEL = /^(?:\P{L}*|\d{1,2}(?:[:.]\d\d)?[ap]\.?m)$/iu;

/** Turns labels into names, each once. A name is empty if nothing of its label can stand in one. */
export function namer(): (label: string) => string {
  const names = new Map<string, string>();
  return (label) => {
    let name = names.get(label);
    if (name !== undefined) return name;
    const words = normalName(label.slice(0, MAX_LABEL).normalize("NFKC"))
      .replace(/['’]|\uFE0F|\u20E3/gu, "")
      .match(/[\p{L}\p{Nd}_][\p{L}\p{M}\p{Nd}_]*/gu);
    name = [...(words?.join("-") ?? "")].slice(0, MAX_NAME).join("").replace(/-$/, "");
    if (findTokens(`@${name}`)[0]?.name !== name) name = "";
    names.set(label, name);
    return name;
  };
}

const firstCharacters = (text: string, count: number): string => [...text.slice(0, count * 2)].slice(0, count).join("");
const isLongerThan = (text: string, limit: number): boolean => text.length > limit && characterCount(text) > limit;
const oneLine = (text: string): string =>
  storable(text)
    .replace(/[\r\n\t]+/g, " ")
    .trim();

/** The title, or else the first line of the notes. */
export function titleOf({ title, notes }: Item): string {
  return oneLine(title) || oneLine(notes[0]?.trim().split("\n", 1)[0] ?? "");
}

/** `parent` is the task that this one shows under, whose labels it need not repeat. */
export function compose(item: Item, parent: Item | null, nameOf: (label: string) => string): Composed {
  let marks: Mark[] = [];
  let text = withInlineLabels(item, marks, nameOf);
  const added: Mark[] = [];
  let tail = "";
  const inTitle = item.labels.length === 0 ? [] : findTokens(text);
  for (const [group, label] of item.labels) {
    const name = nameOf(label);
    const isInherited = parent?.labels.some((other) => name !== "" && other[0] === group && nameOf(other[1]) === name);
    if (isInherited || inTitle.some((token) => token.name === name) || added.some((mark) => mark.name === name))
      continue;
    if (name === "" || tail.length + name.length > MAX_LABELS_LENGTH) note(item, group, label);
    else {
      added.push({ group, name, at: tail.length + 1 });
      tail += ` #${name}`;
    }
  }

  if (isLongerThan(text + tail, MAX_TEXT)) {
    item.source.warn(item.place, "The title is too long, and is shortened. All of it goes into the notes.");
    item.notes.unshift(item.title);
    // Cutting at a space leaves no half of a keyword.
    const kept = firstCharacters(text, MAX_TEXT - tail.length - 1).replace(/ \S{0,60}$/, "");
    marks = marks.filter(({ at, name }) => at + name.length < kept.length);
    text = `${kept}…`;
  }
  for (const mark of added) mark.at += text.length;
  // These are kept for every task, and take less memory from `join` and `concat` than from `+` and `push`.
  return { text: [text, tail].join(""), notes: fittedNotes(item), marks: marks.concat(added) };
}

function withInlineLabels(item: Item, marks: Mark[], nameOf: (label: string) => string): string {
  const { inline } = item.source.format;
  const title = titleOf(item);
  if (!inline) return title;
  let growth = 0;
  // What lies further on is cut off in any case.
  return title.slice(0, MAX_TEXT * 4).replace(INLINE, (written, sigil: string, label: string, offset: number) => {
    const group = inline[sigil];
    const name = nameOf(label);
    if (!group || name === "" || label.length > MAX_NAME || NOT_A_LABEL.test(label)) return written;
    marks.push({ group, name, at: offset + growth });
    const shown = `#${normalName(label) === name ? label : name}`;
    growth += shown.length - written.length;
    return shown;
  });
}

function fittedNotes({ notes: lines, source, place }: Item): string[] {
  if (lines.length === 0) return [];
  let rest = storable(lines.join("\n")).replace(/\r\n?/g, "\n").trim();
  const parts: string[] = [];
  while (isLongerThan(rest.slice(0, MAX_NOTES * 2 + 1), MAX_NOTES)) {
    const most = firstCharacters(rest, MAX_NOTES);
    const end = [most.lastIndexOf("\n"), most.lastIndexOf(" ")].find((at) => at > most.length * 0.8) ?? most.length;
    parts.push(most.slice(0, end).trimEnd());
    rest = rest.slice(end).trimStart();
  }
  if (parts.length > 0)
    source.warn(place, `The notes are over ${withCommas(MAX_NOTES)} characters, and go on in subtasks.`);
  return [...parts, rest];
}
