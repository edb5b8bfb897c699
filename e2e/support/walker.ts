import { expect, type ElementHandle, type Locator, type Page } from "@playwright/test";
import type { Random } from "../../bench/workspaces/random";
import { button, notesField, titleField } from "./editor";
import { quickAdd, toasts } from "./tasks";

const TITLES: Record<string, string> = {
  "/": "Tasks",
  "/today": "Today",
  "/upcoming": "Upcoming",
  "/search": "Search",
  "/keywords": "Keywords",
  "/completed": "Completed",
  "/deleted": "Recently deleted",
  "/views": "Saved views",
  "/account": "Account",
  "/settings": "Settings",
  "/more": "More",
};

/** Somebody who wanders through the app, and remembers every word that they typed. */
export class Walker {
  /** The words that must end up in a task. */
  readonly words: string[] = [];
  /** The words that wait in quick-add, by its screen. */
  private readonly drafts: Record<string, string[]> = { "/": [], "/today": [] };
  private wordCount = 0;

  constructor(
    private readonly page: Page,
    private readonly random: Random,
  ) {}

  /** Each does nothing where it does not apply, and waits for what it has set off. */
  readonly steps: Record<string, () => Promise<unknown>> = {
    "follow a link": async () => {
      const path = this.random.pick(Object.keys(TITLES));
      const link = this.page.getByRole("navigation", { name: "Main" }).locator(`[href="${path}"]`);
      if (await link.isVisible()) await this.arrivingAt(path, link.click());
    },
    "go by G": async () => {
      const path = this.random.pick(["/", "/", "/today", "/completed", "/settings"]);
      await this.pressShortcut("g");
      await this.arrivingAt(
        path,
        this.page.getByRole("dialog").getByRole("button", { name: TITLES[path] }).press("Enter"),
      );
    },
    "search by /": async () => {
      await this.pressShortcut("/");
      await expect(this.page.getByRole("textbox", { name: "Search" })).toBeFocused();
      const query = this.random.pick(["e", "report", "nothing"]);
      await this.page.keyboard.press("ControlOrMeta+a");
      await this.page.keyboard.type(query);
      // Beside a task, the address is the task's.
      if (!this.isInEditor) await expect(this.page).toHaveURL(`/search?q=${query}`);
    },
    "type a task by N": async () => {
      await this.pressShortcut("n");
      await expect(quickAdd(this.page)).toBeFocused();
      const draft = this.drafts[await this.listPath()]!;
      draft.push(await this.typeWord());
      if (this.random.chance(0.6)) return;
      await this.page.keyboard.press("Enter");
      const hidingFilter = toasts(this.page).filter({ hasText: "outside this list" });
      await this.page.getByRole("checkbox", { name: draft[0] }).or(hidingFilter).first().waitFor();
      this.words.push(...draft.splice(0));
    },
    "open a task": () => this.openTask(),
    "type notes": async () => {
      if (!this.isInEditor) await this.openTask();
      if (!this.isInEditor) return;
      await notesField(this.page).focus();
      await this.page.keyboard.press("ControlOrMeta+End");
      if (this.random.chance(0.3)) await this.resize();
      this.words.push(await this.typeWord());
    },
    "press a keyword": async () => {
      const keywords = this.page.locator("[data-opens]").getByText("@home", { exact: true });
      const isPressed = await this.withAnyOf(keywords, (keyword) => keyword.click());
      if (isPressed) await expect(this.page).toHaveURL("/?keyword=home");
    },
    "tick a task": () =>
      this.withAnyOf(this.page.getByRole("checkbox", { name: /^Complete (Dishes|.*w\d+x)/ }), (box) => box.press("x")),
    "close the task": async () => {
      if (!this.isInEditor) return;
      const address = this.page.url();
      await (this.random.chance(0.5) ? this.pressShortcut("Escape") : button(this.page, /^(Back|Close)$/).click());
      await expect(this.page).not.toHaveURL(address);
    },
    "step through rows": async () => {
      for (let count = 0; count < 3; count++) await this.pressShortcut(this.random.pick(["j", "k", "ArrowDown"]));
    },
    "open and close a dialog": async () => {
      const isOnRow = await this.page.locator("[data-opens]:focus").isVisible();
      await this.pressShortcut(isOnRow ? "m" : "?");
      await this.page.getByRole("dialog").waitFor();
      if (this.random.chance(0.3)) await this.resize();
      await this.page.keyboard.press("Escape");
      await expect(this.page.getByRole("dialog")).toBeHidden();
    },
    resize: () => this.resize(),
    back: () => this.traverse(-1),
    "back twice": () => this.traverse(-2),
    forward: () => this.traverse(1),
    reload: () => this.page.reload(),
  };

  /** The address, the screen and the focus agree, and quick-add holds what was left in it. */
  async expectAllWell(): Promise<void> {
    const { page } = this;
    await expect(async () => {
      if (this.isInEditor) expect(await titleField(page).count()).toBe(1);
      else expect(await page.getByRole("heading", { level: 1 }).allTextContents()).toEqual([TITLES[this.path]]);
      expect(await page.locator("[role=navigation][aria-label=Main]").count()).toBe(1);
      expect(await page.locator("#root :focus").isVisible(), "something has the focus").toBe(true);
      if (!(await quickAdd(page).isVisible())) return;
      expect((await quickAdd(page).inputValue()).match(/w\d+x/g) ?? []).toEqual(this.drafts[await this.listPath()]);
    }).toPass({ timeout: 20_000, intervals: [50] });
  }

  private get path(): string {
    return new URL(this.page.url()).pathname;
  }

  private get isInEditor(): boolean {
    return this.path.startsWith("/task/");
  }

  private async listPath(): Promise<string> {
    return (await this.page.getByRole("heading", { level: 1 }).textContent()) === "Today" ? "/today" : "/";
  }

  /** Gives whether it acted. A list may still be loading, or lose the chosen row just then. */
  private async withAnyOf(locator: Locator, act: (element: ElementHandle) => Promise<unknown>): Promise<boolean> {
    const element = this.random.pick(await locator.filter({ visible: true }).elementHandles());
    if (!element) return false;
    try {
      await act(element);
      return true;
    } catch (error) {
      if (await element.isVisible()) throw error;
      return false;
    }
  }

  private async arrivingAt(path: string, leaving: Promise<unknown>): Promise<void> {
    await leaving;
    await expect(this.page).toHaveURL((url) => url.pathname === path && (path === "/search" || url.search === ""));
  }

  async pressShortcut(key: string): Promise<void> {
    const field = this.page.locator(":is(input, textarea):focus");
    if (await field.isVisible()) await this.page.keyboard.press("Escape");
    await expect(field).toBeHidden();
    await this.page.keyboard.press(key);
  }

  private async typeWord(): Promise<string> {
    const word = `w${++this.wordCount}x`;
    await this.page.keyboard.type(` ${word}`);
    return word;
  }

  private async openTask(): Promise<void> {
    let id: string | null = null;
    const isOpened = await this.withAnyOf(this.page.locator("[data-task]"), async (row) => {
      id = await row.getAttribute("data-task");
      await row.click({ position: { x: 62, y: 6 } });
    });
    if (isOpened) await expect(this.page).toHaveURL(`/task/${id}`);
    await this.expectAllWell();
  }

  private async resize(): Promise<void> {
    await this.page.setViewportSize({ width: this.page.viewportSize()!.width > 960 ? 420 : 1280, height: 800 });
    await this.page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
  }

  /** Stays among the app's own entries, and must arrive at the address that the entry had. */
  private async traverse(steps: number): Promise<void> {
    const target = await this.page.evaluate((by) => {
      const entry = navigation.entries()[navigation.currentEntry!.index + by];
      if (entry) setTimeout(() => history.go(by));
      return entry && { key: entry.key, path: new URL(entry.url!).pathname };
    }, steps);
    if (!target) return;
    await this.page.waitForFunction((key) => navigation.currentEntry!.key === key, target.key);
    await this.expectAllWell();
    expect(this.path).toBe(target.path);
  }
}
