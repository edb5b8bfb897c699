export const loadImporters = () => import("./importers");
