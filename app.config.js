const monitored = require("./scripts/monitored-phones");

module.exports = ({ config }) => ({
  ...config,
  // The plugin only sets up the Android build.
  plugins: [...config.plugins, ...(monitored.android ? ["newrelic-react-native-agent"] : [])],
});
