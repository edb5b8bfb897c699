import { runInContext } from "node:vm";

import { launch, type Phone, PLATFORMS } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

// New Relic's own JavaScript runs here, over a stand-in for its native module.
const buildSettings = { EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN: "stand-in", EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN: "stand-in" };

function run(phone: Phone, code: string) {
  runInContext(code, phone.app.engine);
  return phone.wait();
}
const REPORT = `__r("src/runtime/monitoring.ts").reportError(new RangeError("Buy milk"), "command")`;

test.each([{}, { buildSettings, inExpoGo: true }])("with %j the agent is never loaded", async (options) => {
  const phone = await launch("/", options);
  await run(phone, REPORT);
  expect(phone.app.modules.loaded.filter((path) => path.includes("newrelic"))).toEqual([]);
});

describe.each(PLATFORMS)("in a monitored build for %s", (platform) => {
  test("the app works on the Promise that the agent installs", async () => {
    const phone = await launch("/", { platform, buildSettings, filesToPick: { "todo.txt": "Sweep @home\nDust" } });
    await phone.tap("Import file", "Import");
    await quickAdd(phone, "Call dentist tomorrow 3pm");
    await phone.tap("Complete Dust", "More", "Settings", "Export JSON");
    expect(JSON.parse(phone.device.sharedFiles[0].text).tasks).toHaveLength(3);

    await phone.relaunch();
    expect(rowTexts(phone)).toEqual(["Sweep @home", "Call dentist"]);
    expect(phone.notifications.list()).toEqual(["2027-03-11T14:00:00.000Z Call dentist: Due now"]);
    expect(phone.device.monitoring.map(([name]) => name)).not.toContain("recordHandledException");
  });

  test("errors, crashes and rejections are reported with no text, and nothing else is captured", async () => {
    const phone = await launch("/", { platform, buildSettings });
    const calls = phone.device.monitoring;
    phone.faults.tolerated.push(/^Exception: TypeError: uncaught/);
    await run(phone, REPORT);
    await run(phone, `setTimeout(() => { throw new TypeError("Buy milk"); })`);
    await run(phone, `console.warn("Buy milk"); void Promise.reject(new SyntaxError("Buy milk"))`);
    await phone.wait(3000);

    expect(calls.find(([name]) => name === "startAgent")?.at(-1)).toMatchObject({
      offlineStorageEnabled: false,
      httpResponseBodyCaptureEnabled: false,
      networkRequestEnabled: false,
    });
    expect(calls.filter(([name]) => name === "recordHandledException").map(([, report]) => report)).toMatchObject([
      { name: "RangeError", message: "command", isFatal: false },
      { name: "TypeError", message: "uncaught", isFatal: true },
      { name: "SyntaxError", message: "uncaught", isFatal: false },
    ]);
    expect(JSON.stringify(calls)).not.toContain("milk");
  });
});
