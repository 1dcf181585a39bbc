import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),

  async remove(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },

  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return keys.length ? AsyncStorage.multiGet(keys) : [];
  },
};
