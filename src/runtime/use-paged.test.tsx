import { act, renderHook, waitFor } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { rankedQuery } from "@/core/workspace/lists/task-queries";
import { openSqlite } from "@/platform/sqlite/node/sqlite";
import { ServicesProvider } from "./provider";
import { createServices } from "./services";
import { usePaged } from "./use-paged";

test("a row stays the same object when the window moves, so it is not rendered again", async () => {
  const services = await createServices(openSqlite());
  await addOutline(services.workspace, Array.from({ length: 150 }, (_, index) => `Task ${index}`).join("\n"));
  const { result, unmount } = renderHook(() => usePaged((range) => rankedQuery(null, range)), {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await waitFor(() => expect(result.current.total).toBe(150));
  const row = result.current.rowAt(55);

  act(() => result.current.onRangeChange({ start: 55, end: 70 }));
  await waitFor(() => expect(result.current.rowAt(70)?.text).toBe("Task 70"));
  expect(row?.text).toBe("Task 55");
  expect(result.current.rowAt(55)).toBe(row);
  unmount();
  await services.close();
});
