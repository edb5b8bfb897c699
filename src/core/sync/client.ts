import { Account, type AccountParts, explainingFailure } from "@/core/account/account";
import { CalendarAddress } from "@/core/account/calendar-address";
import type { Credentials, MailRequest } from "@/core/account/credentials";
import type { Backups } from "@/core/backups/backups";
import { countLive, holdsNoRecords, type LiveCounts } from "@/core/db/write/contents";
import type { Instant } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { setLocalValue } from "@/core/workspace/settings";

import { Engine, type EngineParts, type Result } from "./engine";
import { approveLink, isLinkedElsewhere, type MergeChoice, prepareToLeave } from "./link";
import { REFUSED_ROWS } from "./state";
import { IDLE } from "./status";

export type ClientParts = AccountParts &
  Pick<EngineParts, "status" | "onFault"> & { backups: Pick<Backups, "takeBeforeReplacing"> };

export interface MergeCounts {
  /** What Merge sends, with the keywords, tags and history of those tasks. */
  device: LiveCounts;
  /** A server of version 0.1.0 does not say how many of its tasks are open. */
  account: { tasks: number; open: number | undefined };
  /** The device last synced with another account, whose tasks Merge would copy into this one. */
  isFromOtherAccount: boolean;
}

/** How long signing out waits for the server to end the session. The request carries on afterwards. */
const LOGOUT_WAIT_MS = 2000;
/** While syncs follow each other within seconds, an old session's server is asked only this often. */
const LOGOUT_RETRY_MS = 300_000;

const UNREACHABLE = "The server cannot be reached. Try again in a moment.";

/** All that a person can do with an account. Whatever changes who is signed in first ends a running sync. */
export class SyncClient {
  readonly calendarAddress: CalendarAddress;
  private readonly account: Account;
  private readonly engine: Engine;
  private logoutsTriedAt: Instant = 0;

  constructor(private readonly parts: ClientParts) {
    this.account = new Account(parts);
    this.calendarAddress = new CalendarAddress(this.account);
    this.engine = new Engine({ ...parts, account: this.account });
  }

  async sync(): Promise<Result> {
    const result = await this.engine.sync();
    const isRetryDue = Math.abs(this.parts.workspace.now() - this.logoutsTriedAt) >= LOGOUT_RETRY_MS;
    if (result.outcome === "off" || isRetryDue) await this.sendLogouts();
    return result;
  }

  /** Gives records that the server refused another chance in the next sync. */
  retryRefused(): Promise<void> {
    return setLocalValue(this.parts.workspace, REFUSED_ROWS, []);
  }

  requestMail(request: MailRequest, email: string): Promise<void> {
    return this.account.requestMail(request, email);
  }

  /**
   * With anything in the workspace, nothing is synced until `answerMerge`. A link that this device did not ask for may be
   * somebody else's, so `confirm` must agree to its account. Gives whether the device was signed in.
   */
  async signIn(credentials: Credentials, confirm?: (email: string) => Promise<boolean>): Promise<boolean> {
    const { account, parts } = this;
    const session = await account.authenticate(credentials);
    if (credentials.action !== "login" && !(await account.expects(session)) && !(await confirm?.(session.who.email))) {
      await account.decline(session);
      await this.sendLogouts();
      return false;
    }
    await this.leaving(() =>
      account.signIn(session, async (tx) => {
        if (await holdsNoRecords(tx)) await approveLink(tx, parts.workspace, "merge");
      }),
    );
    return true;
  }

  async mergeCounts(): Promise<MergeCounts> {
    const { tasks, openTasks } = await explainingFailure(UNREACHABLE, () => this.account.usage());
    const [device, isFromOtherAccount] = await this.parts.workspace.read((db) =>
      Promise.all([countLive(db), isLinkedElsewhere(db)]),
    );
    return { device, account: { tasks, open: openTasks }, isFromOtherAccount };
  }

  /** `use-account` first keeps a backup on the device, and is refused if that fails. */
  async answerMerge(choice: MergeChoice): Promise<void> {
    const { workspace, backups } = this.parts;
    const { undoable } = workspace.history;
    if (choice === "use-account") await backups.takeBeforeReplacing();
    await this.changingAccount(() =>
      workspace.database.write((tx) => {
        if (choice === "use-account" && workspace.history.undoable !== undoable)
          throw new Refusal("Your tasks changed while they were being backed up, so nothing was replaced. Try again.");
        return approveLink(tx, workspace, choice);
      }),
    );
  }

  /** For an account that has lost Pro+Sync although this device's purchase still stands. */
  async reportPurchase(): Promise<void> {
    const who = await this.account.current();
    if (who) await explainingFailure(UNREACHABLE, () => this.account.reportPurchase(who, { again: true }));
  }

  address(): Promise<string> {
    return this.account.address();
  }

  setAddress(typed: string): Promise<void> {
    return this.leaving(() => this.account.setAddress(typed));
  }

  signOut(): Promise<void> {
    return this.leaving(() => this.account.signOut());
  }

  deleteAccount(): Promise<void> {
    return this.changingAccount(() => this.account.delete());
  }

  /** Ends a running sync at its next pause. The next one resumes from there. */
  interrupt(): Promise<void> {
    return this.engine.halted(() => Promise.resolve());
  }

  /** For work that may end the present session. */
  private async leaving(work: () => Promise<void>): Promise<void> {
    await this.changingAccount(() => this.parts.workspace.database.write(prepareToLeave).then(work));
    await this.sendLogouts();
  }

  private async sendLogouts(): Promise<void> {
    this.logoutsTriedAt = this.parts.workspace.now();
    await new Promise((resolve, reject) => {
      const timer = setTimeout(resolve, LOGOUT_WAIT_MS);
      const telling = this.account.endedSessions.tellServers().finally(() => clearTimeout(timer));
      telling.then(resolve, reject);
    });
  }

  private changingAccount(work: () => Promise<void>): Promise<void> {
    return this.engine.halted(async () => {
      await work();
      this.parts.status.update(IDLE);
    });
  }
}
