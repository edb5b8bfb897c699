import { Account, type AccountParts, explainingFailure } from "@/core/account/account";
import type { Credentials, MailRequest } from "@/core/account/credentials";
import { countLiveTasks, holdsNoRecords } from "@/core/db/write/contents";
import { setLocalValue } from "@/core/workspace/settings";

import { Engine, type EngineParts, type Result } from "./engine";
import { approveLink, type MergeChoice } from "./link";
import { REFUSED_ROWS } from "./state";
import { IDLE } from "./status";

export type ClientParts = AccountParts & Pick<EngineParts, "status" | "onFault">;

const UNREACHABLE = "The server cannot be reached. Try again in a moment.";

/** All that a person can do with an account. Whatever changes who is signed in first ends a running sync. */
export class SyncClient {
  private readonly account: Account;
  private readonly engine: Engine;

  constructor(private readonly parts: ClientParts) {
    this.account = new Account(parts);
    this.engine = new Engine({ ...parts, account: this.account });
  }

  sync(): Promise<Result> {
    return this.engine.sync();
  }

  /** Gives records that the server refused another chance in the next sync. */
  retryRefused(): Promise<void> {
    return setLocalValue(this.parts.workspace, REFUSED_ROWS, []);
  }

  requestMail(request: MailRequest, email: string): Promise<void> {
    return this.account.requestMail(request, email);
  }

  /** With anything in the workspace, nothing is synced until `answerMerge`. */
  signIn(credentials: Credentials): Promise<void> {
    const { workspace } = this.parts;
    return this.changingAccount(() =>
      this.account.signIn(credentials, async (tx) => {
        if (await holdsNoRecords(tx)) await approveLink(tx, workspace, "merge");
      }),
    );
  }

  /** How many tasks there are on each side, for the merge prompt. */
  async mergeCounts(): Promise<{ device: number; account: number }> {
    const { tasks } = await explainingFailure(UNREACHABLE, () => this.account.usage());
    return { device: await this.parts.workspace.read(countLiveTasks), account: tasks };
  }

  answerMerge(choice: MergeChoice): Promise<void> {
    const { workspace } = this.parts;
    return this.changingAccount(() => workspace.database.write((tx) => approveLink(tx, workspace, choice)));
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
    return this.changingAccount(() => this.account.setAddress(typed));
  }

  signOut(): Promise<void> {
    return this.changingAccount(() => this.account.signOut());
  }

  deleteAccount(): Promise<void> {
    return this.changingAccount(() => this.account.delete());
  }

  /** Ends a running sync at its next pause. The next one resumes from there. */
  interrupt(): Promise<void> {
    return this.engine.halted(() => Promise.resolve());
  }

  private changingAccount(work: () => Promise<void>): Promise<void> {
    return this.engine.halted(async () => {
      await work();
      this.parts.status.update(IDLE);
    });
  }
}
