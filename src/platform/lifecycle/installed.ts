export const isInstalled = (): boolean => true;
