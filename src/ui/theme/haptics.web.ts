import type * as native from "./haptics";

const nothing = () => {};

export const haptics: typeof native.haptics = { lift: nothing, drop: nothing, tick: nothing, success: nothing };
