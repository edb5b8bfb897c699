import { expect, test } from "./support";
import { button } from "./support/editor";
import { addTasks, taskList, textsIn, toasts } from "./support/tasks";

const COUNT = 12_000;
const titles = Array.from({ length: COUNT }, (_, index) => `Café 🎈 ${index} ${"and so on ".repeat(10)}end`);

// Only the browser's SQLite takes rows packed, and joins its writes to the disk.
test("a large import that fills the disk leaves nothing, and arrives whole once there is room", async ({
  page,
  device,
}) => {
  await page.goto("/");
  await addTasks(page, "Before");
  const session = await device.context.newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send("Storage.getUsageAndQuota", { origin });
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + 3_000_000 });

  await page.goto("/settings");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Import file").click();
  await (await chooser).setFiles({ name: "todo.txt", mimeType: "text/plain", buffer: Buffer.from(titles.join("\n")) });
  await button(page, "Import").click();
  await expect(page.getByText("Storage is full")).toBeVisible();

  await session.send("Storage.overrideQuotaForOrigin", { origin });
  await button(page, "Import").click();
  await expect(toasts(page)).toContainText("Imported 12,000 tasks");
  const list = taskList(await device.relaunch());
  await expect(list.getByRole("listitem").first()).toHaveAttribute("aria-setsize", String(COUNT + 1));
  expect((await textsIn(list)).slice(0, 3)).toEqual(titles.slice(0, 3));
});
