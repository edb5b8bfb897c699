import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { runInThisContext } from "node:vm";

import { addTask } from "@/core/workspace/tasks/add-tasks";
import { renderApp } from "@test/support/app";
import { buyProSync } from "@test/support/pro";
import { newEmail, openPair, PASSWORD } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";

const mockKeychain = new Map<string, string>();
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

let server: SyncServer;

beforeAll(async () => {
  // A phone's fetch is native code, so Node's takes its place, with the classes that it accepts.
  for (const name of ["fetch", "Request", "Headers", "AbortController", "AbortSignal"]) {
    Object.defineProperty(globalThis, name, { value: runInThisContext(name), configurable: true, writable: true });
  }
  server = await SyncServer.start();
}, 300_000);
afterAll(() => server.stop());
beforeEach(() => mockKeychain.clear());

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));
const fill = async (label: string, text: string) => userEvent.paste(await screen.findByLabelText(label), text);

async function signIn(email: string, password: string, address = server.url) {
  await fill("Server address", address);
  await fill("E-mail", email);
  await fill("Password", password);
  await press("Sign in");
}

test("sign-up goes through the mailed deep link, and the tokens go to the keychain", async () => {
  const email = newEmail();
  let app = await renderApp("/", { seed: (_, services) => buyProSync(services) });
  await press("Sign in");
  await fill("Server address", server.url);
  await fill("E-mail", email);
  await press("Create account");
  await screen.findByText("Check your e-mail");

  const { action, key } = server.linkFor(email);
  app = await app.relaunch(`/account?action=${action}&key=${key}`);
  await fill("Password", "short");
  await press("Create account");
  await screen.findByText("Choose a password of at least 8 characters.");
  expect(screen.queryByLabelText("Server address")).toBeNull();
  await fill("Password", PASSWORD);
  await press("Create account");
  await screen.findByText("Up to date");
  expect(screen.getByText(email)).toBeOnTheScreen();
  expect(mockKeychain.size).toBe(1);

  await press("Delete account");
  await screen.findByText("Delete your account?");
  await userEvent.press(screen.getAllByRole("button", { name: "Delete account" })[0]!);
  await screen.findByLabelText("E-mail");
  expect([mockKeychain.size, app.services.entitlements.current.fromAccount]).toEqual([0, false]);
});

test("a failed sign-in says why, and keeps what was typed", async () => {
  await renderApp("/account");
  await signIn("me@example.com", "wrong", "");
  await screen.findByText("Enter the address of your sync server first.");
  await signIn("me@example.com", "wrong", "http://example.com");
  await screen.findByText(/Use https/);
  await signIn("me@example.com", "wrong");
  await screen.findByText(/address and password don’t match/);

  jest.spyOn(globalThis, "fetch").mockRejectedValueOnce(new TypeError("Network request failed"));
  await press("Sign in");
  await screen.findByText("Can't sign in right now");
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("me@example.com");
});

test("the merge prompt counts both sides, and offline edits are counted until they are sent", async () => {
  const { a, email } = await openPair(server);
  await a.add("From the account");
  await a.add("Also from the account");
  await a.sync();
  const app = await renderApp("/account", { seed: (workspace) => addTask(workspace, { text: "From the phone" }) });
  await signIn(email, PASSWORD);
  await screen.findByText("2 tasks");
  expect(screen.getByText("1 task")).toBeOnTheScreen();
  await press("Merge");
  await screen.findByText("Up to date");

  const offline = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await addTask(app.workspace, { text: "Made offline" });
  await app.relaunch("/");
  await screen.findByRole("checkbox", { name: "Complete From the account" });
  await press("1 change waiting");
  offline.mockRestore();
  await press("Sync now");
  await screen.findByText("Up to date");
  await a.sync();
  expect(await a.texts()).toEqual(expect.arrayContaining(["From the phone", "Made offline"]));

  await press("Sign out");
  await waitFor(() => expect(mockKeychain.size).toBe(0));
});
