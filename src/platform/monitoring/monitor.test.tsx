import { waitFor } from "@testing-library/react-native";

// New Relic's own JavaScript runs here, over a stand-in for its native module.
const TOKEN = `EXPO_PUBLIC_NEW_RELIC_${process.env.EXPO_OS!.toUpperCase()}_TOKEN`;
const settled = () => new Promise((resolve) => setTimeout(resolve, 20));

async function launch({ token = "", inExpoGo = false }) {
  jest.resetModules();
  process.env[TOKEN] = token;
  const calls: [string, ...unknown[]][] = [];
  const native = new Proxy(
    {},
    {
      get:
        (_, name: string) =>
        async (...args: unknown[]) =>
          calls.push([name, ...args]),
    },
  );
  require("react-native").NativeModules.NRMModularAgent = native;
  jest.doMock("expo", () => ({ isRunningInExpoGo: () => inExpoGo }));
  jest.doMock("newrelic-react-native-agent/new-relic/nr-logger", () => ({
    LOG: new Proxy({}, { get: () => () => {} }),
  }));
  jest.doMock("react-native/Libraries/Core/Devtools/symbolicateStackTrace", () => () => Promise.reject(new Error()));
  const crash = jest.fn();
  ErrorUtils.setGlobalHandler(crash);

  const { monitor } = require("./monitor");
  monitor.start();
  await settled();
  return { monitor, calls, crash };
}

afterEach(() => delete process.env[TOKEN]);

test.each([{}, { token: "stand-in", inExpoGo: true }])("with %j the agent is left alone", async (build) => {
  const { monitor, calls, crash } = await launch(build);
  monitor.report(new Error("Buy milk"), "command");
  await settled();
  expect(calls).toEqual([]);
  expect(ErrorUtils.getGlobalHandler()).toBe(crash);
});

test("with a token, errors and crashes are reported with no text, and nothing else is captured", async () => {
  const before = { ...console };
  const { monitor, calls, crash } = await launch({ token: "stand-in" });
  const reports = () => calls.filter(([name]) => name === "recordHandledException").map(([, report]) => report);
  monitor.report(new RangeError("Buy milk"), "command");
  await waitFor(() => expect(reports()).toHaveLength(1));
  ErrorUtils.getGlobalHandler()(new TypeError("Buy milk"), true);
  await waitFor(() => expect([reports().length, crash.mock.calls.length]).toEqual([2, 1]));

  expect(calls.find(([name]) => name === "startAgent")?.at(-1)).toMatchObject({
    offlineStorageEnabled: false,
    httpResponseBodyCaptureEnabled: false,
    networkRequestEnabled: false,
  });
  expect(reports()).toMatchObject([
    { name: "RangeError", message: "command", isFatal: false },
    { name: "TypeError", message: "uncaught", isFatal: true },
  ]);
  expect(JSON.stringify(calls)).not.toContain("milk");
  expect(crash).toHaveBeenCalledWith(expect.objectContaining({ message: "uncaught" }), true);
  expect({ ...console }).toEqual(before);
});
