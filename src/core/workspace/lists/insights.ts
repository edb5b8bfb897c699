import { readInsights } from "@/core/db/derived/activity";
import type { Insights, Period } from "@/core/domain/activity/insights";

import type { Query } from "../query";

export function insightsQuery(period: Period): Query<Insights> {
  return { key: ["insights", period], topics: ["activityEvent", "task"], run: (db) => readInsights(db, period) };
}
