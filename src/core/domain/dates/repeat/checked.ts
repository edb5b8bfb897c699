import type { Repeat } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { formatRule, parseRule } from "./rule";

export function checkedRepeat(repeat: Repeat | null): Repeat | null {
  if (repeat === null) return null;
  const rule = parseRule(repeat.rule);
  if (!rule) throw new Refusal("A task can repeat every 1 to 999 days, weeks, months or years.", "repeat");
  return { rule: formatRule(rule), from: repeat.from };
}
