import type * as native from './traces';

/** A browser's downloads are the user's own, and it keeps no copy of a picked file. */
export const forgetTraces: typeof native.forgetTraces = async () => {};
