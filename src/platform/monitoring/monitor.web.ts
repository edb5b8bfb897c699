import type * as browserAgent from "./browser-agent";
import type { Monitor } from "./monitor.types";
import { scrubError } from "./scrub-error";

const SETTINGS = "/monitoring.json";
const AGENT = "/browser-agent.js";

type Send = ReturnType<typeof browserAgent.createSender>;

let failedLoads = 0;

async function loadSender(): Promise<Send | null> {
  const response = await fetch(SETTINGS);
  if (response.status === 404) return null;
  const settings = (await response.json()) as browserAgent.BrowserAgentSettings;
  if (!settings.browserKey) return null;
  // A browser remembers that an import failed, for as long as the page is open.
  const address = failedLoads > 0 ? `${AGENT}?attempt=${failedLoads}` : AGENT;
  const { createSender } = (await import(/* @metro-ignore */ address)) as typeof browserAgent;
  return createSender(settings);
}

let sender: Promise<Send | null> | undefined;

/** Nothing is fetched or sent until the first error. */
export const monitor: Monitor = {
  start() {
    addEventListener("error", ({ error }) => error && monitor.report(error, "uncaught"));
    addEventListener("unhandledrejection", ({ reason }) => monitor.report(reason, "uncaught"));
  },

  report(error, source) {
    sender ??= loadSender().catch(() => {
      // Offline, most likely. This report is dropped, and the next tries again.
      sender = undefined;
      failedLoads++;
      return null;
    });
    sender.then((send) => send?.(scrubError(error, source))).catch(() => undefined);
  },
};
