// The phone's part of `npm run screenshots`.
import { addOutline, addTask, deleteTasks, saveView, setElevation } from "@/core";
import { NO_FILTER } from "@/core/domain/records/filter";

import { disposePhones, launch, type Phone, type PhoneOptions, PLATFORMS, type Seed } from ".";
import { buyPro } from "../support/pro";
import { quickAdd } from "./tasks";
import { drawScreen, paint } from "./views/screenshot";

const [first, second = first] = PLATFORMS;
const PHONES: PhoneOptions[] = [
  { size: "small", colorScheme: "light", platform: first },
  { size: "small", colorScheme: "dark", platform: second },
  { size: "large", colorScheme: "light", platform: second },
  { size: "large", colorScheme: "dark", platform: first },
  { size: "medium", fontScale: 1.6, platform: first },
];

const TASKS = `Write the quarterly report for the board, and send it round before the meeting @work
Plan the move @home
  Book the van
  - [x] Measure the sofa
Buy stamps #errand
Sort the photos
${"- [x] Water the fern @home\n".repeat(5)}`;

const seed: Seed = async (workspace, services) => {
  await buyPro(services);
  await addOutline(workspace, TASKS);
  await addTask(workspace, { text: "Pay rent @home", dueAt: "2027-03-09" });
  await addTask(workspace, { text: "Call dentist @health #phone", dueAt: "2027-03-11T14:00:00.000Z" });
  await deleteTasks(workspace, [(await addTask(workspace, { text: "Learn the oboe" })).id]);
  await setElevation(workspace, "work", 8);
  await saveView(workspace, "Errands", { ...NO_FILTER, tagIds: ["errand"] });
};

type Scene = [address: string, act?: (phone: Phone) => Promise<void>];

const SCREENS = "/ /today /upcoming /search /keywords /more /views /completed /deleted /insights /account /settings"
  .split(" ")
  .concat("/paywall", "/subscription", "/keyword-order");
const MOMENTS: Record<string, Scene> = {
  typing: ["/", (phone) => phone.fill("Add a task", "Renew the passport friday 3pm @ho")],
  "row-menu": ["/", (phone) => phone.tap(/^Actions for Pay rent/)],
  selection: ["/", (phone) => phone.tap(/^Actions for Pay rent/, "Select")],
  task: ["/", (phone) => phone.tap({ role: "button", name: /^Plan the move/ })],
  "due-date": ["/", (phone) => phone.tap("Sort the photos", "Due date")],
  import: ["/settings", (phone) => phone.tap("Import file")],
};

/** Writes `screenshots/<name>-native.png` for each address, or with none for every screen and the main sheets. */
export async function drawPhoneScreens(paths: string[], tasks: string[], nameOf: (path: string) => string) {
  const scenesAt = (addresses: string[]) => addresses.map((path): [string, Scene] => [nameOf(path), [path]]);
  const isTour = paths.length === 0;
  const scenes = [
    ...scenesAt(isTour ? SCREENS : paths),
    ...(isTour && tasks.length === 0 ? Object.entries(MOMENTS) : []),
  ];
  const pictures: Record<string, string[]> = {};
  for (const options of PHONES) {
    const filesToPick = { "todo.txt": "(A) Renew the passport +travel @town due:2027-03-20" };
    const phone = await launch("/", { ...options, filesToPick, seed: tasks.length > 0 ? undefined : seed });
    await quickAdd(phone, ...tasks);
    for (const [name, [address, act]] of scenes) {
      await phone.relaunch(address);
      await act?.(phone);
      (pictures[`screenshots/${name}-native.png`] ??= []).push(drawScreen(phone.app));
      if (name === "typing") await phone.fill("Add a task", "");
    }
    disposePhones();
  }
  paint(pictures);
  return Object.keys(pictures);
}
