import { addTask, changeSettings } from "@/core";
import { launch, newPhone, PLATFORMS } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

describe.each(PLATFORMS)("on %s", (platform) => {
  test("typed times and reminders follow the phone from zone to zone", async () => {
    const phone = await launch("/", { platform });
    await quickAdd(phone, "Pay rent July 1");
    const rings = (...expected: string[]) =>
      phone.waitFor(() => expect(phone.notifications.list().map((line) => line.slice(5, 16))).toEqual(expected));
    await rings("07-01T07:00");

    await phone.comeBack({ now: "2027-03-10T13:00:00-05:00", timeZone: "America/New_York" });
    await quickAdd(phone, "Call tomorrow 9am");
    await rings("03-11T14:00", "07-01T13:00");
    await phone.comeBack({ now: "2027-03-10T16:00:00-07:00", timeZone: "America/Denver" });
    await rings("03-11T14:00", "07-01T15:00");

    // These two differ only in daylight saving, and the app stays in the background.
    await phone.setAppState("background");
    Object.assign(phone.device, { timeZone: "America/Phoenix", now: phone.device.now + 3_600_000 });
    await phone.runBackgroundTask("refresh");
    await rings("03-11T14:00", "07-01T16:00");
  });

  test("shared text and links wait in quick-add, whether or not the app was running", async () => {
    const link = "https://example.org/a%2Fb?q=1+2&r=3#top";
    const phone = await newPhone({ platform });
    await phone.shareToApp(`Salt & pepper\n${link}`);
    expect((await phone.find("Add a task")).text).toBe(`Salt & pepper ${link}`);
    expect(rowTexts(phone)).toEqual([]);
    await phone.submit("Add a task");

    await phone.openLink("/paywall");
    await phone.setAppState("background");
    await phone.shareToApp("100% cotton", link);
    expect((await phone.find("Add a task")).text).toBe(`100% cotton ${link}`);
    expect(phone.device.incomingShare).toEqual([]);
  });

  test("an export that another app takes is reported", async () => {
    const phone = await launch("/settings", { platform, seed: (workspace) => addTask(workspace, { text: "Milk" }) });
    await phone.tap("Export JSON");
    await phone.find("Exported updraft-2027-03-10.json");
    expect(phone.device.sharedFiles).toMatchObject([{ type: "application/json" }]);
  });
});

test("the week starts on the phone's day, unless one has been chosen", async () => {
  const phone = await launch("/settings", { firstWeekday: 1 });
  const row = { role: "button", name: /Week starts on/ };
  expect((await phone.find(row)).text).toContain("Sunday");
  phone.device.firstWeekday = 7;
  await phone.relaunch("/settings");
  expect((await phone.find(row)).text).toContain("Saturday");

  const chose = await launch("/settings", {
    firstWeekday: 1,
    seed: (workspace) => changeSettings(workspace, { weekStart: 1 }),
  });
  expect((await chose.find(row)).text).toContain("Monday");
});

test("Settings and the paywall link to the build's privacy policy and terms", async () => {
  const buildSettings = {
    EXPO_PUBLIC_PRIVACY_URL: "https://example.org/privacy",
    EXPO_PUBLIC_TERMS_URL: "https://example.org/terms",
  };
  const phone = await launch("/settings", { buildSettings });
  await phone.tap("Privacy policy");
  await phone.openLink("/paywall");
  await phone.tap("Terms of use");
  expect(phone.device.openedUrls).toEqual(Object.values(buildSettings));
});

if (PLATFORMS.includes("android")) {
  test("Android is led to exact alarms, and its reminders come back after a force-stop", async () => {
    const phone = await launch("/", { platform: "android" });
    await quickAdd(phone, "Call dentist tomorrow 3pm");
    await phone.tap("Open settings");
    const planned = phone.notifications.list();
    expect(planned).toHaveLength(1);

    phone.forceStop();
    expect(phone.notifications.list()).toEqual([]);
    await phone.relaunch("/settings");
    await phone.waitFor(() => expect(phone.notifications.list()).toEqual(planned));
    await phone.tap("Alarms & reminders");
    expect(phone.device.openedUrls).toEqual(Array(2).fill("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"));
  });
}
