/** New Relic's native code goes only into a build that has a token for it. */
module.exports = {
  ios: Boolean(process.env.EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN),
  android: Boolean(process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN),
};
