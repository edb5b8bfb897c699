// Reads [{ file, html }] from standard input, and writes each page's body to its PNG file.
import { chromium } from "@playwright/test";
import { json } from "node:stream/consumers";
import { lightChromium } from "./test-tools.mjs";

const pages = await json(process.stdin);
const browser = await chromium.launch({ executablePath: lightChromium() });
const page = await browser.newPage({ deviceScaleFactor: 1.5 });
// Only a page from a file may load fonts from files.
await page.goto(new URL(".", import.meta.url).href);
for (const { file, html } of pages) {
  await page.setContent(html);
  await page.locator("body").screenshot({ path: file });
}
await browser.close();
