// wa-sqlite reads `import.meta.url` as it loads. Metro turns that into this global, which Expo sets only in the page.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });

export {};
