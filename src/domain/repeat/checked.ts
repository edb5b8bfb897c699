import type { Repeat } from "../records";
import { Refusal } from "../refusal";
import { formatRule, parseRule } from "./rule";

export function checkedRepeat(repeat: Repeat | null): Repeat | null {
  if (repeat === null) return null;
  const rule = parseRule(repeat.rule);
  if (!rule) throw new Refusal("A task can repeat every 1 to 999 days, weeks, months or years.", "repeat");
  return { rule: formatRule(rule), from: repeat.from };
}
