import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Store } from "./services";

export const deviceStore: Store = {
  load: (key) => AsyncStorage.getItem(key),
  save: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
