import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, use } from "react";

import type { Workspace } from "@/workspace/workspace";

import type { Services } from "./services";

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryCache}>{children}</QueryClientProvider>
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
