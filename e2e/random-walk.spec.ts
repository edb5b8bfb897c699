import { Random } from "../bench/workspaces/random";
import { expect, test } from "./support";
import { answer } from "./support/editor";
import { downloadExport } from "./support/export";
import { pasteTasks } from "./support/tasks";
import { Walker } from "./support/walker";

const SEEDS = (process.env.WALK_SEEDS ?? "1").split(",").map(Number);
const STEPS = Number(process.env.WALK_STEPS ?? 40);

test.use({ now: "2027-03-10T10:00:00+01:00" });

for (const seed of SEEDS) {
  test(`a random walk meets no dead end, and loses neither focus nor text: seed ${seed} @desktop`, async ({ page }) => {
    test.setTimeout(120_000 + STEPS * 2000);
    page.setDefaultTimeout(20_000);
    const logged: string[] = [];
    page.on("console", (message) => message.type() === "error" && logged.push(message.text()));
    await page.goto("/");
    await pasteTasks(page, [
      "Dishes @home",
      "Write report today",
      "  Outline @home",
      "  Figures",
      "Fix the fence @home",
    ]);

    const random = new Random(seed);
    const walker = new Walker(page, random);
    const trail: string[] = [];
    try {
      while (trail.length < STEPS) {
        const [name, step] = random.pick(Object.entries(walker.steps));
        trail.push(`${name}, from ${page.url()} at ${page.viewportSize()!.width}`);
        await step();
        await walker.expectAllWell();
      }
      await walker.pressShortcut("g");
      await answer(page, "Settings");
      const { text } = await downloadExport(page, "JSON");
      expect(walker.words.filter((word) => !text.includes(word))).toEqual([]);
      expect(logged).toEqual([]);
    } catch (error) {
      console.log(trail.slice(-12).join("\n"));
      throw error;
    }
  });
}
