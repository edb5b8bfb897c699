import type { Installing } from "./installing.types";

interface InstallOffer extends Event {
  prompt(): Promise<unknown>;
}

/** Only Chromium makes one, and it can be used once. */
let offer: InstallOffer | undefined;
addEventListener("beforeinstallprompt", (event) => (offer = event as InstallOffer));

export const installing: Installing = {
  isInstalled: () => matchMedia("(display-mode: standalone)").matches,
  async prompt() {
    const taken = offer;
    offer = undefined;
    await taken?.prompt();
    return taken !== undefined;
  },
};
