import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { createContext, type ReactNode, use } from "react";

import { dayOf } from "@/core/domain/dates/due";
import type { Query, Workspace } from "@/core";

import { queryOptionsOf } from "./query-cache";
import type { Services } from "./services";

const ServicesContext = createContext<Services | null>(null);

/** Every row needs the date, and a query for each would cost more than drawing it. */
export const TodayContext = createContext("");
const todayQuery: Query<string> = { key: ["today"], topics: [], run: async ({ now }) => dayOf(now) };

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  const { workspace, queryCache } = services;
  const today = useQuery(queryOptionsOf(workspace, todayQuery), queryCache).data ?? dayOf(workspace.now());
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryCache}>
        <TodayContext value={today}>{children}</TodayContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("This needs a ServicesProvider");
  return services;
}

export function useWorkspace(): Workspace {
  return useServices().workspace;
}
