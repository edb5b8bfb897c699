import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, eventsOf, refusal } from "@test/support/contents";
import { type Device, openDevice } from "@test/support/workspace";

import { addOutline, addTask } from "./add-tasks";
import { completeTasks } from "./completion";
import { deleteTasks } from "./deletion";
import { tagNamesQuery } from "../keywords/queries";

let device: Device;
beforeEach(async () => void (device = await openDevice()));
afterEach(() => expectCachesRight(device));

const keywordNames = () => [...device.workspace.database.keywords.byName.keys()];

describe("adding", () => {
  test("stores the text as typed, with its keyword at 5, its tag and an event", async () => {
    await device.add("  Buy milk @Home #Errand ");
    expect(await device.rows()).toMatchObject([{ text: "Buy milk @Home #Errand", score: 5_000_000 }]);
    expect(device.keyword("home")).toMatchObject({ elevation: 5, tracked: true });
    expect(await device.ask(tagNamesQuery)).toEqual(["errand"]);
    expect(await eventsOf(device)).toEqual(["created"]);
  });

  test("addresses, links and language names spend no keyword slot and lose no letter", async () => {
    const texts = [
      "Send the form to desk@example.org @admin",
      "Port the F# and C# 12 samples #study",
      "Read https://example.org/@docs/guide#setup @learn",
      "Полить цветы @дача",
    ];
    for (const text of texts) await device.add(text);
    expect((await device.texts()).sort()).toEqual(texts.sort());
    expect(keywordNames()).toEqual(["admin", "learn", "дача"]);
    expect(await device.ask(tagNamesQuery)).toEqual(["study"]);
  });

  test.each([`{"a":1}`, "007", "null", `'); DROP TABLE task; --`, `back\\slash "@__proto__" #123`, "🌱".repeat(500)])(
    "text stays text: %.40s",
    async (text) => {
      expect(await device.task(await device.add(text, { notes: text }))).toMatchObject({ text, notes: text });
    },
  );

  test.each([
    [{ text: " \n " }, "needs some text", "text"],
    [{ text: `@new ${"a".repeat(498)}` }, "3 characters too long", "text"],
    [{ text: "@new", notes: "a".repeat(5001) }, "5,000 characters", "notes"],
    [{ text: "@new", dueAt: "2027-02-30" }, "not a real date", "dueAt"],
  ])("bad input %# is refused, and writes nothing", async (input, message, field) => {
    const before = await contentsOf(device);
    await expect(addTask(device.workspace, input)).rejects.toEqual(refusal(message, field));
    expect(await contentsOf(device)).toEqual(before);
  });

  test("twenty lines in one millisecond arrive once each, newest first", async () => {
    const texts = Array.from({ length: 20 }, (_, line) => `Line ${line} @home`);
    await Promise.all(texts.map((text) => device.add(text)));
    expect(await device.texts()).toEqual(texts.reverse());
  });

  test("ties go to the earlier due date, and then to the newer task", async () => {
    await device.add("old");
    await device.add("Friday", { dueAt: "2027-03-12" });
    await device.add("Thursday", { dueAt: "2027-03-11" });
    await device.add("Friday too", { dueAt: "2027-03-12" });
    await device.add("new");
    expect(await device.texts()).toEqual(["Thursday", "Friday too", "Friday", "new", "old"]);
  });
});

describe("subtasks", () => {
  const fiveLevels = async () => (await addOutline(device.workspace, "1\n 2\n  3\n   4\n    5")).ids;

  test("a sixth level is refused", async () => {
    const ids = await fiveLevels();
    await device.add("5 too", { parentId: ids[3] });
    await expect(device.add("6", { parentId: ids[4] })).rejects.toEqual(refusal("5 levels", "text"));
  });

  test("done ancestors count towards the depth, since adding reopens them", async () => {
    const ids = await fiveLevels();
    await completeTasks(device.workspace, [ids[0]!], "keep");
    await expect(device.add("6", { parentId: ids[4] })).rejects.toEqual(refusal("5 levels"));
    await expect(addOutline(device.workspace, "5\n 6", ids[3])).rejects.toEqual(refusal("5 levels"));
    expect(await device.texts()).toEqual(["2"]);
  });

  test("adding one reopens every ancestor", async () => {
    const ids = await fiveLevels();
    await completeTasks(device.workspace, [ids[0]!]);
    await device.add("new", { parentId: ids[1] });
    expect(await device.texts()).toEqual(["1"]);
    expect(await device.rows(ids[0])).toMatchObject([{ text: "2", subtasks: { done: 1, total: 2 } }]);
  });

  test("a deleted task takes none", async () => {
    const parentId = await device.add("Gone");
    await deleteTasks(device.workspace, [parentId]);
    await expect(device.add("Orphan", { parentId })).rejects.toEqual(refusal("deleted"));
  });
});

describe("pasting", () => {
  test("keeps the written order and nesting, and an unticked line keeps its parent open", async () => {
    const { ids } = await addOutline(
      device.workspace,
      "- [x] Trip\n  - [ ] Pack\n  - Book\n  - [x] Save\nCall\n[x] Old",
    );
    expect(await device.rows()).toMatchObject([{ text: "Trip", subtasks: { done: 1, total: 3 } }, { text: "Call" }]);
    expect(await device.texts(ids[0])).toEqual(["Pack", "Book"]);
  });

  test("one bad line refuses them all, and is named", async () => {
    const pasted = `Fine @new\n\n${"a".repeat(501)}`;
    await expect(addOutline(device.workspace, pasted)).rejects.toEqual(refusal("Line 3:", "text"));
    expect([await device.texts(), keywordNames()]).toEqual([[], []]);
  });

  test("a tree that spans batches stays whole", async () => {
    const { ids } = await addOutline(device.workspace, `Parent\n${" Child @home\n".repeat(2100)}`);
    expect(await device.rows()).toMatchObject([{ id: ids[0], subtasks: { total: 2100 } }]);
  });
});
