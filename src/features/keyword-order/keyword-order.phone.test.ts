import { addOutline } from "@/core";
import { launch } from "@test/phone";
import { elevations } from "@test/phone/tasks";

test("the quick start is offered once, sets elevations, and Keywords shows the rise and its history", async () => {
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, "@a\n@b\n@c\n@d") });
  await phone.tap("Put in order", "Move @b up");
  await phone.drag("@d", { to: "@b" });
  await phone.tap("Use this order");
  expect(await elevations(phone)).toEqual({ d: 8, b: 6, a: 4, c: 2 });

  await phone.relaunch("/keywords");
  await phone.find("@d, 1 task, tracked, up 3.0 this week");
  await phone.find("Put keywords in order");
  await phone.tap("Options for @d", "History");
  await phone.find("5.0 → 8.0");
});

test("a drag by the grip starts at once, and a tap on it moves nothing", async () => {
  const phone = await launch("/keyword-order", { seed: (workspace) => addOutline(workspace, "@a\n@b\n@c\n@d") });
  const gripOf = (text: RegExp) => ({ testID: "grip", within: { role: "listitem", text } });
  await phone.tap(gripOf(/@d/));
  await phone.swipe(gripOf(/@a/), { y: 90 });
  await phone.tap("Use this order");
  expect(await elevations(phone)).toEqual({ b: 8, c: 6, a: 4, d: 2 });
  // With nothing to go back to, the Task List takes this screen's place.
  await phone.find({ role: "heading", name: "Tasks" });
});
