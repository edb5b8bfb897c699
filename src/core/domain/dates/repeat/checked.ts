import type { Repeat } from "@/core/domain/records/records";
import { checkedDue } from "@/core/domain/records/task-input";
import { Refusal } from "@/core/domain/refusal";
import { formatRule, parseRule } from "./rule";
import { scheduledOn } from "./schedule";

export function checkedRepeat(repeat: Repeat | null): Repeat | null {
  if (repeat === null) return null;
  const rule = parseRule(repeat.rule);
  if (!rule) throw new Refusal("A task can repeat every 1 to 999 days, weeks, months or years.", "repeat");
  return scheduledOn({ rule: formatRule(rule), from: repeat.from }, checkedDue(repeat.scheduledFor ?? null));
}
