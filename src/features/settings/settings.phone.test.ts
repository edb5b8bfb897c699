import { addTask } from "@/core";
import { launch, type PhoneOptions, PLATFORMS, type Seed } from "@test/phone";
import { buyPro } from "@test/support/pro";

const seed: Seed = (workspace) => addTask(workspace, { text: "Buy milk @home" });
const openSettings = (options?: PhoneOptions) => launch("/settings", { seed, ...options });

test("the learning rate, theme and week start are kept", async () => {
  const phone = await openSettings();
  await phone.tap("High", "Dark", "Week starts on", "Sunday");
  await phone.relaunch("/settings");
  expect((await phone.find("High")).checked).toBe(true);
  expect((await phone.find("Dark")).checked).toBe(true);
  await phone.find({ role: "button", name: "Week starts on Sunday" });
});

test.each([...PLATFORMS.map((platform) => ({ platform })), { inExpoGo: true }])(
  "with %j, export hands the share sheet a file named by date, and keeps only the latest",
  async (options) => {
    const phone = await launch("/", { seed, ...options });
    await phone.tap("More", "Settings");
    await phone.find("Never");
    await phone.tap("Export JSON");
    await phone.find("Exported updraft-2027-03-10.json");
    const [file] = phone.device.sharedFiles;
    expect(file).toMatchObject({ name: "updraft-2027-03-10.json", type: "application/json" });
    expect(JSON.parse(file.text).tasks).toMatchObject([{ text: "Buy milk @home" }]);
    expect(phone.has("Never")).toBe(false);

    await phone.tap("Export CSV");
    await phone.find("Exported updraft-2027-03-10.csv");
    expect(phone.disk.list("cache")).toEqual(["exports/updraft-2027-03-10.csv"]);
  },
);

test("on iOS a closed share sheet is no export, a failure is shown, and an open sheet holds back the next", async () => {
  const phone = await openSettings({ platform: "ios", shareOutcome: "dismissed" });
  await phone.tap("Export JSON");
  phone.device.shareOutcome = "failed";
  await phone.tap("Export JSON");
  await phone.find({ role: "alert", text: /could not be saved/ });
  await phone.find("Never");

  phone.device.shareOutcome = "left open";
  await phone.tap("Export JSON");
  expect((await phone.find("Export todo.txt")).disabled).toBe(true);
});

test("when the disk is full, a setting says so and stays as it was", async () => {
  const phone = await openSettings();
  phone.disk.full = true;
  await phone.tap("High");
  await phone.find({ role: "alert", text: /Storage is full/ });
  expect((await phone.find("Normal")).checked).toBe(true);
});

test("export works when the database takes no more writes", async () => {
  const phone = await openSettings();
  phone.disk.full = "for the database";
  await phone.tap("Export JSON");
  await phone.find(/^Exported/);
});

test("it names the plan, and leads to the subscription and the account", async () => {
  const phone = await launch("/settings", { seed: (_, services) => buyPro(services) });
  await phone.find({ role: "button", name: "Manage subscription Pro" });
  await phone.tap("Manage subscription");
  await phone.find({ role: "heading", name: "Subscription" });
  await phone.tap("Back", "Account");
  expect(phone.pathname).toBe("/account");
});

test("a screen that cannot be drawn offers export and reload", async () => {
  const phone = await launch("/more", { seed });
  phone.faults.tolerated.push(/TypeError.*null/);
  await phone.inApp(
    (_, { entitlements }) => void Object.defineProperty(entitlements, "current", { get: () => null, set() {} }),
  );
  await phone.tap("Settings");
  await phone.find("Something went wrong");
  await phone.tap("Export JSON");
  expect(phone.device.sharedFiles[0].text).toContain("Buy milk");
  await phone.tap("Reload");
  expect(phone.device.reloads).toBe(1);
});
