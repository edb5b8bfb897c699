import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";

/** Presses an export button that is on screen, and gives the file that downloads. */
export async function downloadExport(page: Page, format: "JSON" | "CSV") {
  const downloading = page.waitForEvent("download");
  await page.getByRole("button", { name: `Export ${format}` }).click();
  const download = await downloading;
  const path = await download.path();
  return { name: download.suggestedFilename(), path, text: readFileSync(path, "utf8") };
}
