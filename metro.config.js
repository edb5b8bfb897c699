const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
// These settings are written into the code as it is transformed, so a cached transform holds their old values.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .sort();

config.resolver.resolveRequest = (context, name, platform) => {
  // The same icons as plain SVG elements, which a browser draws at a fraction of react-native-svg's cost.
  const wanted = platform === "web" ? name.replace(/^lucide-react-native\//, "lucide-react/") : name;
  return context.resolveRequest(context, wanted, platform);
};

module.exports = config;
