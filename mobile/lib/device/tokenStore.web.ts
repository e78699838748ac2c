import type { tokenStore as nativeTokenStore } from './tokenStore';

const tokenKey = 'token';

export const tokenStore: typeof nativeTokenStore = {
  read: async () => localStorage.getItem(tokenKey),
  write: async (token) => localStorage.setItem(tokenKey, token),
  clear: async () => localStorage.removeItem(tokenKey),
};
