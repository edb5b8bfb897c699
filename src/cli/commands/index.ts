export { withDevice } from "../device/device";
export * from "./changing";
export * from "./reading";
export * from "./show";
export * from "./typing";
