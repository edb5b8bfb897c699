import type { Page } from "@playwright/test";
import { addBusyList } from "../../test/support/busy-list";
import { exported } from "../../test/support/files";
import { NOW, openDevice } from "../../test/support/workspace";
import { button } from "./editor";
import { checkboxOf } from "./tasks";

/** The time that the page's clock must show. */
export const BUSY_DAY = new Date(NOW).toISOString();

/** Imports the busy person's tasks into an empty app. */
export async function importBusyList(page: Page) {
  const { workspace, connection } = await openDevice({ pro: true });
  await addBusyList(workspace);
  const { name, mimeType, text } = await exported(workspace, "json");
  await connection.close();

  await page.goto("/");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Import file").click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(text) });
  await button(page, "Import").click();
  await checkboxOf(page, "Send the VAT return @taxes").waitFor();
}
