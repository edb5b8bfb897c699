import { Phone } from "./phone";
import type { Device } from "./system/device";
import { type Seed, seedDisk } from "./system/seed";

export { type Platform, PLATFORMS } from "./engine/bundle";
export type { Phone, Seed };

/** Any of the device's settings, such as `platform`, `size`, `colorScheme`, `fontScale`, `timeZone` or `locale`. */
export interface PhoneOptions extends Partial<Omit<Device, "now" | "screen" | "disk" | "notifications">> {
  now?: string | number;
  /** Fills the database before the app starts. */
  seed?: Seed;
}

const phones: Phone[] = [];

/** A phone on which the app has not been started yet. */
export async function newPhone({ now, seed, ...settings }: PhoneOptions = {}): Promise<Phone> {
  const phone = new Phone();
  phones.push(phone);
  Object.assign(phone.device, settings, now !== undefined && { now: new Date(now).getTime() });
  if (seed) await seedDisk(phone.device, seed);
  return phone;
}

/** Starts the app on a new phone, at an address. */
export async function launch(address = "/", options?: PhoneOptions): Promise<Phone> {
  const phone = await newPhone(options);
  await phone.relaunch(address);
  return phone;
}

/** Ends every phone, and throws any fault that is still unreported. */
export function disposePhones(): void {
  const ended = phones.splice(0);
  for (const phone of ended) phone.dispose();
  for (const phone of ended) phone.faults.check();
}
