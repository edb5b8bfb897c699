import { version } from "react-native/package.json";

import type { AppProcess } from "../app-process";
import { emitting, ignoring, type StandIns, withConstants } from "./bridge";

/** The modules of React Native itself. */
export function reactNative(app: AppProcess): StandIns {
  const { device, loop, faults, engine } = app;
  const [major, minor, patch] = version.split(".").map(Number);
  const { width, height, top } = device.screen;
  const window = { width, height, scale: 3, fontScale: device.fontScale };
  const resolved = engine.Promise.resolve();
  const answering = (answer: boolean) => (reply: (answer: boolean) => void) => void loop.post(() => reply(answer));
  const announce = (text: string) => void device.announcements.push(text);
  const open = async (url: string) => {
    if (!device.opensUrls) throw new Error(`No app opens ${url}`);
    device.openedUrls.push(url);
  };
  const linking = {
    ...emitting,
    getInitialURL: async () => app.start.url ?? null,
    canOpenURL: async () => true,
    openURL: open,
    sendIntent: open,
    openSettings: () => open("app-settings:"),
  };

  return {
    PlatformConstants: withConstants({
      reactNativeVersion: { major, minor, patch },
      isTesting: false,
      ...(device.platform === "ios"
        ? { osVersion: "26.0", systemName: "iOS", interfaceIdiom: device.size === "tablet" ? "pad" : "phone" }
        : { Version: 36, Release: "16", uiMode: "normal" }),
    }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window }, isEdgeToEdge: true }),
    SourceCode: withConstants({
      scriptURL: device.platform === "ios" ? "file:///main.jsbundle" : "assets://index.android.bundle",
    }),
    I18nManager: withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    AppState: {
      ...emitting,
      getConstants: () => ({ initialAppState: app.state }),
      getCurrentAppState: (reply: (state: object) => void) => void loop.post(() => reply({ app_state: app.state })),
    },
    Appearance: { ...emitting, ...ignoring("setColorScheme"), getColorScheme: () => device.colorScheme },
    StatusBarManager: {
      ...emitting,
      ...withConstants({ HEIGHT: top, DEFAULT_BACKGROUND_COLOR: 0 }),
      ...ignoring("setStyle", "setHidden", "setColor", "setTranslucent", "setNetworkActivityIndicatorVisible"),
    },
    AccessibilityManager: {
      getCurrentVoiceOverState: answering(false),
      getCurrentReduceMotionState: answering(device.reducedMotion),
      announceForAccessibility: announce,
      announceForAccessibilityWithOptions: announce,
    },
    AccessibilityInfo: {
      isTouchExplorationEnabled: answering(false),
      isReduceMotionEnabled: answering(device.reducedMotion),
      announceForAccessibility: announce,
    },
    LinkingManager: linking,
    IntentAndroid: linking,
    DeviceEventManager: { invokeDefaultBackPressHandler: () => void loop.post(() => app.setState("background")) },
    KeyboardObserver: emitting,
    ModalManager: emitting,
    FrameRateLogger: null,
    SoundManager: ignoring("playTouchSound"),
    ExceptionsManager: { reportException: ({ message }: Error) => faults.add("Exception", message) },
    NativeMicrotasksCxx: { queueMicrotask: (run: () => void) => void resolved.then(() => run()) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run: (deadline: IdleDeadline) => void) =>
        loop.post(() => run({ didTimeout: false, timeRemaining: () => 50 }), 1),
      cancelIdleCallback: loop.timers().clearTimeout,
    },
    // Every flag has its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => undefined }),
    NativePerformanceCxx: null,
    BlobModule: null,
  };
}
