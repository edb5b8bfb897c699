import { addOutline } from "@/core";
import { launch, PLATFORMS } from "@test/phone";
import { quickAdd } from "@test/phone/tasks";

test("with large text, a next subtask stays within its row, and quick-add above the keyboard", async () => {
  const phone = await launch("/", {
    size: "small",
    fontScale: 1.4,
    seed: (workspace) => addOutline(workspace, "Move @home\n  Pack"),
  });
  const [row, next] = [await phone.find({ role: "listitem" }), await phone.find("Complete next subtask, Pack")];
  expect(Math.floor(next.rect.y + next.rect.height)).toBeLessThanOrEqual(row.rect.y + row.rect.height);

  await quickAdd(phone, "Call dentist tomorrow 3pm");
  await phone.fill("Add a task", "Renew the passport friday 3pm @ho");
  expect([phone.isInSight("Add a task"), phone.isInSight(/^Fri, Mar 12/)]).toEqual([true, true]);
});

test("with large text, the buttons of a toast or a banner go below its words", async () => {
  const phone = await launch("/", {
    size: "small",
    fontScale: 1.6,
    seed: (workspace) => addOutline(workspace, "Cook @home\nItalian @someday"),
  });
  await phone.accessibilityAction({ role: "button", name: "Italian @someday" }, "Move up");
  for (const words of [{ role: "status" }, /^Fold @someday/])
    expect((await phone.find(words)).rect.width).toBeGreaterThan(240);
  expect(phone.isInSight("Only this task")).toBe(true);
});

test("above the keyboard, a newcomer sees what to type, and then their tasks", async () => {
  const phone = await launch("/", { size: "small" });
  await phone.tap("Add a task");
  expect(phone.isInSight(/^No tasks yet/)).toBe(true);
  await quickAdd(phone, "Call dentist tomorrow", "Buy milk");
  expect([phone.isInSight("Complete Call dentist"), phone.isInSight("Complete Buy milk")]).toEqual([true, true]);
  await quickAdd(phone, "Report @work", "Read");
  expect([phone.isInSight("Show"), phone.isInSight("Complete Read")]).toEqual([true, true]);
});

test.each(PLATFORMS)("Add subtask stays in sight as subtasks are added on %s", async (platform) => {
  const phone = await launch("/", { platform, size: "small", seed: (workspace) => addOutline(workspace, "Pack") });
  await phone.tap({ role: "button", name: "Pack" });
  for (const text of ["Passport", "Charger"]) {
    await phone.submit("Add subtask", text);
    expect(phone.isInSight("Add subtask")).toBe(true);
  }
});
