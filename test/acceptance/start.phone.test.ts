import { addTask } from "@/core";
import { newPhone, PLATFORMS } from "@test/phone";
import { startToFirstRow } from "@test/phone/first-row";

const LATE_CODE = {
  charts: /gifted-charts|^src\/features\/insights\//,
  importers: /\/(papaparse|ical\.js|fflate)\/|^src\/core\/transfer\/import\//,
  dateReader: /\/(chrono-node|rrule)\/|^src\/core\/domain\/dates\/typed\//,
  // What is left of sync says whether there is an account, and how many changes wait.
  sync: /\/(ky|netinfo|expo-secure-store)\/|^src\/core\/sync\/(engine|push|pull|wire|scheduler|start-sync)\.ts/,
};
const partsIn = (loaded: string[]) =>
  Object.keys(LATE_CODE).filter((part) => loaded.some((path) => LATE_CODE[part].test(path)));

test.each(PLATFORMS)(
  "on %s, the first row waits for no chart, importer, date reader or sync code",
  async (platform) => {
    const seed = (workspace) => addTask(workspace, { text: "Pay rent @home", dueAt: "2027-03-11" });
    const phone = await newPhone({ platform, seed, filesToPick: { "todo.txt": "Sweep" } });
    const { loaded } = await startToFirstRow(phone);
    expect(loaded.filter((path) => partsIn([path]).length > 0)).toEqual([]);

    await phone.relaunch("/settings");
    await phone.tap("Import file", "Close", "Account");
    for (const address of ["/insights", "/add?text=tomorrow"]) await phone.openLink(address);
    expect(partsIn(phone.app.modules.loaded)).toEqual(Object.keys(LATE_CODE));
  },
);
