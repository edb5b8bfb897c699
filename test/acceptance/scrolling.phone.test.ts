import { addOutline } from "@/core";
import { launch, type Phone, PLATFORMS, type Seed } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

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

test("a row that is let go exactly in its new place is moved there", async () => {
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, "One\nTwo\nThree") });
  const places = [...rowsInView(phone).values()];
  const finger = await phone.touch("Three");
  await phone.wait();
  for (let y = places[2]; y > places[0]; y--) await finger.moveBy({ y: -1 });
  finger.lift();
  await phone.find(/Moved to the top/);
  await phone.wait();
  expect(rowTexts(phone)).toEqual(["Three", "One", "Two"]);
  expect([...rowsInView(phone).values()]).toEqual(places);
});

test("a row held at the edge stays under the finger while the list scrolls for several screens", async () => {
  const phone = await launch("/", { seed: tasks(200) });
  // Past the first rows, which a list always keeps drawn.
  await expectSteady(phone, 400, 6);
  const finger = await phone.touch({ role: "button", name: /^Task 28\b/ });
  await phone.wait();
  const { y, height } = phone.all(LIST)[0].rect;
  await finger.moveBy({ y: y + height - 10 - finger.point.y });
  await phone.waitFor(() => expect(phone.all(LIST)[0].view.scroll.y).toBeGreaterThan(5000), 30_000);
  await finger.moveBy({ y: -height / 2 });
  await phone.wait();
  const { rect } = await phone.find({ role: "listitem", text: /^Task 28/ });
  expect(Math.abs(rect.y + rect.height / 2 - finger.point.y)).toBeLessThan(rect.height / 2);
  finger.lift();

  const place = Number(/\d+/.exec((await phone.find(/^Moved to \d+/)).text));
  await phone.wait();
  expect(place).toBeGreaterThan(45);
  expect(rowTexts(phone).join()).toContain([place - 1, 28, place].map(titleOf).join());
  expect(phone.isInSight({ role: "button", name: /^Task 28\b/ })).toBe(true);
});
