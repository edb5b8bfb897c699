// Stands in for the part of expo-file-system that export and import use.

/** The phone's cache folder: each file's parts, by address. */
export const cache = new Map<string, Uint8Array[]>();
export const readCached = (uri: string) => Buffer.concat(cache.get(uri)!).toString();

export const Paths = { cache: { uri: "file:///cache" } };

export class Directory {
  readonly uri: string;
  constructor(
    parent: { uri: string } | string,
    readonly name?: string,
  ) {
    this.uri = typeof parent === "string" ? parent : `${parent.uri}/${name}`;
  }
  private get contents() {
    return [...cache.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {
    if (this.exists) throw new Error("It exists already");
  }
  delete() {
    for (const uri of this.contents) cache.delete(uri);
  }
}

export class File extends Directory {
  get size() {
    return Buffer.concat(cache.get(this.uri)!).length;
  }
  /** What is written reaches the file when the handle is closed. */
  open() {
    const parts = [...(cache.get(this.uri) ?? [])];
    return {
      offset: 0,
      readBytes(length: number) {
        return new Uint8Array(Buffer.concat(parts).subarray(this.offset, this.offset + length));
      },
      writeBytes: (bytes: Uint8Array) => parts.push(bytes),
      close: () => cache.set(this.uri, parts),
    };
  }
}
