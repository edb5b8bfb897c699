import { type Platform, PLATFORMS } from "../engine/bundle";
import { Disk } from "./disk";
import { NotificationCentre } from "./notification-centre";

export const SCREENS = {
  small: { width: 320, height: 568, top: 20, bottom: 0, keyboard: 253 },
  medium: { width: 390, height: 844, top: 47, bottom: 34, keyboard: 336 },
  large: { width: 440, height: 956, top: 62, bottom: 34, keyboard: 346 },
  tablet: { width: 1180, height: 820, top: 24, bottom: 20, keyboard: 400 },
};

export interface SharedFile {
  name: string;
  type?: string;
  text: string;
}

/** The phone around the app. It outlasts the app's process, and a test reads and sets it directly. */
export class Device {
  platform: Platform = PLATFORMS[0];
  size: keyof typeof SCREENS = "medium";
  colorScheme: "light" | "dark" = "light";
  fontScale = 1;
  reducedMotion = false;
  locale = "en-US";
  /** 1 is Sunday, as in expo-localization. */
  firstWeekday = 2;
  timeZone = "Europe/Berlin";
  /** Wednesday, 10:00 in Berlin. It runs while the app does. */
  now = Date.parse("2027-03-10T10:00:00+01:00");
  online = true;
  inExpoGo = false;
  /** The `EXPO_PUBLIC_…` variables of the build. */
  buildSettings: Record<string, string> = {};

  readonly disk = new Disk();
  readonly keychain = new Map<string, string>();
  readonly notifications = new NotificationCentre();
  /** What the person chooses in the next file picker. With none, they cancel. */
  filesToPick: Record<string, string | Uint8Array> = {};
  /** What the person chooses in Android's next date or time dialog. */
  dateToPick?: number;
  /** What becomes of a share sheet. */
  shareOutcome: "shared" | "dismissed" | "failed" | "left open" = "shared";
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];
  /** What another app has shared with this one, until the app clears it. */
  incomingShare: string[] = [];
  /** Links, and the actions of Android intents. */
  readonly openedUrls: string[] = [];
  /** Whether some app takes the addresses that this one hands to the system. */
  opensUrls = true;
  readonly haptics: string[] = [];
  /** What the app has had the screen reader say. */
  readonly announcements: string[] = [];
  /** Each call to New Relic's native agent. */
  readonly monitoring: [method: string, ...values: unknown[]][] = [];
  /** The tasks that the app has registered, and the result of each one's last run. */
  readonly backgroundTasks = new Map<string, unknown>();
  reloads = 0;

  get screen() {
    return SCREENS[this.size];
  }
}
