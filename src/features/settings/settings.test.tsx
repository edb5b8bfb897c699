import { screen, userEvent, waitFor } from "@testing-library/react-native";
import * as expo from "expo";
import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

import { addTask } from "@/core/workspace/tasks/add-tasks";
import { readSettings } from "@/core/workspace/settings";
import { disk, renderApp } from "@test/support/app";
import { cache, readCached } from "@test/support/expo-file-system";
import { buyPro } from "@test/support/pro";

jest.mock("expo-file-system", () => require("@test/support/expo-file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn(), reloadAppAsync: jest.fn() }));

/** Android shares as Expo Go does. */
const testOnIos = process.env.EXPO_OS === "ios" ? test : () => {};
const JSON_FILE = "file:///cache/exports/updraft-2027-03-10.json";
const press = async (name: string | RegExp, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const openSettings = () =>
  renderApp("/settings", {
    now: "2027-03-10T10:00:00+01:00",
    seed: (workspace) => addTask(workspace, { text: "Buy milk @home" }),
  });

beforeEach(() => {
  cache.clear();
  jest.mocked(Share.open).mockReset().mockResolvedValue({ success: true, message: "" });
  jest.mocked(expo.isRunningInExpoGo).mockReturnValue(false);
});

test("the learning rate, theme and week start are kept", async () => {
  const app = await openSettings();
  await press("High", "radio");
  await press("Dark", "radio");
  await press(/Week starts on/);
  await press("Sunday");
  await waitFor(() => expect(screen.getByRole("button", { name: "Week starts on" })).toHaveTextContent(/Sunday/));

  const { workspace } = await app.relaunch("/settings");
  expect(await workspace.read(readSettings)).toEqual({ learningRate: "high", theme: "dark", weekStart: 0 });
  expect(screen.getByRole("radio", { name: "High" })).toBeChecked();
});

testOnIos("export hands the share sheet a file named by date, and keeps only the latest", async () => {
  await openSettings();
  await screen.findByText("Never");
  await press("Export JSON");
  await screen.findByText("Exported updraft-2027-03-10.json");
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: JSON_FILE, type: "application/json" }));
  expect(JSON.parse(readCached(JSON_FILE)).tasks).toMatchObject([{ text: "Buy milk @home" }]);
  await screen.findByText(/^Today/);

  await press("Export CSV");
  await screen.findByText("Exported updraft-2027-03-10.csv");
  expect([...cache.keys()]).toEqual([JSON_FILE.replace(".json", ".csv")]);
});

testOnIos("no second export starts while the share sheet still has the first one's file", async () => {
  jest.mocked(Share.open).mockReturnValue(new Promise(() => undefined));
  await openSettings();
  await press("Export JSON");
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  expect(screen.getByRole("button", { name: "Export todo.txt" })).toBeDisabled();
});

test("in Expo Go, export goes through Expo's share sheet", async () => {
  jest.mocked(expo.isRunningInExpoGo).mockReturnValue(true);
  await openSettings();
  await press("Export JSON");
  await screen.findByText(/^Exported/);
  expect(shareAsync).toHaveBeenCalledWith(JSON_FILE, expect.anything());
  expect(Share.open).not.toHaveBeenCalled();
});

testOnIos("a closed share sheet is no export, and a failure is shown", async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success: false, dismissedAction: true, message: "" });
  jest.mocked(Share.open).mockRejectedValueOnce(new Error("No activity"));
  await openSettings();
  await press("Export JSON");
  await screen.findByRole("button", { name: "Export JSON", busy: false });
  await press("Export JSON");
  expect(await screen.findByRole("alert")).toHaveTextContent(/could not be saved/);
  expect(screen.getByText("Never")).toBeOnTheScreen();
});

test("when the database takes no more writes, a setting says so and export still works", async () => {
  await openSettings();
  disk.full = true;
  await press("High", "radio");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Storage is full/);
  expect(screen.getByRole("radio", { name: "Normal" })).toBeChecked();
  await press("Export JSON");
  expect(await screen.findByText(/^Exported/)).toBeOnTheScreen();
});

test("it names the plan, and leads to the subscription and the account", async () => {
  const app = await renderApp("/settings", { seed: (_, services) => buyPro(services) });
  expect(await screen.findByRole("button", { name: "Manage subscription" })).toHaveTextContent(/Pro$/);
  await press("Manage subscription");
  await screen.findByRole("heading", { name: "Subscription" });
  await press("Back");
  await press("Account");
  expect(app.pathname()).toBe("/account");
});

test("a screen that cannot be drawn offers export and reload", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp("/settings", {
    now: "2027-03-10T10:00:00+01:00",
    seed: async (workspace, { entitlements }) => {
      await addTask(workspace, { text: "Buy milk" });
      Object.assign(entitlements, { current: null });
    },
  });
  await screen.findByText("Something went wrong");
  await press("Export JSON");
  await screen.findByText(/^Exported/);
  expect(readCached(JSON_FILE)).toContain("Buy milk");
  await press("Reload");
  expect(expo.reloadAppAsync).toHaveBeenCalled();
  quiet.mockRestore();
});
