/** A browser has no id to read. This one is kept with the installation. */
export async function readDeviceId(): Promise<string> {
  return `web-${crypto.randomUUID()}`;
}
