// The phone's part of `npm run screenshots`.
import { disposePhones, launch, type Phone, type PhoneOptions, PLATFORMS, type Seed } from ".";
import { addBusyList } from "../support/busy-list";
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

const seed: Seed = async (workspace, services) => {
  await buyPro(services);
  await addBusyList(workspace);
};

type Scene = [address: string, act?: (phone: Phone) => Promise<void>];

const SCREENS = "/ /today /upcoming /search /keywords /more /views /completed /deleted /insights /account /settings"
  .split(" ")
  .concat("/paywall", "/subscription", "/keyword-order", "/help");
const MOMENTS: Record<string, Scene> = {
  typing: ["/", (phone) => phone.fill("Add a task", "Renew the passport friday 3pm @ho")],
  "row-menu": ["/", (phone) => phone.tap(/^Actions for Send the VAT/)],
  selection: ["/", (phone) => phone.tap(/^Actions for Send the VAT/, "Select")],
  task: ["/", (phone) => phone.tap({ role: "button", name: /^Draft the Q2/ })],
  "due-date": ["/", (phone) => phone.tap({ role: "button", name: /^Find last year/ }, "Due date")],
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
      // The app opens on the list that was used last.
      if (address === "/") await phone.tap({ role: "tab", name: "Tasks" });
      await act?.(phone);
      (pictures[`screenshots/${name}-native.png`] ??= []).push(drawScreen(phone.app));
      if (name === "typing") await phone.fill("Add a task", "");
    }
    disposePhones();
  }
  paint(pictures);
  return Object.keys(pictures);
}
