import type { haptics as nativeHaptics } from './haptics';

export const haptics: typeof nativeHaptics = { tap() {}, success() {} };
