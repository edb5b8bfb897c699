import { addOutline, editTask } from "@/core";
import { launch } from "@test/phone";
import { elevations, rowTexts } from "@test/phone/tasks";
import { buyPro } from "@test/support/pro";

const openKeywords = (tasks: string) => launch("/keywords", { seed: (workspace) => addOutline(workspace, tasks) });

test("an elevation is saved by a button, since the keypad has no Enter, and stays if the disk is full", async () => {
  const phone = await openKeywords("Buy milk @home");
  await phone.find("1 / 10 tracked");

  phone.disk.full = true;
  await phone.fill("Elevation of home", "7,5");
  await phone.tap("Save elevation of home");
  await phone.find({ role: "alert", text: /Storage is full/ });
  expect((await phone.find("Elevation of home")).text).toBe("7,5");

  phone.disk.full = false;
  await phone.tap("Save elevation of home");
  await phone.find("@home matters more now");
  expect(await elevations(phone)).toEqual({ home: 7.5 });
});

test("at the free limit, tracking offers Pro and untracking frees a slot, while Pro has no limit", async () => {
  const phone = await openKeywords("@a @b @c @d @e @f @g @h @i @j @eleventh");
  await phone.tap("Options for @eleventh", "Track");
  await phone.find("Get Pro");
  await phone.tap("Close", "Options for @a", "Untrack");
  await phone.find("9 / 10 tracked");
  await phone.tap("Options for @eleventh", "Track");
  await phone.find("@eleventh, 1 task, tracked");
  await phone.tap("Options for @a", "Track", "Get Pro");
  expect(phone.pathname).toBe("/paywall");

  await phone.inApp((_, services) => buyPro(services));
  await phone.tap("Back", "Options for @a", "Track");
  await phone.find("11 tracked");
});

test("a merge is chosen from a list, confirmed and undone, and a row shows its tasks on the Task List", async () => {
  const phone = await openKeywords("Sweep @house\nCook @home\nWrite @work");
  await phone.tap("Options for @house", "Merge into…");
  await phone.fill("Find a keyword", "ho");
  await phone.tap("@home", "Merge");
  await phone.find("@home, 2 tasks, tracked");
  await phone.tap("Undo", "@house, 1 task, tracked");
  expect(rowTexts(phone)).toEqual(["Sweep @house"]);
});

test("an unused keyword is deleted, and one that completed tasks carry says why it is not", async () => {
  const phone = await launch("/keywords", {
    seed: async (workspace) => {
      const { ids } = await addOutline(workspace, "Once @unused\n[x] Done @old");
      await editTask(workspace, ids[0], { text: "Plain" });
    },
  });
  await phone.tap("Options for @old", "Delete");
  await phone.find(/written in 1 completed task/);
  await phone.tap("Keep it", "Options for @unused", "Delete");
  expect(phone.names(/^Elevation of/)).toEqual(["Elevation of old"]);
});

test("a keyword of 40 letters stays clear of its elevation on a small phone", async () => {
  const name = "w".repeat(40);
  const phone = await launch("/keywords", { size: "small", seed: (workspace) => addOutline(workspace, `Go @${name}`) });
  const [{ rect: words }, { rect: field }] = [
    await phone.find({ text: `@${name}` }),
    await phone.find(`Elevation of ${name}`),
  ];
  expect(words.x + words.width).toBeLessThanOrEqual(field.x);
});
