declare module "wrap-ansi" {
  export default function wrapAnsi(text: string, columns: number, options?: { hard?: boolean }): string;
}
