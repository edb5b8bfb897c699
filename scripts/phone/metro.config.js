// Metro's configuration for the headless phone.
const { existsSync } = require("node:fs");
const { relative } = require("node:path");
const config = require("../../metro.config");

// Modules go by their paths instead of by numbers, so that a test can say which ones ran.
config.serializer.createModuleIdFactory = () => (path) => relative(config.projectRoot, path).replaceAll("\\", "/");

// Worklets run on the app's own thread, as they do in a browser, since there is no second engine.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (...request) => {
  const found = resolveRequest(...request);
  const twin = found.filePath?.includes("react-native-worklets") && found.filePath.replace(".native.", ".");
  return twin && existsSync(twin) ? { ...found, filePath: twin } : found;
};

module.exports = config;
