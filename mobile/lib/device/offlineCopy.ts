/** A phone has the whole app installed already. */
export function keepAppForOffline(): void {}
