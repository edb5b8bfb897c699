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

test("a keyword is excluded by typing, and a tag by its chip", async () => {
  const phone = await launch("/search", { seed });
  await phone.submit("Search", "-@ho");
  expect(rowTexts(phone)).toEqual([STAMPS]);
  await phone.tap("Not @home", "Not a tag", { text: "#errand", within: "Suggestions" });
  expect(rowTexts(phone)).toEqual([DISHES]);
});

test("a name that notes have is not taken for the start of a longer one", async () => {
  const phone = await launch("/search", { seed });
  await phone.inApp((core, { workspace }) => core.addTask(workspace, { text: "Printer", notes: "It shows #err" }));
  await phone.submit("Search", "#err");
  expect(rowTexts(phone)).toEqual(["Printer"]);
});

test("a task that a filter or an edit hides leaves the selection", async () => {
  const phone = await launch("/search", { seed });
  await phone.tap(`Actions for ${DISHES}`, "Select", "More actions", "Select all", {
    role: "checkbox",
    name: "#errand",
  });
  await phone.find("2 selected");
  const [{ id }] = phone.disk.sql("SELECT id FROM task WHERE status = 'done'") as [{ id: string }];
  await phone.inApp((core, { workspace }) => core.editTask(workspace, id, { text: "Bulbs" }));
  await phone.find("1 selected");
  await phone.tap("More actions", "Delete", "Delete", "Clear search");
  expect(rowTexts(phone)).toEqual([DISHES, "Bulbs"]);
});

test.each(["/search", "/"])("the chosen keyword at %s follows a rename, and its undo", async (path) => {
  const phone = await launch(`${path}?keyword=home&status=open`, { seed });
  await phone.inApp((core, { workspace }) => core.renameKeyword(workspace, "home", "house"));
  await phone.wait();
  expect([rowTexts(phone), phone.has("@home")]).toEqual([["Dishes @house"], false]);
  await phone.inApp((_, { workspace }) => workspace.undo());
  await phone.wait();
  expect([rowTexts(phone), phone.has("@house")]).toEqual([[DISHES], false]);
});

test("the magnifier brings up the keyboard, and a link to a search does not", async () => {
  const phone = await launch("/", { seed });
  await phone.tap("Search");
  expect(phone.app.keyboard.height).toBeGreaterThan(0);
  await phone.relaunch("/search?tag=errand");
  expect(phone.app.keyboard.height).toBe(0);
});
