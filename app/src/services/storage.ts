import AsyncStorage from '@react-native-async-storage/async-storage';

/** One JSON value in AsyncStorage. A full or blocked storage only costs the memory of it. */
export function storedValue<Value>(name: string) {
  const key = `hrms.${name}`;
  return {
    read: (): Promise<Value | null> =>
      AsyncStorage.getItem(key)
        .then((text) => JSON.parse(text ?? 'null'))
        .catch(() => null),
    write: (value: Value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => {}),
    remove: () => AsyncStorage.removeItem(key).catch(() => {}),
  };
}
