import { addOutline } from "@/core";
import { launch, type PhoneOptions, PLATFORMS } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";
import { buyPro } from "@test/support/pro";

const TODO_TXT = `(A) 2027-03-01 Renew the passport +travel due:2027-03-20
Water the fern @home
x 2027-03-09 2027-03-02 Post the parcel @errands
Sort the photos
`;

describe.each(PLATFORMS)("on %s", (platform) => {
  const install = (options?: PhoneOptions) => launch("/", { platform, ...options });

  test("acceptance check 1: a typed task appears, and its keyword starts at 5.0", async () => {
    const phone = await install();
    await phone.find("No tasks yet — type one below, e.g. 'Call plumber @home'.");
    await phone.type("Add a task", "Buy milk @home");
    await phone.submit("Add a task");
    expect(rowTexts(phone)).toEqual(["Buy milk @home"]);
    expect((await phone.find("Add a task")).text).toBe("");
    expect(phone.isInSight("Add a task")).toBe(true);
    await phone.tap("Keywords");
    expect((await phone.find("Elevation of home")).text).toBe("5.0");
  });

  test("acceptance checks 2 and 3: elevations rank the list, and a drag teaches and holds", async () => {
    const phone = await install();
    await quickAdd(phone, "@work report", "@home dishes");
    await phone.tap("Keywords");
    await phone.submit("Elevation of work", "7");
    await phone.submit("Elevation of home", "3");
    await phone.tap("Tasks");
    expect(rowTexts(phone)).toEqual(["@work report", "@home dishes"]);

    await phone.drag("@home dishes", { to: "@work report" });
    expect(rowTexts(phone)).toEqual(["@home dishes", "@work report"]);
    expect(phone.disk.sql("SELECT elevation FROM keyword WHERE name = 'home'")).toEqual([{ elevation: 4.025 }]);
    await phone.relaunch();
    expect(rowTexts(phone)).toEqual(["@home dishes", "@work report"]);
  });

  test("acceptance check 4: an eleventh keyword is saved untracked, with a Pro toast", async () => {
    const phone = await install();
    await quickAdd(phone, "Ten @a @b @c @d @e @f @g @h @i @j", "One more @eleventh");
    await phone.find(/@eleventh is not tracked.*Pro/);
    expect(rowTexts(phone)).toContain("One more @eleventh");
    await phone.tap("Keywords");
    await phone.find(/^@eleventh, 1 task, (untracked|not tracked)/);
  });

  test("acceptance check 5: a snoozed task leaves the list for Upcoming, and comes back", async () => {
    const phone = await install();
    await quickAdd(phone, "Call Jo");
    await phone.swipe("Call Jo", { x: -120 });
    await phone.tap(/^Tomorrow/);
    expect(rowTexts(phone)).toEqual([]);
    await phone.tap("Upcoming");
    expect(phone.names({ role: "heading" })).toEqual(["Upcoming", "Tomorrow"]);
    await phone.find(/^Call Jo.*9(:00)? ?AM/i);

    await phone.comeBack({ now: "2027-03-11T09:00:00+01:00" });
    await phone.tap("Tasks");
    expect(rowTexts(phone)).toEqual(["Call Jo"]);
  });

  test("acceptance check 6: a parent is completed with its subtasks", async () => {
    const phone = await install({ seed: (workspace) => addOutline(workspace, "Move house\n  Pack\n  Clean") });
    await phone.tap("Complete Move house", "Complete all");
    await phone.find("3 tasks completed");
    expect(rowTexts(phone)).toEqual([]);
    await phone.tap("More", "Completed");
    expect(rowTexts(phone).sort()).toEqual(["Clean", "Move house", "Pack"]);
  });

  test("acceptance check 7: without Pro, Save as view opens the Paywall and saves nothing", async () => {
    const phone = await install({ seed: (workspace) => addOutline(workspace, "Stamps #errand") });
    await phone.tap("Search");
    await phone.fill("Search", "#errand");
    await phone.tap("Save as view");
    expect(phone.pathname).toBe("/paywall");
    expect(await phone.inApp((core, { workspace }) => workspace.read(core.viewsQuery.run))).toHaveLength(0);
  });

  test("acceptance checks 8 and 11: a saved view shows what matches, and the export holds everything", async () => {
    const phone = await install({ seed: (_, services) => buyPro(services) });
    await quickAdd(phone, "Stamps #errand", "Dishes @home");
    await phone.tap("Search");
    await phone.fill("Search", "#errand");
    await phone.tap("Save as view");
    await phone.submit("Name", "Errands");
    await phone.relaunch();
    await phone.tap("More", "Saved views", /^Errands/);
    expect(rowTexts(phone)).toEqual(["Stamps #errand"]);

    await phone.tap("More", "Settings", "Export JSON");
    const { tasks, keywords, tags, savedViews } = JSON.parse(phone.device.sharedFiles[0].text);
    expect(tasks.map(({ text }) => text).sort()).toEqual(["Dishes @home", "Stamps #errand"]);
    expect([keywords, tags, savedViews]).toMatchObject([
      [{ name: "home" }],
      [{ name: "errand" }],
      [{ name: "Errands" }],
    ]);
  });

  test("acceptance check 9: offline, what is added, edited and completed outlasts the process", async () => {
    const phone = await install({ online: false });
    await quickAdd(phone, "Buy milk", "Pay rent");
    await phone.tap("Complete Pay rent", "Buy milk");
    await phone.fill("Task text", "Buy oat milk");
    await phone.tap("Save");
    await phone.relaunch();
    expect(rowTexts(phone)).toEqual(["Buy oat milk"]);
    await phone.tap("More", "Completed");
    expect(rowTexts(phone)).toEqual(["Pay rent"]);
  });

  test("acceptance check 12: with nothing completed, Insights has a message and no chart", async () => {
    const phone = await install();
    await phone.tap("More", "Insights");
    await phone.find(/^Complete a few tasks/);
    expect(phone.all({ role: "img" })).toEqual([]);
  });

  test("a new install imports a todo.txt, takes a dated task, moves one to the top, and keeps it all", async () => {
    const phone = await install();
    phone.device.filesToPick = { "todo.txt": TODO_TXT };
    await phone.tap("Import file", "Import");
    // Android's offer of exact alarms comes first.
    if (platform === "android") await phone.tap(/^Next message/);
    await phone.find(/^Imported 4 tasks/);
    await quickAdd(phone, "Call dentist @phone tomorrow 3pm");
    const others = ["Renew the passport @travel", "Call dentist @phone", "Water the fern @home"];
    expect(rowTexts(phone)).toEqual([...others, "Sort the photos"]);
    await phone.tap("Actions for Sort the photos", "Move to top");

    await phone.relaunch();
    expect(rowTexts(phone)).toEqual(["Sort the photos", ...others]);
    await phone.find(/^Call dentist @phone, due tomorrow.* 3(:00)? PM/i);
    expect(phone.notifications.list()).toContain("2027-03-11T14:00:00.000Z Call dentist @phone: Due now");
  });
});
