// What the words in a table's cells mean.
import { BIAS } from "@/core/transfer/priority";

import { columnName } from "../input/csv";
import { isYes } from "../input/json";
import type { PriorityOrder } from "../reading";
import { OTHER_PRIORITIES, OTHER_STATUSES } from "./other-languages";

const DONE = /^(?:x|[✓✔☑☒✅√🗸🗹]|\[x\]|done|completed?|finished|closed|resolved|checked|100 ?%)$/iu;
const DROPPED = /^(?:cancell?ed|abandoned|dropped|archived|won['’]?t do)$/i;
const OPEN =
  /^(?:|[-☐□⬜❌✗✘]|\[ ?\]|0|n|no|false|open|to.?do|pending|incomplete|not (?:started|done)|needs.?action)$/iu;
const PRIORITY_WORDS: [RegExp, number][] = [
  [/^(?:highest|(?:very )?high|top|urgent|critical|important|blocker|h|a|p0|!!!)$/i, BIAS.high],
  [/^(?:medium|med|mid|moderate|m|b|!!)$/i, BIAS.medium],
  [/^(?:low|minor|l|c|!)$/i, BIAS.low],
  [/^(?:none|normal|lowest|negative|no priority|-|)$/i, BIAS.none],
];

/** Without what decorates a word: an emoji beside it, a full stop, or a spreadsheet's ".0". */
function bare(cell: string): string {
  const text = cell.normalize("NFKC").replace(/[\uFE0E\uFE0F]|[.,]0+$|\.$/g, "");
  return text.replace(/\p{So}/gu, "").trim() || text.trim();
}

/** "Fertig?" does not say that it is done. */
const keyOf = (word: string): string => (word.endsWith("?") ? "" : columnName(word));

export function statusOf(cell: string): "open" | "done" | "dropped" | null {
  const word = String(numberOf(cell) ?? bare(cell));
  if (isYes(word) || DONE.test(word)) return "done";
  return DROPPED.test(word) ? "dropped" : OPEN.test(word) ? "open" : (OTHER_STATUSES.get(keyOf(word)) ?? null);
}

/** A number with either decimal mark, or null. */
export function numberOf(cell: string): number | null {
  const number = Number(cell.normalize("NFKC").replace(",", ".").replace("\u2212", "-"));
  return cell.trim() !== "" && Number.isFinite(number) ? number : null;
}

/** The bias for "High" or "1 - High". Null for a number alone, whose meaning depends on the scale. */
export function biasOfWord(cell: string): number | null {
  const word = bare(cell).replace(/^\(?p?-?\d\W+(?=[a-z]{3})/i, "");
  return PRIORITY_WORDS.find(([pattern]) => pattern.test(word))?.[1] ?? OTHER_PRIORITIES.get(keyOf(word)) ?? null;
}

const BIASES = [BIAS.high, BIAS.medium, BIAS.low];
const LONGEST_SHORT_SCALE = 5;

/** The top three steps of a short scale are high, medium and low. A longer scale is cut into thirds. */
export function biasOfNumber(number: number, largest: number, highest: PriorityOrder): number {
  if (number < 1) return BIAS.none;
  const scale = Math.max(largest, BIASES.length);
  const stepsDown = highest === "smallest" ? number - 1 : scale - number;
  return BIASES[Math.floor(scale > LONGEST_SHORT_SCALE ? (stepsDown * BIASES.length) / scale : stepsDown)] ?? BIAS.none;
}
