// Built into a file of its own by scripts/web/finish.mjs. Metro would load most of the agent at start, because it
// moves whatever two lazy chunks share into the first download.
import { JSErrors } from "@newrelic/browser-agent/features/jserrors";
import { Agent } from "@newrelic/browser-agent/loaders/agent";

export interface BrowserAgentSettings {
  browserKey: string;
  applicationId: string;
  /** New Relic's address for the account's region. */
  collector?: string;
}

type Send = (scrubbed: Error) => void;

/** The agent's warnings that its first call was refused or badly answered. After either, it never sends again. */
const GAVE_UP = [17, 18];

/** Gives the function that sends an error. An agent that has given up is replaced at the next error. */
export function createSender(settings: BrowserAgentSettings): Send {
  let send: Send | undefined;
  addEventListener("newrelic", (event) => {
    const { name, data } = (event as CustomEvent<{ name: string; data: { code: number } }>).detail;
    if (name === "warn" && GAVE_UP.includes(data.code)) send = undefined;
  });
  return (scrubbed) => (send ??= startAgent(settings))(scrubbed);
}

function startAgent({ browserKey, applicationId, collector }: BrowserAgentSettings): Send {
  const { host, protocol } = new URL(collector ?? "https://bam.nr-data.net");
  const agent = new Agent({
    features: [JSErrors],
    info: { licenseKey: browserKey, applicationID: applicationId, beacon: host, errorBeacon: host, sa: 1 },
    runtime: { isolatedBacklog: true },
    init: { ssl: protocol === "https:", privacy: { cookies_enabled: false }, harvest: { interval: 5 } },
  });
  // The agent also catches errors itself, with their messages. Those are ignored.
  const scrubbedErrors = new WeakSet<object>();
  agent.setErrorHandler((error) => !scrubbedErrors.has(error as object));
  return (scrubbed) => {
    scrubbedErrors.add(scrubbed);
    agent.noticeError(scrubbed);
  };
}
