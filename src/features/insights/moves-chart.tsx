import { sum } from "@/core/domain/activity/insights";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { movesByWeekQuery, type WeekOfMoves } from "@/core";
import { ChartCard } from "./chart-card";
import { Bars } from "./day-charts";
import { longDay } from "./words";

const RECENT_WEEKS = 4;

function rateOf(weeks: readonly WeekOfMoves[]): number | null {
  const added = sum(weeks.map((week) => week.added));
  return added === 0 ? null : Math.round((100 * sum(weeks.map(({ moves }) => moves))) / added);
}

/** Falls as the list learns. */
export function MovesChart() {
  const { data: weeks } = useLiveQuery(movesByWeekQuery);
  if (!weeks) return null;
  const [recent, earlier] = [rateOf(weeks.slice(-RECENT_WEEKS)), rateOf(weeks.slice(-2 * RECENT_WEEKS, -RECENT_WEEKS))];
  const note =
    recent === null
      ? `No tasks added in the last ${RECENT_WEEKS} weeks`
      : `in the last ${RECENT_WEEKS} weeks${earlier === null ? "" : `, and ${withCommas(earlier)} in the ${RECENT_WEEKS} before`}`;
  const inWords = (week: WeekOfMoves) =>
    `${rateOf([week]) ?? "–"} (${countOf(week.moves, "move")}, ${withCommas(week.added)} added)`;
  return (
    <ChartCard
      title="Moves per 100 tasks added"
      figure={recent === null ? undefined : withCommas(recent)}
      note={note}
      footnote="The better your list ranks itself, the fewer moves it needs."
      description={`Bar chart by week: ${recent === null ? "" : `${countOf(recent, "move")} per 100 tasks added `}${note}.`}
      numbers={() => weeks.map((week) => [`Week of ${longDay(week.day)}`, inWords(week)])}
    >
      {(width) => <Bars days={weeks} values={weeks.map((week) => rateOf([week]) ?? 0)} width={width} />}
    </ChartCard>
  );
}
