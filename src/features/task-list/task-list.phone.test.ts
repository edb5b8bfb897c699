import { addOutline, addTask } from "@/core";
import { launch } from "@test/phone";
import { elevations, quickAdd, rowTexts } from "@test/phone/tasks";

const listWith = (...lines: string[]) => launch("/", { seed: (workspace) => addOutline(workspace, lines.join("\n")) });

test("a drag teaches and holds, also among rows of several heights after an insert", async () => {
  const long = `@work report ${"with a long title ".repeat(8)}`.trim();
  const phone = await listWith(long, "  a subtask", "@home dishes");
  await phone.inApp(async (core, { workspace }) => {
    await core.setElevation(workspace, "work", 7);
    await core.setElevation(workspace, "home", 3);
  });
  await quickAdd(phone, "@work slides");
  await phone.hideKeyboard();
  expect(rowTexts(phone)).toEqual(["@work slides", long, "@home dishes"]);

  await phone.drag("@home dishes", { to: "@work slides" });
  expect(phone.names({ role: "status" })).toEqual([expect.stringMatching(/^@home matters more now/)]);
  expect(rowTexts(phone)).toEqual(["@home dishes", "@work slides", long]);
  expect(await elevations(phone)).toMatchObject({ home: 4.025 });
  expect(phone.device.haptics).not.toEqual([]);
  await phone.tap("Undo");
  expect(rowTexts(phone)).toEqual(["@work slides", long, "@home dishes"]);
});

test("a swipe right completes, a swipe left snoozes, and a short one does nothing", async () => {
  const phone = await listWith("Keep", "Finish", "Postpone");
  await phone.swipe("Keep", { x: 30 });
  await phone.swipe("Finish", { x: 120 });
  expect(rowTexts(phone)).toEqual(["Keep", "Postpone"]);
  await phone.swipe("Postpone", { x: -120 });
  await phone.tap(/^Tomorrow/);
  expect(rowTexts(phone)).toEqual(["Keep"]);
});

test("an eleventh keyword can take another's slot", async () => {
  const phone = await listWith(...Array.from({ length: 10 }, (_, n) => `Task @k${n}`));
  await quickAdd(phone, "One more @eleventh");
  await phone.tap("Track instead of…", { role: "button", name: "@k3 1 task" });
  const tracked = await elevations(phone);
  expect(["eleventh" in tracked, "k3" in tracked]).toEqual([true, false]);
});

test("a failed write shows an error and keeps the text", async () => {
  const phone = await launch("/");
  phone.disk.full = true;
  await quickAdd(phone, "Precious words");
  await phone.find({ role: "alert", text: /Storage is full/ });
  expect((await phone.find("Add a task")).text).toBe("Precious words");
  expect(rowTexts(phone)).toEqual([]);
});

test("a screen reader can move, snooze and complete a row, and hears where it went", async () => {
  const phone = await listWith("One", "Two", "Three");
  const labels = (await phone.find("Three")).actions.map(({ label }) => label);
  expect(labels).toEqual(expect.arrayContaining(["Complete", "Snooze", "Move up", "Move down"]));
  await phone.accessibilityAction("Three", "Move up");
  await phone.find({ role: "status", text: /^Moved to 2nd/ });
  expect(rowTexts(phone)).toEqual(["One", "Three", "Two"]);
});

test("an overdue subtask is named above the list, and rescheduled from Today", async () => {
  const phone = await launch("/", {
    seed: async (workspace) => {
      const { id } = await addTask(workspace, { text: "Plan the move @home" });
      await addTask(workspace, { text: "Sign lease", parentId: id, dueAt: "2027-03-09" });
    },
  });
  await phone.find("Subtask overdue");
  await phone.tap("Due next: Sign lease, Yesterday", "List options", "Reschedule all overdue", "Tomorrow");
  await phone.find(/^Sign lease, .*Due tomorrow/);
});

test("several tasks are selected and changed as one undo step", async () => {
  const phone = await listWith("One", "Two", "Three");
  await phone.tap("Actions for One", "Select", "Select Three", "More actions", "Add a keyword or tag");
  await phone.fill("@keyword or #tag", "@home");
  await phone.tap({ role: "button", name: /^@home/ });
  expect(rowTexts(phone)).toEqual(["One @home", "Three @home", "Two"]);
  await phone.tap("Undo");
  expect(rowTexts(phone)).toEqual(["One", "Two", "Three"]);
});

test("a link in a title opens", async () => {
  const phone = await listWith("Read https://example.org/guide.");
  await phone.tap("example.org/guide");
  expect([phone.device.openedUrls, phone.pathname]).toEqual([["https://example.org/guide"], "/"]);
});

test("a Markdown link in a title shows by its name, and is stored as typed", async () => {
  const text = "Read [the guide](https://example.org/guide)";
  const phone = await listWith(text);
  await phone.find({ text: "Read the guide" });
  await phone.tap("the guide");
  expect([phone.device.openedUrls, rowTexts(phone)]).toEqual([["https://example.org/guide"], [text]]);
});

test("one banner shows at a time, and the next takes its place", async () => {
  const phone = await listWith(
    ...Array.from({ length: 40 }, (_, n) => `Task ${n} @k${n % 6}`),
    "Sail @someday",
    "Loose",
  );
  await quickAdd(phone, "Pay rent today @k1");
  await phone.hideKeyboard();
  const banners = [/^Fold @someday/, /^Which keywords/, /^Due next/, /not ranked yet$/, /^Hold and drag/];
  const answers = ["No thanks", "No thanks", "Complete Pay rent @k1", "Not now", "Hide this hint"];
  for (const [index, answer] of answers.entries()) {
    expect(banners.filter((banner) => phone.has(banner) && phone.isInSight(banner))).toEqual([banners[index]]);
    await phone.tap(answer);
  }
});

test("a question that is ignored for a day no longer hides what is due next", async () => {
  const phone = await launch("/");
  await quickAdd(phone, "Pay rent @home tomorrow", "Italian @someday");
  expect([phone.has("Park"), phone.has(/^Due next/)]).toEqual([true, false]);
  await phone.comeBack({ now: "2027-03-11T08:00:00+01:00" });
  expect([phone.has("Park"), phone.has(/^Due next: Pay rent/)]).toEqual([true, true]);
});
