const KEY = 'sign-in-token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
