const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
// These settings are written into the code as it is transformed, so a cached transform holds their old values.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .sort();

// With PHONE_LISTS set, the web app has the phone's own lists and swipes, for tests that need real touches.
const LIST_TWINS = /(sortable-list|windowed-list|swipeable|plain)\.web\.tsx$/;

config.resolver.resolveRequest = (context, name, platform) => {
  // The same icons as plain SVG elements, which a browser draws at a fraction of react-native-svg's cost.
  const wanted = platform === "web" ? name.replace(/^lucide-react-native\//, "lucide-react/") : name;
  const found = context.resolveRequest(context, wanted, platform);
  if (!process.env.PHONE_LISTS || found.type !== "sourceFile") return found;
  return { ...found, filePath: found.filePath.replace(LIST_TWINS, "$1.tsx") };
};

module.exports = config;
