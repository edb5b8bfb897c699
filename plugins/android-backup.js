// Android's backup and phone-to-phone transfer take the tasks, and nothing else: no token, and no list of alarms.
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// The latest commits are in the write-ahead log.
const FILES = ["SQLite/updraft.db", "SQLite/updraft.db-wal"];

const element = (name, ...children) => [`<${name}>`, ...children, `</${name}>`].join("\n");
const includes = FILES.map((path) => `<include domain="file" path="${path}"/>`);

/** The first is for Android 11 and earlier, and the second for later ones. */
const RULES = [
  { attribute: "android:fullBackupContent", name: "backup_rules", xml: element("full-backup-content", ...includes) },
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: element(
      "data-extraction-rules",
      element("cloud-backup", ...includes),
      element("device-transfer", ...includes),
    ),
  },
];

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
  return config;
}

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of RULES) writeFileSync(join(folder, `${name}.xml`), `${xml}\n`);
  return config;
}

module.exports = (config) => withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
