export type { Device } from "./device";
export { expect, test } from "./fixtures";
