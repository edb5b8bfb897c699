/** What the app was doing. It stands in a report where the error's message would. */
export type ErrorSource =
  "uncaught" | "render" | "startup" | "command" | "export" | "import" | "billing" | "sync" | "reminders" | "backup";

/** Sends crash and error reports if a key is configured. It never throws, and a report that cannot go is dropped. */
export interface Monitor {
  /** Starts reporting the errors that nothing catches. */
  start(): void;
  report(error: unknown, source: ErrorSource): void;
}
