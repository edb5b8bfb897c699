import { View } from "react-native";
import { monthlyRules, ruleOnDay } from "@/core/domain/dates/repeat/form";
import { formatRule, namesItsDays, onWeekdays, type Rule } from "@/core/domain/dates/repeat/rule";
import { repeatInWords, WEEKDAY_NAMES } from "@/core/domain/dates/repeat/words";
import { useSettings } from "@/runtime/use-live-query";
import { Chip, makeStyles, radius, space, TARGET, Text, Touchable } from "@/ui";

interface RepeatDaysProps {
  rule: Rule;
  day: string;
  onChange: (rule: Rule) => void;
}

/** Which days of the week, or which day of the month. */
export function RepeatDays({ rule, day, onChange }: RepeatDaysProps) {
  const shown = namesItsDays(rule) ? rule : ruleOnDay(rule.unit, day);
  if (rule.unit === "week") return <Weekdays rule={shown} day={day} onChange={onChange} />;
  return rule.unit === "month" && <MonthDays rule={shown} day={day} onChange={onChange} />;
}

function Weekdays({ rule, onChange }: RepeatDaysProps) {
  const styles = useStyles();
  const { weekStart } = useSettings();
  const chosen = rule.weekdays.map(({ day }) => day);
  const toggle = (day: number) => {
    const days = chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day];
    // Where a week starts matters only when weeks are skipped and each has several days.
    if (days.length > 0) onChange({ ...rule, weekdays: onWeekdays(days), weekStart: days.length > 1 ? weekStart : 1 });
  };
  return (
    <View role="group" aria-label="Days of the week" style={styles.week}>
      {WEEKDAY_NAMES.map((_, index) => {
        const day = (weekStart + index) % 7;
        const name = WEEKDAY_NAMES[day] ?? "";
        const isChosen = chosen.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={isChosen}
            feedback="fade"
            onPress={() => toggle(day)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? "onAccent" : "dim"}>
              {name.slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function MonthDays({ rule, day, onChange }: RepeatDaysProps) {
  const styles = useStyles();
  const labelOf = (each: Rule) =>
    repeatInWords({ rule: formatRule(each), from: "due" }).replace("Every month on", "On");
  const choices = new Map([...monthlyRules(day), rule].map((each) => [labelOf(each), each]));
  return (
    <View role="group" aria-label="Day of the month" style={styles.chips}>
      {[...choices].map(([label, each]) => (
        <Chip key={label} label={label} selected={label === labelOf(rule)} onPress={() => onChange(each)} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  week: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: space.xs,
  },
  day: {
    width: TARGET,
    flexShrink: 1,
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
}));
