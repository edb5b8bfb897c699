const MOUSE = matchMedia("(hover: hover) and (pointer: fine)");

export const hasMouse = (): boolean => MOUSE.matches;
