export const hasMouse = (): boolean => false;
