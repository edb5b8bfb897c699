import type { Page } from "@playwright/test";
import { expect } from "@playwright/test";

type Files = Record<string, Uint8Array>;

/** Leaves the app for a bare page of the same origin. */
export const closeApp = (page: Page) => page.goto("/icons/icon.svg");

/** The files in one folder of the origin's private file system. */
export function readBrowserFiles(page: Page, folder: string): Promise<Files> {
  return page.evaluate(async (name) => {
    const files: Files = {};
    const handles = await (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
    for await (const handle of handles.values() as AsyncIterable<FileSystemFileHandle>)
      files[handle.name] = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    return files;
  }, folder);
}

/** The app must be closed. Its worker lets go of the files a moment after its page has gone. */
export function writeBrowserFiles(page: Page, folder: string, files: Files): Promise<void> {
  const write = async ({ folder, files }: { folder: string; files: Files }) => {
    const handles = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
    for (const [name, bytes] of Object.entries(files)) {
      const writable = await (await handles.getFileHandle(name, { create: true })).createWritable();
      await writable.write(bytes as BufferSource);
      await writable.close();
    }
  };
  return expect(() => page.evaluate(write, { folder, files })).toPass();
}

/** Each of SQLite's files starts with 4,096 bytes that name it. `contents` is a view of the rest of `file`. */
export function findDatabase(files: Files) {
  const [name, bytes] = Object.entries(files).find(([, file]) => Buffer.from(file).includes("/updraft.db\0"))!;
  const file = new Uint8Array(bytes);
  return { name, file, contents: Buffer.from(file.buffer, 4096) };
}
