import type { TokenStorage } from '@services/AppServices';

const TOKEN_STORAGE_KEY = 'tomoni.preview.token';

export const browserTokenStorage: TokenStorage = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_STORAGE_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_STORAGE_KEY, token)),
  removeToken: () => Promise.resolve(localStorage.removeItem(TOKEN_STORAGE_KEY)),
};
