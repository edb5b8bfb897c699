import { readInsights } from "@/db/activity";
import type { Insights, Period } from "@/domain/insights";

import type { Query } from "./query";

export function insightsQuery(period: Period): Query<Insights> {
  return { key: ["insights", period], topics: ["activityEvent", "task"], run: (db) => readInsights(db, period) };
}
