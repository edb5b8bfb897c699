import { derivedId } from "@/core/domain/merge/derived-id";

/** Made from the old id alone, so two devices that both complete a task make the same successor. */
export function successorId(id: string): string {
  return derivedId(`next:${id}`);
}
