import { linkTokens } from "@/core";
import { newTask } from "@/core/domain/records/new-records";
import type { Task } from "@/core/domain/records/records";
import { launch, type Phone, type PhoneOptions, PLATFORMS } from "@test/phone";
import { storedTask } from "@test/phone/tasks";
import { NOW } from "@test/support/workspace";

const MILK = "Buy milk @home";
const stored = (phone: Phone) => storedTask(phone, "milk");
const typed = async (phone: Phone, name: string) => (await phone.find({ role: "textbox", name })).text;

const openEditor = (more: Partial<Task> = {}, options?: PhoneOptions) =>
  launch("/task/milk", {
    ...options,
    seed: (workspace) =>
      workspace.change("Seed", async (change) => {
        await linkTokens(change, [MILK]);
        await change.create("task", [{ ...newTask("milk", MILK, NOW), ...more }]);
      }),
  });

test("Save writes only the field that was changed, and goes back", async () => {
  const phone = await openEditor();
  await phone.fill("Notes", "Oat");
  await phone.tap("Save");
  expect(phone.pathname).toBe("/");
  const { notes, stamps } = await stored(phone);
  expect([notes, Object.keys(stamps).sort()]).toEqual(["Oat", ["deletedAt", "notes"]]);
});

test("an edit is saved when the app goes to the background, a subtask opens, or the screen is left", async () => {
  const phone = await openEditor();
  await phone.fill("Task text", "Buy tea ");
  await phone.setAppState("background");
  expect(await stored(phone)).toMatchObject({ text: "Buy tea" });
  await phone.setAppState("active");
  expect(await typed(phone, "Task text")).toBe("Buy tea ");

  await phone.submit("Add subtask", "Find the shop");
  await phone.fill("Notes", "Green");
  await phone.tap("Find the shop");
  expect(await stored(phone)).toMatchObject({ notes: "Green" });

  await phone.tap("Back");
  expect(await typed(phone, "Notes")).toBe("Green");
  await phone.fill("Notes", "Black");
  await (phone.device.platform === "ios" ? phone.swipeBack() : phone.hideKeyboard().then(() => phone.pressBack()));
  expect(await stored(phone)).toMatchObject({ notes: "Black" });
  expect(phone.disk.sql("SELECT * FROM textCopy")).toEqual([]);
});

test("on a full disk the edit stays in the form, and is offered again after a restart", async () => {
  const phone = await openEditor();
  phone.disk.full = true;
  await phone.fill("Notes", "Oat");
  await phone.tap("Save");
  await phone.find({ role: "alert", text: /Storage is full/ });
  expect(phone.pathname).toBe("/task/milk");

  await phone.relaunch();
  phone.disk.full = false;
  await phone.tap("Open task");
  expect(await typed(phone, "Notes")).toBe("Oat");
  await phone.tap("Save");
  expect(await stored(phone)).toMatchObject({ notes: "Oat" });
});

test("the notice of an unsaved edit goes when its task is opened another way", async () => {
  const phone = await openEditor();
  await phone.fill("Task text", "");
  await phone.tap("Back");
  await phone.find("Open task");
  await phone.openLink("updraft://task/milk");
  expect([await typed(phone, "Task text"), phone.has("Open task")]).toEqual(["", false]);
});

test("a change from elsewhere fills untouched fields, and the version that loses can be restored", async () => {
  const phone = await openEditor();
  await phone.fill("Notes", "Mine");
  await phone.inApp((core, { workspace }) => core.editTask(workspace, "milk", { text: "Buy bread", notes: "Theirs" }));
  expect([await typed(phone, "Task text"), await typed(phone, "Notes")]).toEqual(["Buy bread", "Mine"]);

  await phone.submit("Task text");
  await phone.find("Theirs");
  await phone.fill("Notes", "Mine, longer");
  await phone.tap("Restore");
  expect(await typed(phone, "Notes")).toBe("Theirs");
  await phone.find("Mine, longer");
  await phone.tap("Dismiss");
  expect(phone.has("Mine, longer")).toBe(false);
  expect(await stored(phone)).toMatchObject({ text: "Buy bread", notes: "Theirs" });
});

test("a task deleted during an edit stays deleted until Restore, which keeps the edit", async () => {
  const phone = await openEditor();
  await phone.fill("Notes", "Oat");
  await phone.inApp((core, { workspace }) => core.deleteTasks(workspace, ["milk"]));
  await phone.find(/In Recently deleted/);
  await phone.tap("Back");
  await phone.find({ role: "alert", text: /Restore it to keep your edit/ });
  await phone.tap("Open task", "Restore");
  expect(await stored(phone)).toMatchObject({ deletedAt: null, notes: "Oat" });
});

test("empty text stays beside its error, and holds back Complete", async () => {
  const phone = await openEditor();
  await phone.fill("Task text", " ");
  await phone.tap("Complete");
  await phone.find({ role: "alert", text: "A task needs some text." });
  expect(await stored(phone)).toMatchObject({ text: MILK, status: "open" });
});

test.each(PLATFORMS)("the pickers of %s set a day and a time, and another day keeps the time", async (platform) => {
  const phone = await openEditor({}, { platform });
  await phone.tap("Due date", "Pick a date and time…", "Add time");
  await phone.pickDate("Time", "2001-01-01T14:30:00+01:00");
  await phone.pickDate("Date", "2027-03-29T12:00:00+02:00");
  await phone.tap("Done");
  expect(await stored(phone)).toMatchObject({ dueAt: "2027-03-29T12:30:00.000Z" });
  await phone.tap(/^Due /, /^Tomorrow/);
  expect(await stored(phone)).toMatchObject({ dueAt: "2027-03-11T13:30:00.000Z" });
  await phone.tap(/^Due /, "Pick a date and time…", "Remove time", "Done");
  expect(await stored(phone)).toMatchObject({ dueAt: "2027-03-11" });
  await phone.tap("Snooze", "Next week");
  expect(await stored(phone)).toMatchObject({ snoozedUntil: Date.parse("2027-03-15T09:00:00+01:00") });
});

test("a day of the coming weeks is one tap, and days that have gone are not offered", async () => {
  const phone = await openEditor();
  const day = (date: string) => ({ role: "button", name: new RegExp(`, ${date}$`) });
  await phone.tap("Due date");
  expect([phone.has(day("March 9")), phone.has(day("March 10"))]).toEqual([false, true]);
  await phone.tap(day("April 4"));
  expect(await stored(phone)).toMatchObject({ dueAt: "2027-04-04" });
  await phone.tap("Snooze");
  expect([phone.has(day("March 10")), phone.has(day("March 11"))]).toEqual([false, true]);
  await phone.tap(day("March 28"));
  expect(await stored(phone)).toMatchObject({ snoozedUntil: Date.parse("2027-03-28T09:00:00+02:00") });
});

test("the score is explained term by term, and the adjustment can be reset", async () => {
  const phone = await openEditor({ dueAt: "2027-03-09", manualBias: -1.125, movedAt: NOW });
  expect([phone.has("5.9"), phone.has("5.875")]).toEqual([true, false]);
  await phone.tap("Why it ranks here");
  for (const term of ["@home elevation", "5.0", "+2.0", "−1.125", "5.875"]) await phone.find(term);
  await phone.tap("Reset your adjustment");
  expect(phone.all("7.0")).toHaveLength(2);
});

test("a done task can be reopened", async () => {
  const phone = await openEditor({ status: "done", completedAt: NOW });
  expect(phone.has("Why it ranks here")).toBe(false);
  await phone.tap("Reopen");
  expect(await stored(phone)).toMatchObject({ status: "open" });
});

test("a long press in Notes is left to the field, and subtasks can be dragged afterwards", async () => {
  const phone = await openEditor();
  for (const text of ["One", "Two"]) await phone.submit("Add subtask", text);
  await phone.hideKeyboard();
  const finger = await phone.touch("Notes");
  await phone.wait(1000);
  expect(finger.isTaken).toBe(false);
  finger.lift();

  await phone.drag("Two", { to: "One" });
  expect(phone.names(/^Complete (One|Two)$/)).toEqual(["Complete Two", "Complete One"]);
});

test("Save adds what is typed in Add subtask, and stays if that is refused", async () => {
  const phone = await openEditor();
  await phone.fill("Add subtask", "x".repeat(501));
  await phone.tap("Save");
  expect([phone.pathname, (await typed(phone, "Add subtask")).length]).toEqual(["/task/milk", 501]);
  await phone.fill("Add subtask", "Find the bottles");
  await phone.tap("Save");
  expect([phone.pathname, phone.has("Complete next subtask, Find the bottles")]).toEqual(["/", true]);
});

test("the header says where a task stands, and the fifth level offers no subtask", async () => {
  const phone = await openEditor();
  await phone.find({ role: "heading", name: "1st in Tasks" });
  for (const text of ["Two", "Three", "Four", "Five"]) {
    await phone.submit("Add subtask", text);
    await phone.hideKeyboard();
    await phone.tap({ role: "button", name: text });
  }
  await phone.find({ role: "heading", name: "1st subtask" });
  expect([await typed(phone, "Task text"), phone.has("Add subtask")]).toEqual(["Five", false]);
});

test("a box in the notes is ticked and saved by one tap", async () => {
  const phone = await openEditor({ notes: "- [ ] oat\n- [x] soy" });
  await phone.tap({ role: "checkbox", name: "oat" }, { role: "checkbox", name: "soy" });
  expect((await stored(phone)).notes).toBe("- [x] oat\n- [ ] soy");
});

test("notes show their Markdown until they are tapped, and their links open", async () => {
  const notes = "- **Oat** or <b>soy</b>\n- see [the shop](https://example.org/shop)";
  const phone = await openEditor({ notes });
  expect([phone.all("•").length, phone.has("Oat or <b>soy</b>")]).toEqual([2, true]);
  await phone.tap("the shop");
  expect(phone.device.openedUrls).toEqual(["https://example.org/shop"]);
  await phone.tap("Oat or <b>soy</b>");
  expect([phone.has("•"), await typed(phone, "Notes")]).toEqual([false, notes]);
});
