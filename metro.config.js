const { getDefaultConfig } = require("expo/metro-config");
const { dirname, join } = require("node:path");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
// These settings are written into the code as it is transformed, so a cached transform holds their old values.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .sort();

// In the browser, expo-sqlite's file layer is replaced by a subclass that survives a full disk.
const expoSqlite = dirname(require.resolve("expo-sqlite/package.json"));
const swaps = new Map([
  ["./wa-sqlite/AccessHandlePoolVFS", join(__dirname, "src/platform/opfs-vfs.ts")],
  ["expo-sqlite-original-vfs", join(expoSqlite, "web/wa-sqlite/AccessHandlePoolVFS.js")],
]);
config.resolver.resolveRequest = (context, name, platform) => {
  if (swaps.has(name)) return { type: "sourceFile", filePath: swaps.get(name) };
  // The same icons as plain SVG elements, which a browser draws at a fraction of react-native-svg's cost.
  const wanted = platform === "web" ? name.replace(/^lucide-react-native\//, "lucide-react/") : name;
  return context.resolveRequest(context, wanted, platform);
};

module.exports = config;
