import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import type NewRelic from "newrelic-react-native-agent";

import type { Monitor } from "./monitor.types";
import { scrubError } from "./scrub-error";

const CRASHES_AND_ERRORS_ONLY = {
  crashReportingEnabled: true,
  analyticsEventEnabled: false,
  interactionTracingEnabled: false,
  networkRequestEnabled: false,
  networkErrorRequestEnabled: false,
  httpResponseBodyCaptureEnabled: false,
  distributedTracingEnabled: false,
  webViewInstrumentation: false,
  loggingEnabled: false,
  offlineStorageEnabled: false,
};

type Send = (scrubbed: Error) => Promise<void>;

function startAgent(agent: typeof NewRelic, token: string): Send {
  // It has no setting for either: it would send console output, and the messages of the errors that it catches itself.
  agent.state.didOverrideConsole = true;
  const record = agent.recordError.bind(agent) as (error: Error, isFatal: boolean) => Promise<void>;
  agent.recordError = (error: unknown, isFatal = false) => record(scrubError(error, "uncaught"), isFatal);

  agent.startAgent(token, CRASHES_AND_ERRORS_ONLY);
  agent.setJSAppVersion(Constants.expoConfig?.version ?? "unknown");

  // A fatal error goes on to become a native crash, whose report would quote its message.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handle(scrubError(error, "uncaught"), isFatal));
  return (scrubbed) => record(scrubbed, false);
}

let sender: Promise<Send | null> | undefined;

export const monitor: Monitor = {
  start() {
    const token =
      process.env.EXPO_OS === "ios"
        ? process.env.EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN
        : process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN;
    // Neither Expo Go nor a build without a token has the agent's native module.
    if (!token || isRunningInExpoGo()) return;
    sender ??= import("newrelic-react-native-agent")
      .then((agent) => startAgent(agent.default, token))
      .catch(() => null);
  },

  report(error, source) {
    sender?.then((send) => send?.(scrubError(error, source))).catch(() => undefined);
  },
};
