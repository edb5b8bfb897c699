import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Calendar from "lucide-react-native/icons/calendar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import ListTree from "lucide-react-native/icons/list-tree";
import Moon from "lucide-react-native/icons/moon";
import Repeat from "lucide-react-native/icons/repeat";
import Star from "lucide-react-native/icons/star";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { StyleSheet } from "react-native";
import { dayOf, isPlainDate, parseDue } from "@/core/domain/dates/due";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import type { TaskRow } from "@/core/domain/records/task-row";
import { readableText } from "@/core/domain/text/shown-links";
import { reasonInWords } from "@/core/domain/today/reason-words";
import type { SuggestionReason } from "@/core/domain/today/suggestions";
import { Icon, PlainView, space, Text, type ColorName, type Glyph } from "@/ui";
import { dueWords, instantWords, timeWords } from "@/core/domain/dates/words";

const REASON_ICONS: Record<SuggestionReason["kind"], Glyph> = {
  due: Calendar,
  added: Clock,
  momentum: TrendingUp,
  top: ArrowUpToLine,
};

export interface Fact {
  icon: Glyph;
  text: string;
  /** What a screen reader says, since it sees neither the icon nor the colour. */
  spoken: string;
  color?: ColorName;
}

export interface FactOptions {
  /** For lists that mix subtasks with top-level tasks. */
  showParent?: boolean;
  /** The row is in Today's own list. */
  onToday?: boolean;
  /** A heading above names the day on which the task is due or wakes. */
  underItsDay?: boolean;
  /** Why the task is suggested. */
  reason?: SuggestionReason;
}

/** The small print under a row's title. */
export function factsOf(
  row: TaskRow,
  today: string,
  { showParent, onToday, underItsDay, reason }: FactOptions,
): Fact[] {
  const { parent, dueAt, overdue, asleepUntil, subtasks } = row;
  const facts: Fact[] = [];
  if (showParent && parent) {
    const text = readableText(parent.text);
    facts.push({ icon: CornerDownRight, text, spoken: `under ${text}` });
  }
  if (reason) {
    const text = reasonInWords(reason, today);
    facts.push({ icon: REASON_ICONS[reason.kind], text, spoken: text });
  }
  if (row.inToday === "planned" && !onToday)
    facts.push({ icon: Star, text: "In Today", spoken: "in Today", color: "attention" });
  if (row.inToday === "woken" && onToday)
    facts.push({ icon: Moon, text: "Back from snooze", spoken: "back from snooze" });
  if (dueAt !== null && reason?.kind !== "due") {
    const text = dueWords(dueAt, today);
    const isToday = row.status === "open" && dayOf(parseDue(dueAt)) === today;
    const color = overdue ? "danger" : isToday ? "attention" : undefined;
    const spoken = `${overdue ? "overdue since" : "due"} ${text}`;
    const isDayKnown = onToday ? isToday : underItsDay && !overdue && asleepUntil === null;
    if (!isDayKnown) facts.push({ icon: Calendar, text, color, spoken });
    else if (!isPlainDate(dueAt)) facts.push({ icon: Clock, text: timeWords(parseDue(dueAt)), color, spoken });
    else if (onToday) facts.push({ icon: Calendar, text, color, spoken });
  }
  if (row.repeat !== null && row.status === "open") {
    const text = repeatInWords(row.repeat);
    facts.push({ icon: Repeat, text, spoken: `repeats ${text}` });
  }
  if (asleepUntil !== null && asleepUntil !== row.repeat?.wakesAt) {
    const text = instantWords(asleepUntil, today);
    facts.push({ icon: Moon, text, spoken: `snoozed until ${text}` });
  }
  if (subtasks.total > 0) {
    const { done, total } = subtasks;
    facts.push({ icon: ListTree, text: `${done}/${total}`, spoken: `${done} of ${total} subtasks done` });
  }
  if (row.hasOverdueSubtask)
    facts.push({ icon: CircleAlert, text: "Subtask overdue", spoken: "subtask overdue", color: "danger" });
  if (row.hasNotes) facts.push({ icon: TextAlignStart, text: "", spoken: "has notes" });
  return facts;
}

/** `beside` is for facts on the title's own line. */
export function TaskFacts({ facts, beside }: { facts: readonly Fact[]; beside?: boolean }) {
  if (facts.length === 0) return null;
  return (
    <PlainView style={[styles.facts, beside ? styles.beside : styles.below]}>
      {facts.map(({ icon, text, spoken, color = "dim" }) => (
        <PlainView key={spoken} style={styles.fact}>
          <Icon icon={icon} size={13} color={color} />
          {text !== "" && (
            <Text
              variant="caption"
              color={color}
              weight={color === "dim" ? undefined : "medium"}
              numberOfLines={icon === CornerDownRight ? 1 : undefined}
              style={styles.text}
            >
              {text}
            </Text>
          )}
        </PlainView>
      ))}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, maxWidth: "100%" },
  // Dates then line up at the far edge.
  beside: { flexDirection: "row-reverse" },
  below: { marginTop: 2 },
  fact: { flexDirection: "row", alignItems: "center", gap: 5, maxWidth: "100%", minHeight: 18 },
  text: { flexShrink: 1 },
});
