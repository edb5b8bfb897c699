import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { disk, renderApp } from "@test/support/app";
import { cache } from "@test/support/expo-file-system";

jest.mock("expo-file-system", () => require("@test/support/expo-file-system"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const press = async (name: string, role = "button") => userEvent.press(await screen.findByRole(role, { name }));

async function choose(name: string, text: string) {
  const uri = `file:///cache/picked/${name}`;
  cache.set(uri, [Buffer.from(text)]);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ name, uri, lastModified: 0 }] });
  await press("Import file");
}

test("the empty list imports a file as its preview was set, and Undo takes it back", async () => {
  await renderApp("/");
  await choose("jobs.csv", "Title,Project,Due\nSweep,Home,4/5/2091\nDust,Home,soon\n");
  await screen.findByText("2 tasks: 2 open, 0 done");
  expect(screen.getByText(/Row 3: Due date “soon” could not be read/)).toBeOnTheScreen();
  await press("Day first", "radio");
  await screen.findByText(/May/);
  await press("#tags", "radio");
  await press("Import");

  await screen.findByRole("checkbox", { name: "Complete Sweep #home" });
  await screen.findByText("Imported 2 tasks");
  expect(cache.size).toBe(0);
  await press("Undo");
  await screen.findByRole("button", { name: "Import file" });
});

test("Settings names the cause of a refusal, keeps the preview on a full disk, and lets the ten be chosen", async () => {
  const { workspace } = await renderApp("/settings");
  await choose("half.json", '[{"description":"Sw');
  await screen.findByText(/half\.json is cut short/);
  await press("OK");

  await choose("todo.txt", Array.from({ length: 11 }, (_, index) => `Task @k${index}`).join("\n"));
  expect(await screen.findByRole("checkbox", { name: "@k10" })).not.toBeChecked();
  await press("@k10", "checkbox");
  expect(screen.getByRole("checkbox", { name: "@k9" })).not.toBeChecked();
  await press("@k0", "checkbox");
  disk.full = true;
  await press("Import");
  await screen.findByRole("alert");
  disk.full = false;
  await press("Import");
  await waitFor(() => expect(workspace.database.keywords.elevations.has("k10")).toBe(true));
  expect(workspace.database.keywords.elevations.has("k0")).toBe(false);
  await screen.findByText("Imported 11 tasks");
});
