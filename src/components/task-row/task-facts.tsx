import Calendar from "lucide-react-native/icons/calendar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import ListTree from "lucide-react-native/icons/list-tree";
import Moon from "lucide-react-native/icons/moon";
import Repeat from "lucide-react-native/icons/repeat";
import Star from "lucide-react-native/icons/star";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import { StyleSheet } from "react-native";
import { dayOf, parseDue } from "@/core/domain/dates/due";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import type { TaskRow } from "@/core/domain/records/task-row";
import type { SuggestionReason } from "@/core/domain/today/suggestions";
import { Icon, PlainView, space, Text, type ColorName, type Glyph } from "@/ui";
import { dueWords, instantWords } from "../date-words";
import { reasonInWords } from "./reason-words";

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
  /** Why the task is suggested. */
  reason?: SuggestionReason;
}

/** The small print under a row's title. */
export function factsOf(row: TaskRow, today: string, { showParent, onToday, reason }: FactOptions): Fact[] {
  const { parent, dueAt, overdue, asleepUntil, subtasks } = row;
  const facts: Fact[] = [];
  if (showParent && parent) facts.push({ icon: CornerDownRight, text: parent.text, spoken: `under ${parent.text}` });
  if (reason) {
    const { icon, text } = reasonInWords(reason, today);
    facts.push({ icon, text, spoken: text });
  }
  if (row.inToday === "planned" && !onToday)
    facts.push({ icon: Star, text: "In Today", spoken: "in Today", color: "accent" });
  if (row.inToday === "woken" && onToday)
    facts.push({ icon: Moon, text: "Back from snooze", spoken: "back from snooze" });
  if (dueAt !== null && reason?.kind !== "due") {
    const text = dueWords(dueAt, today);
    const isToday = row.status === "open" && dayOf(parseDue(dueAt)) === today;
    const color = overdue ? "danger" : isToday ? "accent" : undefined;
    facts.push({ icon: Calendar, text, color, spoken: `${overdue ? "overdue since" : "due"} ${text}` });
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

export function TaskFacts({ facts }: { facts: readonly Fact[] }) {
  if (facts.length === 0) return null;
  return (
    <PlainView style={styles.facts}>
      {facts.map(({ icon, text, spoken, color = "dim" }) => (
        <PlainView key={spoken} style={styles.fact}>
          <Icon icon={icon} size={13} color={color} />
          {text !== "" && (
            <Text
              variant="caption"
              color={color}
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
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, marginTop: 3 },
  fact: { flexDirection: "row", alignItems: "center", gap: 5, maxWidth: "100%", minHeight: 18 },
  text: { flexShrink: 1 },
});
