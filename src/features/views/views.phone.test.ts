import { addOutline, saveView } from "@/core";
import { NO_FILTER } from "@/core/domain/records/filter";
import { launch, type Seed } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";
import { buyPro, lapse } from "@test/support/pro";

const seed: Seed = async (workspace, services) => {
  await buyPro(services);
  await addOutline(workspace, "Bank #errand\nStamps #errand\nTrip\n  Map #errand\n- [x] Bulbs #errand");
  await saveView(workspace, "Errands", { ...NO_FILTER, tagIds: ["errand"] });
  await saveView(workspace, "Finished", { ...NO_FILTER, status: ["done"] });
};
const errands = (...titles: string[]) => titles.map((title) => `${title} #errand`);

test("with no views, it says to save one from Search", async () => {
  const phone = await launch("/views");
  await phone.tap("Go to Search");
  expect(phone.pathname).toBe("/search");
});

test("a view shows what Search showed, and a task dropped below the ranked ones goes to their end", async () => {
  const phone = await launch("/views", { seed });
  await phone.tap(/^Finished/);
  expect(rowTexts(phone)).toEqual(errands("Bulbs"));
  await phone.tap("Back", /^Errands/);
  expect(rowTexts(phone)).toEqual(errands("Bank", "Stamps", "Map", "Bulbs"));

  await phone.drag("Bank #errand", { to: /^Map #errand/ });
  await phone.find("Moved to 2nd");
  expect(rowTexts(phone)).toEqual(errands("Stamps", "Bank", "Map", "Bulbs"));
});

test("a view is moved, renamed and deleted from its menu", async () => {
  const phone = await launch("/views", { seed });
  const views = () => phone.names(/^Actions for/).map((name) => name.replace("Actions for ", ""));
  await phone.tap("Actions for Finished", "Move up", "Actions for Errands", "Rename");
  await phone.submit("Name", "Town");
  expect(views()).toEqual(["Finished", "Town"]);
  await phone.tap("Actions for Finished", "Delete view");
  expect(views()).toEqual(["Town"]);
});

test("quick-add makes no task or draft of a view's own tag, and Back never returns to a deleted view", async () => {
  const phone = await launch("/more", { seed });
  await phone.tap("Saved views", /^Errands/);
  await phone.submit("Add a task");
  await phone.tap("View actions", "Delete view");
  await phone.find({ role: "heading", name: "Saved views" });
  await phone.tap("Back");
  await phone.find({ role: "heading", name: "More" });
  await phone.relaunch();
  expect([rowTexts(phone).length, (await phone.find("Add a task")).text]).toEqual([3, ""]);
});

test("after a lapse the views stay, and offer no change", async () => {
  const phone = await launch("/views", { seed });
  await phone.inApp((_, services) => lapse(services));
  await phone.find("Views are read-only without Pro.");
  await phone.tap("Actions for Errands");
  expect(phone.names({ role: "button" })).toEqual(["Open in Search", "Share list as text", "Close"]);
});
