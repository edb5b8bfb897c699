export interface NotificationRequest {
  identifier: string;
  content: { title: string; body: string; data?: Record<string, unknown>; categoryIdentifier?: string };
  trigger: { timestamp: number };
}

export interface NotificationResponse {
  actionIdentifier: string;
  notification: { date: number; request: NotificationRequest };
}

const TAP = "expo.modules.notifications.actions.DEFAULT";

/** Follows expo-notifications' types and documentation, not a phone. */
export class NotificationCentre {
  readonly scheduled = new Map<string, NotificationRequest>();
  /** Those that Android still lists, but will never ring. */
  readonly withoutAlarm = new Set<string>();
  readonly dismissed = new Set<string>();
  permission: "undetermined" | "granted" | "denied" = "undetermined";
  /** What the person answers when asked. */
  allows = true;
  timesAsked = 0;
  lastResponse: NotificationResponse | null = null;

  /** "2027-03-11T08:00:00.000Z Pay rent: Due today", soonest first. */
  list(): string[] {
    return [...this.scheduled.values()]
      .filter(({ identifier }) => !this.withoutAlarm.has(identifier))
      .map(({ content, trigger }) => `${new Date(trigger.timestamp).toISOString()} ${content.title}: ${content.body}`)
      .sort();
  }

  /** Those that have rung by `now`, and have not been dismissed. */
  shown(now: number): NotificationRequest[] {
    return [...this.scheduled.values()].filter(
      ({ identifier, trigger }) => trigger.timestamp <= now && !this.dismissed.has(identifier),
    );
  }

  respond(title: string, actionIdentifier = TAP): NotificationResponse {
    const request = [...this.scheduled.values()].find(({ content }) => content.title === title);
    if (!request) throw new Error(`No notification is titled "${title}". There are: ${this.list().join(", ")}`);
    return (this.lastResponse = { actionIdentifier, notification: { date: request.trigger.timestamp, request } });
  }
}
