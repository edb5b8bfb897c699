import * as v from "valibot";

import type { Secrets } from "@/core/ports/secrets";

import { type Call, type Http, Rejection } from "./http";
import { ownerOf, type SignedIn } from "./state";

export const Tokens = v.object({ access_token: v.string(), refresh_token: v.string() });
export type Tokens = v.InferOutput<typeof Tokens>;

type Who = Pick<SignedIn, "address" | "userId">;

const SECRET = "updraft.session";

/** The server accepts neither token any more, or they are gone. */
export class SessionEnded extends Error {
  override readonly name = "SessionEnded";

  constructor(readonly accountDeleted = false) {
    super(
      accountDeleted ? "This account no longer exists." : "You have been signed out. Sign in again to keep syncing.",
    );
  }
}

export const isUnauthorized = (error: unknown): error is Rejection =>
  error instanceof Rejection && error.status === 401;

/** Keeps the tokens, and sends them to nobody but the server that issued them. */
export class Session {
  private kept: { owner: string; tokens: Tokens } | null | undefined;
  private refreshing: Promise<Tokens> | undefined;

  constructor(
    private readonly http: Http,
    private readonly secrets: Secrets,
  ) {}

  async begin(who: Who, tokens: Tokens): Promise<void> {
    const kept = { owner: ownerOf(who), tokens };
    await this.secrets.write(SECRET, JSON.stringify(kept));
    this.kept = kept;
  }

  async end(): Promise<void> {
    this.kept = null;
    await this.secrets.write(SECRET, null);
  }

  /** A refused access token is refreshed once. A refresh that gets no answer ends nothing. */
  async call<Answer>(who: Who, call: Call<Answer>): Promise<Answer> {
    const send = ({ access_token }: Tokens): Promise<Answer> =>
      this.http(who.address, {
        ...call,
        headers: { Authorization: `Bearer ${access_token}`, "X-User-Id": who.userId },
      });
    try {
      return await send(await this.tokensOf(who));
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    try {
      this.refreshing ??= this.refresh(who, call.signal).finally(() => (this.refreshing = undefined));
      return await send(await this.refreshing);
    } catch (error) {
      throw isUnauthorized(error) ? new SessionEnded(error.problem.accountDeleted) : error;
    }
  }

  async keptTokens(who: Who): Promise<Tokens | null> {
    if (this.kept === undefined) await this.load();
    return this.kept?.owner === ownerOf(who) ? this.kept.tokens : null;
  }

  private async load(): Promise<void> {
    this.kept = JSON.parse((await this.secrets.read(SECRET)) ?? "null") as null;
  }

  private async tokensOf(who: Who): Promise<Tokens> {
    const tokens = await this.keptTokens(who);
    if (!tokens) throw new SessionEnded();
    return tokens;
  }

  private async refresh(who: Who, signal: AbortSignal | undefined): Promise<Tokens> {
    // Another process may have renewed them since they were read.
    if (this.kept) await this.load();
    const old = await this.tokensOf(who);
    const json = { refresh_token: old.refresh_token };
    const tokens = await this.http(who.address, {
      method: "post",
      path: "/auth/jwt-refresh",
      json,
      signal,
      answer: Tokens,
    });
    // Not if the person signed out while the answer was on its way.
    if (this.kept?.tokens === old) await this.begin(who, tokens);
    return tokens;
  }
}
