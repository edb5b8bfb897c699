// Ways to leave an account and join one. Each begins and ends with the device signed in to the scene's account.
import { addTask } from "@/core/workspace/tasks/add-tasks";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { newEmail, rowsOnServer } from "@test/support/sync-device";

import type { Random } from "../../bench/workspaces/random";
import { liveKeys, Violation } from "./ledger";
import type { Participant } from "./participant";

const liveTaskIds = async (person: Participant) =>
  liveKeys(await person.contents(), "task").map((key) => key.slice("task ".length));

/** `secret` is typed and deleted while signed out, so no account may get it. */
async function signOutAndDelete(person: Participant, secret: string, isDoomed: () => boolean): Promise<void> {
  const { workspace, client } = person.device;
  await client.signOut();
  const { id } = await addTask(workspace, { text: `A ${secret} @${secret} #${secret}`, notes: secret });
  await deleteTasks(
    workspace,
    (await liveTaskIds(person)).filter((other) => other === id || isDoomed()),
  );
}

export const WAYS_TO_JOIN = {
  async "delete everything while signed out"(person, _, secret) {
    await signOutAndDelete(person, secret, () => true);
    await person.signIn();
  },

  async "clear the device and restore an export"(person, random) {
    await person.device.updraft.clearDevice();
    await person.restoreExport();
    if (random.chance(0.6)) await person.undoImport();
    await person.signIn();
  },

  async "change account and come back"(person, random, secret) {
    const { device } = person;
    await signOutAndDelete(person, secret, () => random.chance(0.5));
    await device.signUp(newEmail());
    const { open, done } = (await device.client.mergeCounts()).device;
    await device.client.answerMerge("merge");
    await device.sync();
    const rows = await rowsOnServer(device);
    const sent = rows.filter(({ table }) => table === "task").length;
    if (sent !== open + done || JSON.stringify(rows).includes(secret))
      throw new Violation(9, `the other account got more than the ${open + done} tasks that the prompt counted`);
    await person.signIn(random.pick(["merge", "use-account"] as const));
  },
} satisfies Record<string, (person: Participant, random: Random, secret: string) => Promise<void>>;
