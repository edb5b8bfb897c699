import { Activity, memo } from "react";

import { render } from "@test/support/react";
import { useStore } from "./use-store";

test("a screen that shows again has what changed while it was hidden", async () => {
  let tier = "Free";
  const [subscribe, read] = [() => () => undefined, () => tier];
  const Tier = memo(({ title }: { title: string }) => `${title}: ${useStore(subscribe, read)}`);
  const app = (mode: "visible" | "hidden", title: string) => (
    <Activity mode={mode}>
      <Tier title={title} />
    </Activity>
  );
  const screen = await render(app("visible", "Tier"));
  await screen.rerender(app("visible", "Plan"));
  await screen.rerender(app("hidden", "Plan"));
  tier = "Pro";
  await screen.rerender(app("visible", "Plan"));
  expect(screen.output()).toBe("Plan: Pro");
});
