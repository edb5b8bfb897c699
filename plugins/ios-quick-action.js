// Under the scene life cycle, a quick action that starts the app is missing from the launch options, where
// expo-quick-actions looks for it, and is announced before JavaScript listens. A link is kept, so it becomes one.
const { withAppDelegate } = require("expo/config-plugins");

const CLASS_START = /class AppDelegate: [^{]*\{\n/;

const method = (scheme) => `  // A quick action opens the link of its own name.
  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    if let url = URL(string: "${scheme}://" + shortcutItem.type) {
      _ = self.application(application, open: url, options: [:])
    }
    completionHandler(true)
  }

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    const added = method(config.scheme);
    if (!CLASS_START.test(contents)) throw new Error("AppDelegate.swift has no AppDelegate class.");
    if (!contents.includes(added)) mod.modResults.contents = contents.replace(CLASS_START, (start) => start + added);
    return mod;
  });
