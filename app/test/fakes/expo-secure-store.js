export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const items = new Map();
let locked = false;

/** A phone that has not been unlocked since it started refuses every read. */
export const fakeKeychain = {
  lock(isLocked) {
    locked = isLocked;
  },
  contents: () => [...items.values()],
};

export async function getItemAsync(key) {
  if (locked) throw new Error('User interaction is not allowed');
  return items.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  items.set(key, value);
}

export function resetFake() {
  items.clear();
  locked = false;
}
