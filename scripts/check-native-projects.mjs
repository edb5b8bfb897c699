import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Checks what `expo prebuild` has written into a folder, for settings whose loss would show only on a phone. */
export function checkNativeProjects(folder) {
  const read = (path) => readFileSync(join(folder, path), "utf8");
  const expectIn = (path, ...patterns) => {
    for (const pattern of patterns) assert(pattern.test(read(path)), `${path} lacks ${pattern}`);
  };

  const android = "android/app/src/main";
  expectIn(
    `${android}/AndroidManifest.xml`,
    /android:allowBackup="true"/,
    /android:fullBackupContent="@xml\/backup_rules"/,
    /android:dataExtractionRules="@xml\/data_extraction_rules"/,
    // With predictive Back, the system would close the app without asking its screens.
    /android:enableOnBackInvokedCallback="false"/,
    /android.permission.SCHEDULE_EXACT_ALARM"\/>/,
    /android:scheme="updraft"/,
    /android.intent.action.SEND"(?:(?!<\/intent-filter>).)*android:mimeType="text\/plain"/s,
  );
  const backups = {
    "full-backup-content": "backup_rules",
    "cloud-backup": "data_extraction_rules",
    "device-transfer": "data_extraction_rules",
  };
  for (const [kind, file] of Object.entries(backups)) {
    const rules = read(`${android}/res/xml/${file}.xml`).split(`${kind}>`)[1];
    assert.deepEqual(rules.match(/<\w+ [^>]*>/g), [
      '<include domain="file" path="SQLite/updraft.db"/>',
      '<include domain="file" path="SQLite/updraft.db-wal"/>',
    ]);
  }

  expectIn(
    "ios/Updraft/Info.plist",
    /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>updraft</,
  );
  expectIn(
    "ios/Updraft/AppDelegate.swift",
    /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/,
    /performActionFor shortcutItem.*"updraft:\/\/" \+ shortcutItem.type/s,
    /open url: URL,.*RCTLinkingManager.application/s,
  );
  expectIn("ios/expo-sharing-extension/Info.plist", /SupportsText/, /SupportsWebURLWithMaxCount/);
  expectIn("ios/Updraft.xcodeproj/project.pbxproj", /INFOPLIST_KEY_CFBundleDisplayName = "Updraft"/);
  const groups = ["Updraft", "expo-sharing-extension"].map(
    (target) => read(`ios/${target}/${target}.entitlements`).match(/>(group\.[^<]+)</)[1],
  );
  assert.equal(groups[0], groups[1], "The share extension and the app must have the same app group");
}
