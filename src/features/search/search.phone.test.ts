import { addOutline } from "@/core";
import { launch, type Seed } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";
import { buyPro } from "@test/support/pro";

const [DISHES, STAMPS, BULBS] = ["Dishes @home", "Stamps #errand", "Bulbs @home #errand"];
const seed: Seed = (workspace) => addOutline(workspace, `${DISHES}\n${STAMPS}\n- [x] ${BULBS}`);

test("chips and typed tokens narrow the results alike", async () => {
  const phone = await launch("/search", { seed });
  expect(rowTexts(phone)).toEqual([DISHES, STAMPS, BULBS]);
  await phone.type("Search", "#errand");
  expect(rowTexts(phone)).toEqual([STAMPS, BULBS]);
  await phone.tap("Done");
  expect(rowTexts(phone)).toEqual([BULBS]);
  await phone.tap("Overdue", "Clear search");
  expect(rowTexts(phone)).toEqual([DISHES, STAMPS, BULBS]);
});

test("a half-typed keyword is offered, and its tasks show meanwhile", async () => {
  const phone = await launch("/search?q=%40ho&status=open,nonsense", { seed });
  expect(rowTexts(phone)).toEqual([DISHES]);
  await phone.tap({ text: "@home", within: "Suggestions" });
  expect((await phone.find({ role: "checkbox", name: "@home" })).checked).toBe(true);
});

test("a view's name stays in the dialog until it is saved", async () => {
  const phone = await launch("/search?tag=errand", { seed: (_, services) => buyPro(services) });
  await phone.tap("Save as view");
  await phone.fill("Name", "Errands");
  phone.disk.full = true;
  await phone.tap("Save");
  await phone.find({ role: "alert", text: /full/i });
  phone.disk.full = false;
  await phone.tap("Save");
  await phone.find("View saved");
  const views = await phone.inApp((core, { workspace }) => workspace.read(core.viewsQuery.run));
  expect(views).toMatchObject([{ name: "Errands", filter: { tagIds: ["errand"] } }]);
});
