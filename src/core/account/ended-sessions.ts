import * as v from "valibot";

import type { Secrets } from "@/core/ports/secrets";
import { setLocalValue } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

import type { Http } from "./http";
import { isUnauthorized, Tokens } from "./session";
import { HAS_SESSIONS_TO_END } from "./state";

export interface EndedSession {
  address: string;
  refreshToken: string;
}

const SECRET = "updraft.endedSessions";
/** Keeps the list within the 2 kB that every keychain takes. */
const MOST_SESSIONS = 6;

/** Sessions that this device has left, kept until their server has ended them too. */
export class EndedSessions {
  private writing: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: { workspace: Workspace; secrets: Secrets; http: Http }) {}

  add(session: EndedSession): Promise<void> {
    return this.update((sessions) => [...sessions, session].slice(-MOST_SESSIONS));
  }

  /** Never rejects. A session whose server does not answer waits for the next call. */
  async tellServers(): Promise<void> {
    const sessions = await this.read().catch(() => []);
    await Promise.allSettled(sessions.map((session) => this.logOut(session)));
  }

  private async logOut({ address, refreshToken }: EndedSession): Promise<void> {
    const { http } = this.parts;
    try {
      const json = { refresh_token: refreshToken };
      const tokens = await http(address, { method: "post", path: "/auth/jwt-refresh", json, answer: Tokens });
      const headers = { Authorization: `Bearer ${tokens.access_token}` };
      await http(address, {
        method: "post",
        path: "/auth/logout",
        json: {},
        headers,
        answer: v.object({ message: v.string() }),
      });
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    await this.update((sessions) => sessions.filter((other) => other.refreshToken !== refreshToken));
  }

  private async read(): Promise<EndedSession[]> {
    return JSON.parse((await this.parts.secrets.read(SECRET)) ?? "[]") as EndedSession[];
  }

  private update(change: (sessions: EndedSession[]) => EndedSession[]): Promise<void> {
    const written = this.writing.then(async () => {
      const sessions = change(await this.read());
      await this.parts.secrets.write(SECRET, sessions.length > 0 ? JSON.stringify(sessions) : null);
      await setLocalValue(this.parts.workspace, HAS_SESSIONS_TO_END, sessions.length > 0);
    });
    this.writing = written.catch(() => undefined);
    return written;
  }
}
