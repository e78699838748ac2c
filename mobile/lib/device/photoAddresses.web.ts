/** The `blob:` addresses of the photos shown lately, so that a row which comes back has its picture in the same frame. */
const MOST_KEPT = 200;
const addresses = new Map<string, string>();

export const knownAddress = (path: string) => addresses.get(path);

export function addressFor(path: string, photo: Blob): string {
  const address = addresses.get(path) ?? URL.createObjectURL(photo);
  addresses.set(path, address);
  forgetOldestAddresses(MOST_KEPT);
  return address;
}

/** A picture that is showing stays, though its address has gone. */
export function forgetOldestAddresses(leaving: number) {
  for (const [path, address] of addresses) {
    if (addresses.size <= leaving) return;
    addresses.delete(path);
    URL.revokeObjectURL(address);
  }
}
