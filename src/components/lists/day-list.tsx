import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Grouped } from "@/core/domain/dates/day-groups";
import { parseDue } from "@/core/domain/dates/due";
import type { Paged } from "@/runtime/use-paged";
import { useToday } from "@/runtime/use-workspace-state";
import { Failed, Heading, Loading, makeStyles, space, Text, WindowedList, type ColorName } from "@/ui";
import { dayWords, formatter } from "@/core/domain/dates/words";
import { SelectableRows } from "./selectable-rows";

interface DayListProps<Row> {
  /** The accessible name. */
  label: string;
  paged: Paged<Grouped<Row>>;
  renderRow: (row: Grouped<Row>) => ReactNode;
  renderHeading?: (group: string) => ReactNode;
  /** Shown in place of a list that has no rows. */
  empty: ReactElement;
  footer?: ReactElement;
  /** Its rows can be moved to another day. */
  isSchedule?: boolean;
}

/** A long list in groups, each under a heading. */
export function DayList<Row extends { id: string }>({
  label,
  paged,
  renderRow,
  renderHeading,
  empty,
  footer,
  isSchedule,
}: DayListProps<Row>) {
  if (paged.error) return <Failed message={paged.error.message} onRetry={paged.retry} />;
  if (paged.total === undefined) return <Loading />;
  if (paged.total === 0) return empty;
  return (
    <SelectableRows readRows={paged.readRows} startsSection={(row) => row.startsGroup !== null} isSchedule={isSchedule}>
      <WindowedList
        label={label}
        count={paged.total}
        estimatedRowHeight={72}
        footer={footer}
        rowKey={(index) => paged.rowAt(index)?.id}
        onRangeChange={paged.onRangeChange}
        renderRow={(index) => {
          const row = paged.rowAt(index);
          if (!row) return null;
          const group = row.startsGroup;
          return (
            <>
              {group !== null && (renderHeading?.(group) ?? <DayHeading day={group} />)}
              {renderRow(row)}
            </>
          );
        }}
      />
    </SelectableRows>
  );
}

const weekday = formatter({ weekday: "long" });
const date = formatter({ day: "numeric", month: "long" });
const dateWithYear = formatter({ day: "numeric", month: "long", year: "numeric" });

/** "Tomorrow, 11 March" and "Friday, 12 March" within a week of today; beyond that the date leads. */
export function DayHeading({ day, detail }: { day: string; detail?: string }) {
  const today = useToday();
  const start = parseDue(day);
  const daysAway = Math.abs(differenceInCalendarDays(start, parseDue(today)));
  const dated = day.slice(0, 4) === today.slice(0, 4) ? date(start) : dateWithYear(start);
  const named = daysAway <= 1 ? dayWords(start, today) : weekday(start);
  const [title, rest] = daysAway < 7 ? [named, dated] : [dated, named];
  return <GroupHeading title={title} detail={detail ?? rest} />;
}

interface GroupHeadingProps {
  title: string;
  detail?: string;
  color?: ColorName;
  /** A control at the far edge. */
  action?: ReactNode;
}

export function GroupHeading({ title, detail, color, action }: GroupHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Heading variant="body" weight="semibold" color={color}>
          {title}
        </Heading>
        {!!detail && (
          <Text variant="caption" color="dim" numeric>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  action: { marginBottom: -3, marginRight: -space.md },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
}));
