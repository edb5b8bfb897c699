// The package has no types for these two of its files.

declare module "@journeyapps/wa-sqlite/dist/wa-sqlite.wasm" {
  const address: string;
  export default address;
}

declare module "@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js" {
  export class AccessHandlePoolVFS {
    constructor(name: string, module: unknown);
    isReady(): Promise<boolean>;
    close(): Promise<void>;
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
    removeCapacity(files: number): Promise<number>;
    jOpen(name: string, file: number, flags: number, outFlags: DataView): number;
    jRead(file: number, data: Uint8Array, offset: number): number;
    jWrite(file: number, data: Uint8Array, offset: number): number;
    jFileSize(file: number, size: DataView): number;
    jClose(file: number): number;
    jTruncate(file: number, size: number): number;
    jSync(file: number, flags: number): number;
    jDelete(name: string, syncFolder: number): number;
  }
}
