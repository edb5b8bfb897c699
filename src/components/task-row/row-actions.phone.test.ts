import { addOutline, addTask, snoozeTasks } from "@/core";
import { launch, PLATFORMS, type Seed } from "@test/phone";
import { elevations, rowTexts } from "@test/phone/tasks";

const seed: Seed = (workspace) => addOutline(workspace, "Hat\nSweep @home\nPack\n  - [x] Passport\n  Socks");

test("a date and a keyword each take three taps, and a known name comes before a new one", async () => {
  const phone = await launch("/", { seed });
  await phone.tap("Actions for Hat", "Due date", /^Tomorrow/);
  await phone.find({ role: "button", name: /^Hat, .*Tomorrow/i });
  await phone.tap("Actions for Sweep @home", "Keyword", "@home");
  await phone.tap("Actions for Hat", "Keyword");
  await phone.submit("@keyword or #tag", "ho");
  expect(rowTexts(phone)).toEqual(["Hat @home", "Sweep", "Pack"]);
  expect(await elevations(phone)).toEqual({ home: 5 });
});

test.each(PLATFORMS)("a packing list takes a task, and is duplicated and shared on %s", async (platform) => {
  const phone = await launch("/", { seed, platform });
  await phone.tap("Actions for Hat", "Move under…");
  await phone.submit("Find a task");
  await phone.tap("Actions for Pack", "Share as text");
  expect(phone.device.sharedTexts).toEqual(["- [ ] Pack\n  - [ ] Hat\n  - [ ] Socks\n  - [x] Passport"]);
  await phone.tap("Actions for Pack", "Duplicate", "List options", "Share list as text");
  expect(rowTexts(phone)).toEqual(["Sweep @home", "Pack", "Pack"]);
  expect(phone.device.sharedTexts[1]).toContain("@home\n- [ ] Pack\n  - [ ] Hat\n  - [ ] Passport\n  - [ ] Socks\n");
});

test("on Upcoming a due or a snoozed task moves to another day, and Select all keeps to its day", async () => {
  const phone = await launch("/upcoming", {
    seed: async (workspace) => {
      await addTask(workspace, { text: "Tax", dueAt: "2027-03-15" });
      await addTask(workspace, { text: "Vet", dueAt: "2027-03-12" });
      await snoozeTasks(workspace, [(await addTask(workspace, { text: "Nap" })).id], Date.parse("2027-03-13T08:00Z"));
    },
  });
  for (const text of ["Vet", "Nap"]) await phone.tap(`Actions for ${text}`, "Move to another day", /^Tomorrow/);
  expect(phone.names({ role: "heading" })).toEqual(["Upcoming", "Tomorrow", "Monday"]);
  await phone.tap("Actions for Vet", "Select", "More actions", "Select all in this section");
  await phone.find("2 selected");
  await phone.tap("More actions", "Select the whole list");
  await phone.find("3 selected");
});
