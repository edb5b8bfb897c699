import type { PickFiles } from "@/core/ports/picker";

import { incomingBlob } from "./incoming-blob";

export const pickFiles: PickFiles = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", multiple: true, hidden: true });
    const finish = (): void => {
      const files = [...(input.files ?? [])].map((file) => incomingBlob(file.name, file));
      input.remove();
      resolve(files.length === 0 ? null : { files, release: () => undefined });
    };
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    // Safari reports no choice for an input that is outside the page.
    document.body.append(input);
    input.click();
  });
