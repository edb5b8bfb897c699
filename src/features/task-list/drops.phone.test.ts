import { addOutline } from "@/core";
import { launch } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";

const LINES = ["Weed @garden", "Dishes @home", "Mail @work", "Report @work"];
const open = () => launch("/", { seed: (workspace) => addOutline(workspace, LINES.join("\n")) });

test("the list stays as it was dropped for a beat, and then re-sorts around the dropped row", async () => {
  const phone = await open();
  const [from, to] = [await phone.find("Complete Mail @work"), await phone.find("Complete Dishes @home")];
  const finger = await phone.touch("Mail @work");
  await phone.wait();
  await finger.moveBy({ y: to.rect.y - from.rect.y });
  await phone.wait(100);
  finger.lift();
  await phone.wait(400);
  expect(phone.has(/@work now ranks above @home/)).toBe(true);
  expect(rowTexts(phone)).toEqual(["Weed @garden", "Mail @work", "Dishes @home", "Report @work"]);
  await phone.wait();
  expect(rowTexts(phone)).toEqual(["Report @work", "Mail @work", "Weed @garden", "Dishes @home"]);
  await phone.tap("Only this task");
  expect(rowTexts(phone)).toEqual(["Weed @garden", "Mail @work", "Dishes @home", "Report @work"]);
});

test("a dragged task that stands against its keyword can be let follow", async () => {
  const phone = await open();
  await phone.drag("Dishes @home", { to: "Weed @garden" });
  await phone.tap("Keywords");
  await phone.submit("Elevation of home", "1");
  await phone.find(/1 task that you moved stays where you put it/);
  await phone.tap("Let it follow", "Tasks");
  expect(rowTexts(phone).at(-1)).toBe("Dishes @home");
});

test("a dropped row stays where it is on screen when taller rows come above it", async () => {
  const chores = Array.from({ length: 20 }, (_, n) => `Chore ${n} @home`);
  const tall = `Report @work ${"with a long title ".repeat(6)}`;
  const lines = ["Weed @garden", "Dishes @home", "Mail @work", tall, ...chores];
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, lines.join("\n")) });
  const { y } = (await phone.find("Complete Dishes @home")).rect;
  await phone.drag("Mail @work", { to: "Dishes @home" });
  await phone.wait();
  expect(rowTexts(phone).slice(0, 2)).toEqual([tall.trim(), "Mail @work"]);
  expect((await phone.find("Complete Mail @work")).rect.y).toBeCloseTo(y, 0);
});
