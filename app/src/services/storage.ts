import AsyncStorage from '@react-native-async-storage/async-storage';

/** One JSON value in AsyncStorage. A full or blocked storage only costs the memory of it. */
export function storedValue<Value>(name: string) {
  const key = `hrms.${name}`;
  const orElse =
    <Fallback>(fallback: Fallback) =>
    (error: unknown) => {
      console.warn(`The storage failed for ${key}`, error);
      return fallback;
    };
  return {
    read: (): Promise<Value | null> =>
      AsyncStorage.getItem(key)
        .then((text) => JSON.parse(text ?? 'null'))
        .catch(orElse(null)),
    /** Says whether the value was stored. */
    write: (value: Value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).then(
        () => true,
        orElse(false),
      ),
    remove: () => AsyncStorage.removeItem(key).catch(orElse(undefined)),
  };
}
