const monitored = require("./scripts/monitored-phones");

const unlinked = Object.keys(monitored).filter((platform) => !monitored[platform]);

module.exports = {
  dependencies: {
    "newrelic-react-native-agent": { platforms: Object.fromEntries(unlinked.map((platform) => [platform, null])) },
  },
};
