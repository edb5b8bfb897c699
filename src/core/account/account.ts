import * as v from "valibot";

import type { Entitlements } from "@/core/billing/entitlements";
import type { LocalValue } from "@/core/db/engine/local-values";
import type { Transaction } from "@/core/db/write/transaction";
import { Refusal } from "@/core/domain/refusal";
import type { Secrets } from "@/core/ports/secrets";
import { setLocalValue } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

import { checkedCredentials, checkedEmail, type Credentials, type MailRequest } from "./credentials";
import { EndedSessions } from "./ended-sessions";
import { type Call, type Http, isRejection, Rejection, Unreachable } from "./http";
import { checkedServerAddress } from "./server-address";
import { Session, SessionEnded, Tokens } from "./session";
import { CHOSEN_ADDRESS, ownerOf, SIGNED_IN, type SignedIn } from "./state";

export interface AccountParts {
  workspace: Workspace;
  entitlements: Pick<Entitlements, "boughtSync" | "heardFromAccount">;
  secrets: Secrets;
  http: Http;
  /** Empty if this build knows no server. */
  defaultAddress: () => Promise<string>;
}

const Details = v.object({
  userId: v.pipe(v.unknown(), v.transform(String)),
  email: v.string(),
  proSync: v.boolean(),
  needsGrant: v.optional(v.boolean()),
});
const Message = v.object({ message: v.string() });
const Usage = v.object({ tasks: v.number(), openTasks: v.optional(v.number()), rows: v.number() });

/** The account that has been told of this device's purchase of Pro+Sync, and must be told when it ends. */
const TOLD_OF_PURCHASE: LocalValue<string | null> = { key: "purchaseReportedTo", initial: null };

/** Tells this device's purchase from those of the account's other devices. It outlasts signing out. */
const DEVICE_ID: LocalValue<string | null> = { key: "purchaseDeviceId", initial: null };

/** The e-mail addresses to which this device last had links sent, in lower case. */
const LINKS_ASKED_FOR: LocalValue<string[]> = { key: "sync.linksAskedFor", initial: [] };

/** A session that the server has begun, and that this device has not yet entered. */
export interface NewSession {
  who: Pick<SignedIn, "address" | "userId" | "email" | "proSync" | "needsGrant">;
  tokens: Tokens;
}

/** The server answers only once the mail server has, and some pause for many seconds on purpose. */
const MAIL_TIMEOUT_MS = 45_000;

/** Puts a failed request in words for the person. */
export async function explainingFailure<Answer>(unreachable: string, request: () => Promise<Answer>): Promise<Answer> {
  try {
    return await request();
  } catch (error) {
    if (error instanceof Unreachable) throw new Refusal(unreachable);
    if (error instanceof Rejection) throw new Refusal(error.message, error.problem.field ?? undefined);
    throw error instanceof SessionEnded ? new Refusal(error.message) : error;
  }
}

const CANT_SIGN_IN = "Can't sign in right now";

/** Signing in and out, and the requests that are made as the signed-in person. */
export class Account {
  readonly endedSessions: EndedSessions;
  private readonly session: Session;

  constructor(private readonly parts: AccountParts) {
    this.endedSessions = new EndedSessions(parts);
    this.session = new Session(parts.http, parts.secrets);
  }

  current(): Promise<SignedIn | null> {
    return this.parts.workspace.read((db) => db.local(SIGNED_IN));
  }

  /** An empty address goes back to the default. */
  async setAddress(typed: string): Promise<void> {
    const address = typed.trim() === "" ? null : checkedServerAddress(typed);
    await setLocalValue(this.parts.workspace, CHOSEN_ADDRESS, address);
    const signedIn = await this.current();
    if (signedIn && signedIn.address !== (await this.address())) await this.signOut();
  }

  /** The server to sign in at. Empty if none is known. */
  async address(): Promise<string> {
    return (await this.parts.workspace.read((db) => db.local(CHOSEN_ADDRESS))) ?? this.parts.defaultAddress();
  }

  async requestMail(request: MailRequest, email: string): Promise<void> {
    const call = {
      method: "post",
      path: `/auth/${request}`,
      json: { email: checkedEmail(email) },
      timeoutMs: MAIL_TIMEOUT_MS,
      answer: Message,
    } as const;
    await explainingFailure(CANT_SIGN_IN, async () => this.parts.http(await this.neededAddress(), call));
    await this.parts.workspace.database.write(async (tx) =>
      tx.setLocal(LINKS_ASKED_FOR, [...(await tx.local(LINKS_ASKED_FOR)).slice(-2), call.json.email.toLowerCase()]),
    );
  }

  /** Changes nothing on this device. Follow it with `signIn` or `decline`. */
  async authenticate(credentials: Credentials): Promise<NewSession> {
    const { http } = this.parts;
    const { action, ...json } = checkedCredentials(credentials);
    const address = await this.neededAddress();
    return explainingFailure(CANT_SIGN_IN, async () => {
      const tokens = await http(address, { method: "post", path: `/auth/${action}`, json, answer: Tokens });
      const headers = { Authorization: `Bearer ${tokens.access_token}` };
      return { tokens, who: { address, ...(await http(address, { path: "/account", headers, answer: Details })) } };
    });
  }

  /** Whether this device asked for a link to that account, or is signed in to it already. */
  async expects({ who }: NewSession): Promise<boolean> {
    const [current, asked] = await this.parts.workspace.read((db) =>
      Promise.all([db.local(SIGNED_IN), db.local(LINKS_ASKED_FOR)]),
    );
    return asked.includes(who.email.toLowerCase()) || (current !== null && ownerOf(current) === ownerOf(who));
  }

  decline({ who, tokens }: NewSession): Promise<void> {
    return this.endedSessions.add({ address: who.address, refreshToken: tokens.refresh_token });
  }

  /**
   * Renewing a session that had run out keeps the person's answer to the merge prompt.
   * `alongside` is stored with the sign-in, so that closing the app cannot leave one without the other.
   */
  async signIn({ who, tokens }: NewSession, alongside: (tx: Transaction) => Promise<void>): Promise<void> {
    const { workspace, entitlements } = this.parts;
    const before = await this.current();
    await this.leaveSession();
    const signedIn = { ...who, expired: false, approved: !!before?.approved && ownerOf(before) === ownerOf(who) };
    await this.session.begin(who, tokens);
    await workspace.database.write(async (tx) => {
      await tx.setLocal(SIGNED_IN, signedIn);
      if (entitlements.boughtSync && !who.proSync) await tx.setLocal(TOLD_OF_PURCHASE, null);
      await tx.setLocal(LINKS_ASKED_FOR, []);
      await alongside(tx);
    });
    await entitlements.heardFromAccount(who.proSync);
    // The account is signed in either way, and each sync tries again.
    await this.reportPurchase(signedIn).catch(() => undefined);
  }

  /** Needs no network: the session waits in `endedSessions`. */
  async signOut(): Promise<void> {
    await this.leaveSession();
    await this.forget();
  }

  async delete(): Promise<void> {
    const call = { method: "post", path: "/auth/close-account", json: {}, answer: Message } as const;
    await explainingFailure("The server cannot be reached, so the account may not have been deleted. Try again.", () =>
      this.call(call).catch((error: unknown) => {
        // Another device, or an attempt whose answer was lost, may have deleted it already.
        if (!(error instanceof SessionEnded && error.accountDeleted)) throw error;
      }),
    );
    await this.forget();
  }

  usage(signal?: AbortSignal): Promise<v.InferOutput<typeof Usage>> {
    return this.call({ path: "/account/usage", signal, answer: Usage });
  }

  /** Asks whether the account has Pro+Sync now. */
  async check(who: SignedIn, signal?: AbortSignal): Promise<SignedIn> {
    const { proSync, needsGrant } = await this.call({ path: "/account", signal, answer: Details }, who);
    if (needsGrant !== who.needsGrant) await this.update(who, { needsGrant });
    return this.noteProSync(who, proSync);
  }

  /** Tells the server of a purchase or cancellation made on this device, once, or `again`. */
  async reportPurchase(
    who: SignedIn,
    { again = false, signal }: { again?: boolean; signal?: AbortSignal } = {},
  ): Promise<SignedIn> {
    const { workspace, entitlements } = this.parts;
    const proSync = entitlements.boughtSync;
    const wasTold = (await workspace.read((db) => db.local(TOLD_OF_PURCHASE))) === ownerOf(who);
    if (proSync === wasTold && !again) return who;
    const json = { proSync, deviceId: await this.deviceId() };
    let details: { proSync: boolean } = who;
    try {
      details = await this.call({ method: "put", path: "/account/entitlement", json, signal, answer: Details }, who);
    } catch (error) {
      if (again || !isRejection(error, "billing_not_local")) throw error;
    }
    await setLocalValue(workspace, TOLD_OF_PURCHASE, proSync ? ownerOf(who) : null);
    return this.noteProSync(who, details.proSync);
  }

  /** Notes what the server has just shown about the account's Pro+Sync. */
  async noteProSync(who: SignedIn, proSync: boolean): Promise<SignedIn> {
    if (proSync !== who.proSync) await this.update(who, { proSync });
    await this.parts.entitlements.heardFromAccount(proSync);
    return { ...who, proSync };
  }

  async call<Answer>(call: Call<Answer>, as?: SignedIn): Promise<Answer> {
    const who = as ?? (await this.current());
    if (!who) throw new SessionEnded();
    try {
      return await this.session.call(who, call);
    } catch (error) {
      if (error instanceof SessionEnded) {
        await this.update(who, { expired: true, deleted: error.accountDeleted });
        if (error.accountDeleted) await this.noteProSync(who, false);
      }
      throw error;
    }
  }

  private deviceId(): Promise<string> {
    const { workspace } = this.parts;
    return workspace.database.write(async (tx) => {
      const id = (await tx.local(DEVICE_ID)) ?? workspace.newId();
      await tx.setLocal(DEVICE_ID, id);
      return id;
    });
  }

  private update(who: SignedIn, changes: Partial<SignedIn>): Promise<void> {
    return this.parts.workspace.database.write(async (tx) => {
      const stored = await tx.local(SIGNED_IN);
      if (stored && ownerOf(stored) === ownerOf(who)) await tx.setLocal(SIGNED_IN, { ...stored, ...changes });
    });
  }

  private async leaveSession(): Promise<void> {
    const who = await this.current();
    const tokens = who && (await this.session.keptTokens(who));
    if (tokens && !who.expired) await this.decline({ who, tokens });
  }

  private async forget(): Promise<void> {
    await this.session.end();
    await setLocalValue(this.parts.workspace, SIGNED_IN, null);
    await this.parts.entitlements.heardFromAccount(false);
  }

  private async neededAddress(): Promise<string> {
    const address = await this.address();
    if (address === "") throw new Refusal("Enter the address of your sync server first.", "address");
    return address;
  }
}
