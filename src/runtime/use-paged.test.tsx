import { addOutline, rankedQuery } from "@/core";
import { render } from "@test/support/react";
import { openDevice } from "@test/support/workspace";
import { ServicesProvider } from "./provider";
import { createQueryCache } from "./query-cache";
import { usePaged } from "./use-paged";

test("a row stays the same object when the window moves, so it is not rendered again", async () => {
  const { workspace } = await openDevice();
  await addOutline(workspace, Array.from({ length: 150 }, (_, index) => `Task ${index}`).join("\n"));
  const queryCache = createQueryCache(workspace);
  const seen = jest.fn(() => null);
  const List = () => seen(usePaged((range) => rankedQuery(null, range)));
  const paged = () => seen.mock.lastCall[0];
  const screen = await render(
    <ServicesProvider services={{ workspace, queryCache }}>
      <List />
    </ServicesProvider>,
  );
  await screen.until(() => paged().total === 150);
  const row = paged().rowAt(55);

  await screen.act(() => paged().onRangeChange({ start: 55, end: 70 }));
  await screen.until(() => paged().rowAt(70)?.text === "Task 70");
  expect(row?.text).toBe("Task 55");
  expect(paged().rowAt(55)).toBe(row);
  await screen.rerender(<></>);
  queryCache.clear();
});
