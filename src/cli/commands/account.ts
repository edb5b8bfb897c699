import { join } from "node:path";

import { backlogQuery, type MergeChoice, signedInQuery, type SyncClient } from "@/core";
import { Refusal } from "@/core/domain/refusal";
import { countOf, withCommas } from "@/core/domain/text/wording";

import type { Device } from "../device/device";
import { ask, canAsk, readPiped } from "../terminal/input";
import { print } from "../terminal/output";

export interface LoginOptions {
  server?: string;
  merge?: boolean;
  useAccount?: boolean;
}

export async function login(device: Device, typedEmail: string | undefined, options: LoginOptions): Promise<void> {
  const { workspace, syncTurns } = device;
  const before = await workspace.read(signedInQuery.run);
  if (before?.approved && !before.expired)
    throw new Refusal(`Already signed in as ${before.email} at ${before.address}. Use \`updraft logout\` first.`);
  const client = await device.sync.client();
  if (options.server !== undefined) await client.setAddress(options.server);
  if (!(await client.address()) && canAsk()) await client.setAddress(await ask("Server address:"));
  const address = await client.address();
  if (!address) throw new Refusal("Name your sync server with --server. The app shows its address under Account.");
  device.remark(`Signing in at ${address}.`);

  const email = typedEmail ?? before?.email ?? (canAsk() ? await ask("E-mail:") : "");
  const password = canAsk() ? await ask("Password:", true) : (await readPiped()).replace(/\r?\n$/, "");
  await syncTurns.inTurn(() => client.signIn({ action: "login", email, password }));
  if (!(await workspace.read(signedInQuery.run))?.approved) {
    try {
      const choice = await mergeChoice(device, client, options);
      await client.answerMerge(choice);
      if (choice === "use-account")
        device.remark(
          `The tasks that were here are the newest file in ${join(device.folder, "backups")}, which \`updraft import\` reads.`,
        );
    } catch (error) {
      await client.signOut();
      throw error;
    }
  }
  print([`Signed in as ${email}.`]);
  await sync(device);
}

async function mergeChoice({ remark }: Device, client: SyncClient, options: LoginOptions): Promise<MergeChoice> {
  if (options.merge || options.useAccount) return options.merge ? "merge" : "use-account";
  const { device, account, isFromOtherAccount } = await client.mergeCounts();
  const here = `${withCommas(device.open)} open and ${withCommas(device.done)} done`;
  remark(`This device has tasks, ${here}. The account has ${countOf(account.tasks, "task")}.`);
  if (isFromOtherAccount)
    remark("This device was last used with another account. Merging copies those tasks into this one.");
  if (!canAsk())
    throw new Refusal("Not signed in. Add --merge to keep both sets, or --use-account to keep the account's.");
  const answer = await ask("Merge both sets (m), or back these up and use the account's (a)?");
  if (/^(m|merge)$/i.test(answer.trim())) return "merge";
  if (/^(a|account)$/i.test(answer.trim())) return "use-account";
  throw new Refusal("Not signed in. Nothing was sent.");
}

export async function sync(device: Device): Promise<void> {
  const { syncTurns } = device;
  const summary = await syncTurns.inTurn(() => syncTurns.sync(device, "syncNow"));
  if (!summary) throw new Refusal("Not signed in. Use `updraft login` to sync with your other devices.");
  const refused = summary.refused.map(({ label, id, reason }) => `  ${label ?? id}: ${reason}`);
  if (summary.message) throw new Refusal([`${summary.brief}. ${summary.message}`, ...refused].join("\n"));
  print(["Up to date."]);
}

export async function logout(device: Device): Promise<void> {
  const { workspace, syncTurns } = device;
  if (!(await device.sync.isSignedIn())) return print(["Not signed in."]);
  await syncTurns.afterWriting(device);
  const { changes } = await workspace.read(backlogQuery.run);
  await syncTurns.inTurn(async () => (await device.sync.client()).signOut());
  if (changes > 0)
    device.remark(`${countOf(changes, "change")} will be sent if you sign in to that account again, and merge.`);
  print([`Signed out. Your tasks stay in ${device.folder}.`]);
}
