import { addOutline } from "@/core";
import { launch, type Phone, PLATFORMS, type Seed } from "@test/phone";
import { quickAdd } from "@test/phone/tasks";

const titleOf = (n: number) => `Task ${n} ${"goes on and on ".repeat((n * n) % 7)}`.trim();

/** Rows of one to three lines, all due on one day, which every list shows in this order. */
const tasks =
  (count: number, mark = "", suffix = ""): Seed =>
  (workspace) => {
    const lines = Array.from({ length: count }, (_, n) => mark + titleOf(n) + suffix);
    return addOutline(workspace, lines.join("\n"), null, "", (text) => ({ text, dueAt: "2027-03-12" }));
  };

const LIST = { role: "list" };

/** How far below the top of the list each row in view is, by its title's number. */
function rowsInView(phone: Phone): Map<string, number> {
  const list = phone.all(LIST)[0].rect;
  const rows = phone.all({ role: "listitem" }).map(({ text, rect }) => ({ text, top: rect.y - list.y, rect }));
  const inView = rows.filter(({ top, rect }) => top + rect.height > 0 && top < list.height);
  return new Map(inView.map(({ text, top }) => [text, top]));
}

/** Every row that stays in view must move by just the distance scrolled. */
async function expectSteady(phone: Phone, y: number, steps: number) {
  for (let step = 0; step < steps; step++) {
    const before = rowsInView(phone);
    await phone.scroll(LIST, { y }, 120);
    const moves = [...rowsInView(phone)].flatMap(([row, top]) => (before.has(row) ? before.get(row)! - top : []));
    expect({ step, stayed: moves.length > 0, jumps: moves.filter((move) => Math.abs(move - y) > 2) }).toEqual({
      step,
      stayed: true,
      jumps: [],
    });
  }
}

test.each([
  ["/", "", PLATFORMS[0]],
  ["/upcoming", "", PLATFORMS.at(-1)],
  ["/completed", "[x] ", PLATFORMS[0]],
])("%s scrolls steadily down, back up, and up from a place that it jumped to", async (address, mark, platform) => {
  const phone = await launch(address, { platform, seed: tasks(600, mark) });
  await expectSteady(phone, 400, 20);
  await expectSteady(phone, -400, 20);
  await phone.scroll(LIST, { y: 25_000 });
  await expectSteady(phone, -400, 10);
});

test("Show reaches a row far down, and rows that have moved above it leave scrolling steady", async () => {
  const phone = await launch("/keywords", { seed: tasks(900, "", " @work") });
  await phone.submit("Elevation of work", "9");
  await phone.tap({ role: "tab", name: "Tasks" });
  await quickAdd(phone, "Lowly @home");
  await phone.tap("Show");
  expect(phone.pathname).toBe("/");
  expect(phone.isInSight("Lowly @home")).toBe(true);

  await phone.hideKeyboard();
  await expectSteady(phone, -400, 8);
  await expectSteady(phone, 400, 6);
  await phone.inApp((core, { workspace }) => core.addOutline(workspace, "One @work\nTwo @work\nThree @work"));
  await expectSteady(phone, -400, 6);
});
