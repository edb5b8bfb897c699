import ChartColumn from "lucide-react-native/icons/chart-column";
import { useDeferredValue, useState } from "react";
import { FEWEST_COMPLETIONS, peakOf, PERIODS, sum, type Insights, type Period } from "@/core/domain/activity/insights";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { useLiveQuery, useSettings } from "@/runtime/use-live-query";
import { Card, Empty, Failed, Loading, Screen, Segmented, Text } from "@/ui";
import { insightsQuery } from "@/core";
import { CompletedChart, WorkloadChart } from "./day-charts";
import { Heatmap } from "./heatmap";
import { MovesChart } from "./moves-chart";
import { TopKeywords } from "./top-keywords";
import { peakWords } from "./words";

const PERIOD_OPTIONS = PERIODS.map((days) => ({ value: days, label: `${days} days` }));

export function InsightsScreen() {
  const [period, setPeriod] = useState<Period>(7);
  const { data: latest, error, refetch } = useLiveQuery(insightsQuery(period), { keepPrevious: true });
  // The charts are slow to render, and this lets input through meanwhile.
  const data = useDeferredValue(latest);
  const showsHours = sum(data?.hours.flat() ?? []) >= FEWEST_COMPLETIONS;
  return (
    <Screen title="Insights" scroll>
      {error ? (
        <Failed message={error.message} onRetry={() => void refetch()} />
      ) : !data ? (
        <Loading />
      ) : data.completions < FEWEST_COMPLETIONS ? (
        <Empty
          icon={ChartColumn}
          title={`${FEWEST_COMPLETIONS - data.completions} to go`}
          message="Complete a few tasks to see patterns."
        />
      ) : (
        <>
          {showsHours && <MostProductive hours={data.hours} />}
          <Segmented label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          <CompletedChart days={data.days} />
          <WorkloadChart days={data.days} />
          {showsHours && <Heatmap hours={data.hours} />}
          <TopKeywords />
          <MovesChart />
        </>
      )}
    </Screen>
  );
}

function MostProductive({ hours }: Pick<Insights, "hours">) {
  const peak = peakOf(hours, useSettings().weekStart);
  return (
    <Card title="Most productive">
      <Text variant="heading">{peakWords(peak)}</Text>
      <Text variant="caption" color="dim">
        All time: you finished {withCommas(peak.count)} of {countOf(sum(hours.flat()), "task")} then.
      </Text>
    </Card>
  );
}
