/** expo-sqlite's `web/wa-sqlite/AccessHandlePoolVFS.js`, which it neither exports nor types. */
declare module "expo-sqlite-original-vfs" {
  export class AccessHandlePoolVFS {
    constructor(name: string, module: unknown);
    isReady(): Promise<boolean>;
    close(): Promise<void>;
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
    jRead(file: number, data: Uint8Array, offset: number): number;
    jWrite(file: number, data: Uint8Array, offset: number): number;
    jTruncate(file: number, size: number): number;
    jSync(file: number, flags: number): number;
  }
}
