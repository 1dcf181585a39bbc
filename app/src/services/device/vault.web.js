const KEY = 'proof.connection';

export const vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),

  /** Calls the listener when another tab writes. Returns the way to stop. */
  watch(listener) {
    const onStorage = (event) => event.key === KEY && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
