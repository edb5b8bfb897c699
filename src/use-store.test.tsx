import { render, screen } from "@testing-library/react-native";
import { Activity, memo } from "react";
import { Text } from "react-native";
import { useStore } from "./use-store";

test("a screen that shows again has what changed while it was hidden", () => {
  let tier = "Free";
  const [subscribe, read] = [() => () => undefined, () => tier];
  const Tier = memo(({ title }: { title: string }) => <Text>{`${title}: ${useStore(subscribe, read)}`}</Text>);
  const app = (mode: "visible" | "hidden", title: string) => (
    <Activity mode={mode}>
      <Tier title={title} />
    </Activity>
  );
  render(app("visible", "Tier"));
  screen.rerender(app("visible", "Plan"));
  screen.rerender(app("hidden", "Plan"));
  tier = "Pro";
  screen.rerender(app("visible", "Plan"));
  expect(screen.getByText("Plan: Pro")).toBeOnTheScreen();
});
