import * as v from "valibot";

import { type Account, explainingFailure } from "./account";
import { isRejection } from "./http";

export interface CalendarState {
  /** Null while it is off. */
  url: string | null;
  /** A server of version 0.1.0 has no calendar. */
  isOffered: boolean;
}

const PATH = "/account/calendar";
const CHANGES = { create: PATH, replace: `${PATH}/replace`, revoke: `${PATH}/revoke` };
export type CalendarChange = keyof typeof CHANGES;

// The app hands the address to the system, so it must not name another scheme.
const Answer = v.object({ url: v.nullable(v.pipe(v.string(), v.regex(/^https?:\/\//))) });

/** The private address that a calendar subscribes to. Any device can replace it, so none keeps it. */
export class CalendarAddress {
  constructor(private readonly account: Account) {}

  read(): Promise<CalendarState> {
    return explainingFailure("The server cannot be reached.", async () => {
      try {
        return { ...(await this.account.call({ path: PATH, answer: Answer })), isOffered: true };
      } catch (error) {
        if (isRejection(error, "not_found")) return { url: null, isOffered: false };
        throw error;
      }
    });
  }

  change(change: CalendarChange): Promise<CalendarState> {
    const call = { method: "post", path: CHANGES[change], json: {}, answer: Answer } as const;
    return explainingFailure("The server cannot be reached, so this may not have been done. Try again.", async () => ({
      ...(await this.account.call(call)),
      isOffered: true,
    }));
  }
}
