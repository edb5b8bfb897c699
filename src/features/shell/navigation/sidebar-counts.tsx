import { withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { makeStyles, radius, Text } from "@/ui";
import { rankedQuery, todaySummaryQuery } from "@/core";

export function OpenCount() {
  return <Count value={useLiveQuery(rankedQuery(null, { offset: 0, limit: 0 })).data?.total} />;
}

/** What is overdue, and then the rest of Today. */
export function TodayCount() {
  const { total = 0, overdue = 0 } = useLiveQuery(todaySummaryQuery).data ?? {};
  return (
    <>
      <Count value={overdue} isLate />
      <Count value={total - overdue} />
    </>
  );
}

function Count({ value = 0, isLate }: { value?: number; isLate?: boolean }) {
  const styles = useStyles();
  if (value <= 0) return null;
  return (
    <Text variant="caption" color={isLate ? "danger" : "dim"} numeric style={isLate && styles.late}>
      {withCommas(value)}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  late: { paddingHorizontal: 7, borderRadius: radius.pill, fontWeight: "600", backgroundColor: colors.softDanger },
}));
