/** Secrets by name. Browsers have no keychain, so they stay in this origin's storage. */
export const tokenStore = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
