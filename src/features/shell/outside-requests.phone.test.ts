import { addTask } from "@/core";
import { launch, newPhone, PLATFORMS, type Seed } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

const RENT = "2027-03-11T08:00:00.000Z Pay rent: Due today";
const SUCCESS = 1;
const seed: Seed = (workspace) => addTask(workspace, { text: "Pay rent", dueAt: "2027-03-11" });

describe.each(PLATFORMS)("on %s", (platform) => {
  test("permission is asked for at the first reminder, and the schedule follows each edit", async () => {
    const phone = await launch("/", { platform });
    const { notifications } = phone;
    await quickAdd(phone, "Pay rent");
    expect(notifications.timesAsked).toBe(0);

    await phone.tap("Pay rent", "Due date", /^Tomorrow/);
    await phone.waitFor(() => expect(notifications.list()).toEqual([RENT]));
    await phone.submit("Task text", "Pay the rent");
    await phone.waitFor(() => expect(notifications.list()).toEqual([RENT.replace("Pay", "Pay the")]));
    await phone.tap("Complete");
    await phone.waitFor(() => expect(notifications.list()).toEqual([]));
    expect(notifications.timesAsked).toBe(1);
  });

  test("a link brings its whole text to quick-add, whether or not the app is running", async () => {
    const text = "Salt & pepper #errand https://example.org/a%2Fb?q=1+2";
    const phone = await launch(`/add?text=${encodeURIComponent(text)}`, { platform });
    expect((await phone.find("Add a task")).text).toBe(text);
    await phone.submit("Add a task");
    await phone.tap("More");
    await phone.openLink(`/add?text=${encodeURIComponent(`More ${text}`)}`);
    expect((await phone.find("Add a task")).text).toBe(`More ${text}`);
  });
});

test("a refusal breaks nothing, and Settings says what it means", async () => {
  const phone = await newPhone({ seed });
  phone.notifications.allows = false;
  await phone.relaunch();
  await phone.waitFor(() => expect(phone.notifications.timesAsked).toBe(1));
  await phone.relaunch("/settings");
  await phone.find(/Notifications are off for Updraft/);
  expect(phone.notifications.list()).toEqual([]);
});

async function withRentDue() {
  const phone = await launch("/", { seed });
  await phone.waitFor(() => expect(phone.notifications.list()).toEqual([RENT]));
  return phone;
}

test("a reminder that is late stays scheduled, and Settings turns the others off", async () => {
  const phone = await withRentDue();
  await quickAdd(phone, "Call Jo today 11am");
  await phone.waitFor(() => expect(phone.notifications.list()).toHaveLength(2));
  phone.device.now = Date.parse("2027-03-10T10:01:00Z");
  await phone.relaunch("/settings");
  await phone.tap({ role: "switch", name: "Reminders" });
  await phone.waitFor(() => expect(phone.notifications.list()).toEqual(["2027-03-10T10:00:00.000Z Call Jo: Due now"]));
});

test("Snooze on a reminder asks until when, and the new time rings", async () => {
  const phone = await withRentDue();
  await phone.tapNotification("Pay rent", "snooze");
  await phone.tap("Later today");
  const back = "2027-03-10T12:00:00.000Z Pay rent: Back from snooze";
  await phone.waitFor(() => expect(phone.notifications.list()).toContain(back));
});

test("a reminder that has rung is taken down when its task is done, and its Snooze then says so", async () => {
  const phone = await withRentDue();
  const shown = () => phone.notifications.shown(phone.device.now);
  phone.device.now = Date.parse("2027-03-11T09:00:00Z");
  await phone.relaunch();
  await phone.wait(3000);
  expect(shown()).toHaveLength(1);
  await phone.tap("Complete Pay rent");
  await phone.waitFor(() => expect(shown()).toEqual([]));
  await phone.tapNotification("Pay rent", "snooze");
  await phone.tap("Later today");
  await phone.find("That task is already done.");
});

test("from a cold start, a tap opens the task and Complete completes it, each once", async () => {
  const phone = await withRentDue();
  phone.kill();
  await phone.tapNotification("Pay rent");
  expect((await phone.find("Task text")).text).toBe("Pay rent");

  phone.kill();
  await phone.tapNotification("Pay rent", "complete");
  await phone.find("Undo");
  expect(phone.disk.sql("SELECT status FROM task")).toEqual([{ status: "done" }]);
  expect([phone.pathname, phone.notifications.lastResponse]).toEqual(["/", null]);
});

test("background work schedules reminders, with the app closed or beside it", async () => {
  const phone = await withRentDue();
  expect(await phone.runBackgroundTask("refresh")).toBe(SUCCESS);
  await quickAdd(phone, "The database is still open");
  expect(rowTexts(phone)).toContain("The database is still open");

  phone.kill();
  phone.notifications.scheduled.clear();
  expect(await phone.runBackgroundTask("refresh")).toBe(SUCCESS);
  expect(phone.notifications.list()).toEqual([RENT]);
});

test("the quick action brings up the keyboard for quick-add, from any screen and from a cold start", async () => {
  const phone = await launch("/settings");
  for (const leave of [() => {}, () => phone.kill()]) {
    leave();
    await phone.quickAction("add");
    expect(phone.pathname).toBe("/");
    expect(phone.app.keyboard.field === (await phone.find("Add a task")).view).toBe(true);
  }
});
