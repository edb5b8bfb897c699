import { addOutline } from "@/core";
import { launch } from "@test/phone";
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
