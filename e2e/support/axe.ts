import type { Page } from "@playwright/test";
import axe from "axe-core";

/** What axe-core finds wrong with the page as it stands, by all of its rules or by those named. */
export async function violationsIn(page: Page, runOnly?: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly,
      resultTypes: ["violations"],
      preload: false,
    });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  }, runOnly);
}
