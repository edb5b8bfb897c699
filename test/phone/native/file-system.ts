import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { AppProcess } from "../app-process";
import type { StandIns } from "./bridge";
import { SharedObject } from "./expo";

const uriOf = (path: string) => pathToFileURL(path).href;

/** expo-file-system's native module, over the phone's folder. */
export function fileSystem({ device: { disk }, bridge, onExit }: AppProcess): StandIns {
  function checkSpace(): void {
    if (disk.full === true) throw new Error("No space left on device");
  }

  class FileHandle {
    offset = 0;
    constructor(private descriptor: number) {
      onExit(() => this.close());
    }
    readBytes(length: number) {
      const bytes = Buffer.alloc(length);
      const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
      this.offset += count;
      return bytes.subarray(0, count);
    }
    writeBytes(bytes: Uint8Array) {
      checkSpace();
      this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    }
    close() {
      if (this.descriptor >= 0) fs.closeSync(this.descriptor);
      this.descriptor = -1;
    }
  }
  const Handle = bridge.exposeClass(FileHandle);

  class Entry {
    path: string;
    constructor(uri: string) {
      this.path = fileURLToPath(uri);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    validatePath() {
      if (!this.path.startsWith(disk.root)) throw new Error(`${this.path} is outside the app's folders`);
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
    rename(name: string) {
      fs.renameSync(this.path, (this.path = vacant(join(dirname(this.path), name))));
    }
    moveSync(to: Entry, { overwrite = false } = {}) {
      fs.renameSync(this.path, (this.path = vacant(destination(this, to), overwrite)));
    }
    copySync(to: Entry, { overwrite = false } = {}) {
      checkSpace();
      fs.cpSync(this.path, vacant(destination(this, to), overwrite), { recursive: true });
    }
    async move(to: Entry, options?: object) {
      this.moveSync(to, options);
    }
    async copy(to: Entry, options?: object) {
      this.copySync(to, options);
    }
  }

  const destination = (from: Entry, to: Entry): string =>
    to instanceof Directory ? join(to.path, basename(from.path)) : to.path;

  function vacant(path: string, overwrite = false): string {
    if (!overwrite && fs.existsSync(path)) throw new Error(`${path} already exists`);
    return path;
  }

  class Directory extends Entry {
    get uri() {
      return uriOf(join(this.path, "/"));
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (!(idempotent && this.exists)) fs.mkdirSync(vacant(this.path), { recursive: intermediates });
    }
    listAsRecords() {
      const entries = fs.readdirSync(this.path, { withFileTypes: true });
      return entries.map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
    }
  }

  class File extends Entry {
    get uri() {
      return uriOf(this.path);
    }
    get size() {
      return this.exists ? fs.statSync(this.path).size : 0;
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
      fs.writeFileSync(vacant(this.path, overwrite), "");
    }
    open() {
      return new Handle(fs.openSync(this.path, "r+"));
    }
    write(content: string | Uint8Array, { append = false } = {}) {
      checkSpace();
      fs.writeFileSync(this.path, content, { flag: append ? "a" : "w" });
    }
    textSync() {
      return fs.readFileSync(this.path, "utf8");
    }
    async text() {
      return this.textSync();
    }
    async bytes() {
      return fs.readFileSync(this.path);
    }
  }

  return {
    FileSystem: {
      FileSystemFile: bridge.exposeClass(File),
      FileSystemDirectory: bridge.exposeClass(Directory),
      FileSystemUploadTask: SharedObject,
      FileSystemDownloadTask: SharedObject,
      cacheDirectory: uriOf(`${disk.cache}/`),
      documentDirectory: uriOf(`${disk.documents}/`),
      get availableDiskSpace() {
        return disk.full ? 0 : 10e9;
      },
    },
  };
}
