import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useValueStore = create<Record<string, unknown>>()(
  persist(() => ({}), {
    name: 'partner:values',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A small value, such as a preference or a draft, that survives a restart but not a sign-out. */
export function definePartnerValue<Value>(key: string, defaultValue: Value) {
  const selectValue = (values: Record<string, unknown>) => (values[key] ?? defaultValue) as Value;
  return {
    useValue: () => useValueStore(selectValue),
    get: () => selectValue(useValueStore.getState()),
    set: (value: Value) => void useValueStore.setState({ [key]: value }),
  };
}

export async function restorePartnerValues(): Promise<void> {
  await useValueStore.persist.rehydrate();
}

export async function erasePartnerValues(): Promise<void> {
  await useValueStore.setState({}, true);
}
