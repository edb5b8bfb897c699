import { configure } from "@testing-library/react-native";
import { runInThisContext } from "node:vm";
import { Animated, Dimensions, FlatList, Modal, ScrollView, TextInput } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { centre } from "./expo-notifications";
import { disk } from "./expo-sqlite";

jest.mock("expo-notifications", () => require("./expo-notifications"));
jest.mock("expo-sqlite", () => require("./expo-sqlite"));
jest.mock("expo-sqlite/kv-store", () => require("./expo-sqlite"));
jest.mock("react-native-get-random-values", () => ({}));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `updraft://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ firstWeekday: 2 }] }));
jest.mock("@/ui/theme/reduced-motion", () => ({ useReducedMotion: () => true }));

// React Native loads these at their first use, which on a cold cache would be slow in the middle of a test.
void [Animated.View, FlatList, Modal, ScrollView, TextInput];

configure({ asyncUtilTimeout: 20_000 });

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

beforeEach(() => {
  disk.wipe();
  centre.reset();
});

// Jest gives a worker half a second to end, and on a busy machine Node needs longer to take apart the heap that these
// tests leave. This skips that. It waits for an empty event loop, so a leaked timer is still reported.
runInThisContext(`if (!process.listeners("beforeExit").includes(process.exit)) process.on("beforeExit", process.exit)`);
