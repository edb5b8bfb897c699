// expo-sharing names its extension after itself, and iOS can show that name in the share sheet.
// Plugins change the Xcode project from last to first, so app.json lists this before expo-sharing.
const { withXcodeProject } = require("expo/config-plugins");

const DISPLAY_NAME = "INFOPLIST_KEY_CFBundleDisplayName";

module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    for (const { buildSettings } of Object.values(mod.modResults.pbxXCBuildConfigurationSection())) {
      if (buildSettings?.[DISPLAY_NAME]) buildSettings[DISPLAY_NAME] = JSON.stringify(config.name);
    }
    return mod;
  });
