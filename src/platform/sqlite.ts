import type { Connection } from "@/db/connection";
import { connect } from "./sqlite-connection";

export function openConnection(): Promise<Connection> {
  return connect("PRAGMA journal_mode = WAL;");
}
