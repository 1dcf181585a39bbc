import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),

  remove: (keys) => AsyncStorage.multiRemove(keys),

  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return AsyncStorage.multiGet(keys);
  },
};
