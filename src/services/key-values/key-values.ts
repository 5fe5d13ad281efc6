import { createMMKV } from "react-native-mmkv";

import type { KeyValues } from "../../evidence";

export type StoreId = "settings" | "index" | "clock" | "series";

export const openKeyValues = (id: StoreId): KeyValues => {
  const store = createMMKV({ id });
  return {
    keys: () => store.getAllKeys(),
    get: (key) => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove: (key) => void store.remove(key),
  };
};
