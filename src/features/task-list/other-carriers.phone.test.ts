import { addOutline, snoozeTasks } from "@/core";
import { launch } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";

test("a keyword shows all the tasks that Keywords counts for it", async () => {
  const phone = await launch("/keywords", {
    seed: async (workspace) => {
      const { ids } = await addOutline(workspace, "Gran @phone\nMove\n  Bank @phone\n  Gas @phone\n- [x] Vet @phone");
      await snoozeTasks(workspace, ids.slice(0, 1), Date.parse("2027-03-13T08:00Z"));
    },
  });
  await phone.tap(/^@phone, 3 tasks/, "1 completed");
  expect(rowTexts(phone)).toEqual(["Bank @phone", "Gas @phone", "Gran @phone", "Vet @phone"]);
  expect(phone.has(/^Nothing on your list/)).toBe(false);
  await phone.relaunch("/?keyword=unused");
  await phone.find(/^Nothing on your list has @unused/);
});
