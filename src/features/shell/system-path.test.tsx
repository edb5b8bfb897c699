import { renderApp } from "@test/support/app";
import { screen } from "@testing-library/react-native";
import { extractExpoPathFromURL } from "expo-router/build/fork/extractPathFromURL";
import { redirectSystemPath } from "./system-path";

test("a deep link brings its whole text to quick-add", async () => {
  const text = "Salt & pepper #errand https://example.org/a%2Fb?q=1+2";
  const path = redirectSystemPath({ path: `updraft://add?text=${encodeURIComponent(text)}` });
  await renderApp(`/${extractExpoPathFromURL([], path)}`);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
