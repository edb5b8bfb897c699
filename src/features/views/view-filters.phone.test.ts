import { addTask, saveView } from "@/core";
import { NO_FILTER } from "@/core/domain/records/filter";
import { launch, type Seed } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";
import { buyPro } from "@test/support/pro";

const seed: Seed = async (workspace, services) => {
  await buyPro(services);
  await saveView(workspace, "Everything", NO_FILTER);
  for (const [text, dueAt] of Object.entries({ Late: "2027-03-08", Now: "2027-03-10", Soon: "2027-03-12" }))
    await addTask(workspace, { text, dueAt });
};

test("a view of what is overdue or due today gives that date to a task that has none", async () => {
  const phone = await launch("/search", { seed });
  await phone.tap(...["Overdue", "Today"].map((name) => ({ role: "checkbox", name })), "Save as view");
  await phone.submit("Name", "everything");
  await phone.find({ role: "alert", text: /already have a view/ });
  await phone.submit("Name", "Pressing");
  await phone.tap({ role: "button", name: "Open" });
  await quickAdd(phone, "Milk", "Vet tomorrow", "Eggs\n  Six\nTea");
  expect(rowTexts(phone).sort()).toEqual(["Eggs", "Late", "Milk", "Now", "Tea"]);
});

test("a view with no filter opens in Search as that, whatever was searched before", async () => {
  const phone = await launch("/search?q=late", { seed, size: "tablet" });
  expect(rowTexts(phone)).toEqual(["Late"]);
  await phone.openLink("/views");
  await phone.tap("Actions for Everything", "Open in Search");
  expect(rowTexts(phone)).toHaveLength(3);
});
