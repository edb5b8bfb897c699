import { terminalAt } from "../test/support/terminal";
import { expect } from "./support";
import { accountWith, PASSWORD, showSyncedTasks, signIn, test } from "./support/sync";
import { expectOrder } from "./support/tasks";

test("a task added in the terminal appears in a browser on the same account, ranked alike @desktop", async ({
  page,
  syncServer,
}, testInfo) => {
  const email = await accountWith(syncServer, "Book flights");
  await signIn(page, syncServer, email);
  await showSyncedTasks(page);

  const updraft = terminalAt(testInfo.outputPath("home"));
  await updraft.run(["login", email, "--server", syncServer.url], PASSWORD);
  const [, report] = await updraft.add("Fix the tap @home", "Write the report @work");
  await updraft.run(["move", report!, "top"]);
  await updraft.add("Send the invoice @work");
  await updraft.add("Water the plants @home");
  await updraft.run(["sync"]);

  const ranked = await updraft.texts("next");
  // Without the move's lesson, the newer task would lead.
  expect(ranked.filter((text) => /invoice|plants/.test(text))).toEqual([
    "Send the invoice @work",
    "Water the plants @home",
  ]);
  await expectOrder(page, ranked);
});
