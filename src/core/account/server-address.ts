import { Refusal } from "@/core/domain/refusal";

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const ADDRESS = /^(?:([a-z][a-z\d+.-]*):\/\/)?([\p{L}\d](?:[\p{L}\d._-]*)|\[[\da-f:.]+\])(:\d{1,5})?(\/[\w./~%-]*)?$/iu;

/** Reads an address as people type it, with or without `https://`, and gives it in one spelling. */
export function checkedServerAddress(typed: string): string {
  const [, typedScheme, typedHost, port = "", path = ""] = ADDRESS.exec(typed.trim()) ?? [];
  const host = typedHost?.toLowerCase() ?? "";
  const scheme = typedScheme?.toLowerCase() ?? (LOOPBACK.test(host) ? "http" : "https");
  if (host === "" || !/^https?$/.test(scheme) || Number(port.slice(1)) > 65_535) {
    throw new Refusal("Enter the server's address, such as https://sync.example.com.", "address");
  }
  if (scheme === "http" && !LOOPBACK.test(host)) {
    throw new Refusal(
      "Use https, so that your password and tasks are encrypted. Plain http is for localhost.",
      "address",
    );
  }
  const isDefaultPort = port === (scheme === "http" ? ":80" : ":443");
  return `${scheme}://${host}${isDefaultPort ? "" : port}${path.replace(/\/+$/, "")}`;
}
