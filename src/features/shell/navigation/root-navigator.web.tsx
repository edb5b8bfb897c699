export { PaneNavigator as RootNavigator } from "./pane-navigator";
