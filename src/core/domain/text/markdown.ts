import markdownIt, { type Token } from "markdown-it";

import { canOpen, shortAddress } from "./shown-links";

export type Mark = "strong" | "em" | "s" | "code";

export interface MarkedText {
  text: string;
  marks: Mark[];
  url?: string;
}

/** A paragraph, with what its lists and quotes do to it. */
export interface Block {
  parts: MarkedText[];
  /** How many lists it is in. */
  depth: number;
  /** Starts a list's item: a bullet or a number. */
  marker?: string;
  /** Stands in for the bullet. `at` is the place in the notes of what is between its brackets. */
  box?: { at: number; isTicked: boolean };
  /** The place in the notes where it ends. */
  end: number;
  isQuoted: boolean;
  followsBlankLine: boolean;
}

// Only these rules run. So HTML stays text, no picture is fetched, and no line is hidden as a link's definition.
const BLOCK_RULES = ["list", "heading", "blockquote", "fence"];
const INLINE_RULES = ["newline", "escape", "backticks", "emphasis", "strikethrough", "link", "autolink", "linkify"];
const parser = markdownIt("zero", { linkify: true, maxNesting: 100 }).enable([...BLOCK_RULES, ...INLINE_RULES]);
parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
parser.validateLink = canOpen;

const CHECKBOX = /^\[([ x])\] /i;

function partsOf(tokens: readonly Token[], outerMarks: readonly Mark[]): MarkedText[] {
  const parts: MarkedText[] = [];
  const marks = [...outerMarks];
  let link: Token | undefined;
  for (const token of tokens) {
    const { type, tag, nesting, content } = token;
    if (tag === "a") link = nesting > 0 ? token : undefined;
    else if (nesting > 0) marks.push(tag as Mark);
    else if (nesting < 0) marks.pop();
    else {
      const text = tag === "br" ? "\n" : link?.info === "auto" ? shortAddress(content) : content;
      const url = link?.attrGet("href")?.toString();
      if (text !== "") parts.push({ text, url, marks: type === "code_inline" ? [...marks, "code"] : [...marks] });
    }
  }
  return parts;
}

function withCheckbox(block: Block, line: RegExpExecArray | undefined): Block {
  const [first, ...rest] = block.parts;
  const box = block.marker === "•" && first && CHECKBOX.exec(first.text);
  const column = box && line ? line[0].indexOf(box[0]) : -1;
  if (!box || !line || column < 0) return block;
  const parts = [{ ...first, text: first.text.slice(box[0].length) }, ...rest];
  return { ...block, parts, box: { at: line.index + column + 1, isTicked: box[1] !== " " } };
}

/** Notes as paragraphs to draw, or null if they hold no Markdown and no link. */
export function parseMarkdown(notes: string): Block[] | null {
  const lines = [...notes.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)];
  const blocks: Block[] = [];
  const open: Token[] = [];
  let marker: string | undefined;

  function add(parts: MarkedText[], [first = 0, next = lines.length]: readonly number[]): void {
    const depth = open.filter(({ tag }) => tag === "li").length;
    const isQuoted = open.some(({ tag }) => tag === "blockquote");
    const followsBlankLine = lines[first - 1]?.[0].trim() === "";
    const last = lines[next - 1];
    const end = last ? last.index + (last[1]?.length ?? 0) : notes.length;
    blocks.push(withCheckbox({ parts, depth, marker, isQuoted, followsBlankLine, end }, lines[first]));
    marker = undefined;
  }

  for (const token of parser.parse(notes, {})) {
    const { type, tag, nesting, children, content, info, markup, map } = token;
    // An item with no words of its own, such as a year on a line by itself.
    if (tag === "li" && marker) add([], []);
    if (type === "list_item_open") marker = info ? info + markup : "•";
    if (nesting > 0) open.push(token);
    else if (nesting < 0) open.pop();
    else if (type === "fence") add([{ text: content.trimEnd(), marks: ["code"] }], map ?? []);
    else add(partsOf(children ?? [], open.at(-1)?.type === "heading_open" ? ["strong"] : []), map ?? []);
  }

  const isMarked = ({ marks, url }: MarkedText) => marks.length > 0 || url !== undefined;
  return blocks.some(({ depth, isQuoted, parts }) => depth > 0 || isQuoted || parts.some(isMarked)) ? blocks : null;
}
