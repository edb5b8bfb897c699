import { addOutline } from "@/core";
import { launch, type Phone, PLATFORMS, type Seed } from "@test/phone";
import { entryOf } from "@test/phone/engine/modules";
import { rowTexts } from "@test/phone/tasks";

const seed: Seed = (workspace) => addOutline(workspace, "Dishes @home\nReport");
const tab = (name: string) => ({ role: "tab", name });

async function expectBackTo(phone: Phone, ...pathnames: string[]) {
  for (const pathname of pathnames) {
    if (phone.device.platform === "ios") await phone.swipeBack();
    else await phone.pressBack();
    expect([phone.pathname, phone.app.state]).toEqual([pathname, "active"]);
  }
}

test.each(PLATFORMS)("the system's way back leaves every screen under More, on %s", async (platform) => {
  const phone = await launch("/", { platform, seed });
  await phone.tap(tab("More"));
  const screens = phone.names({ role: "button" });
  expect(screens).toContain("Insights");
  for (const name of screens) {
    await phone.tap({ role: "button", name });
    expect(phone.pathname).not.toBe("/more");
    await phone.hideKeyboard();
    await expectBackTo(phone, "/more");
  }
  await phone.tap("Settings", "Manage subscription", "See plans");
  await expectBackTo(phone, "/subscription", "/settings", "/more");
  // From a screen that a link started the app at, Android returns to the app that had the link.
  if (platform === "android") return;
  await phone.relaunch("/settings");
  await expectBackTo(phone, "/more");
});

test("a screen that replaces another is the one shown", async () => {
  const phone = await launch("/", { seed });
  for (const name of ["Today", "Upcoming", "Completed", "Keywords"]) {
    phone.app.modules.require(entryOf("expo-router")).router.replace(`/${name.toLowerCase()}`);
    await phone.find({ role: "heading", name });
  }
});

if (PLATFORMS.includes("android")) {
  test("Android's Back closes a sheet, a selection, a task, a tab and a filter, and then the app", async () => {
    const phone = await launch("/", { platform: "android", seed });
    await phone.tap("Actions for Report", "Select", "More actions");
    await expectBackTo(phone, "/");
    expect([phone.has("Select all"), phone.has("Stop selecting")]).toEqual([false, true]);
    await expectBackTo(phone, "/");
    expect(phone.has("Stop selecting")).toBe(false);

    await phone.tap("Report");
    await phone.fill("Notes", "Half typed");
    await phone.hideKeyboard();
    await expectBackTo(phone, "/");
    expect(phone.disk.sql("SELECT notes FROM task WHERE text = 'Report'")).toEqual([{ notes: "Half typed" }]);

    await phone.tap(tab("More"), "Settings", tab("Upcoming"), tab("Keywords"));
    await expectBackTo(phone, "/");
    await phone.openLink("/?keyword=home");
    expect(rowTexts(phone)).toEqual(["Dishes @home"]);
    await expectBackTo(phone, "/");
    expect(rowTexts(phone)).toHaveLength(2);
    await phone.pressBack();
    expect(phone.app.state).toBe("background");
  });
}
