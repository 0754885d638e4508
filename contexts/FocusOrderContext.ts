import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

type InputRef = RefObject<TextInput | null>;
type FocusOrder = { inputRefs: InputRef[] };

/** The text inputs of one screen or sheet, in the order in which they mounted. */
const [FocusOrderProvider, useFocusOrderStore] = createContextHook((): StoreApi<FocusOrder> => {
  const [store] = useState(() => createStore<FocusOrder>(() => ({ inputRefs: [] })));
  return store;
});

export { FocusOrderProvider };

/** Adds `inputRef` to the focus order, and returns the input after it. */
export function useNextInputRef(inputRef: InputRef): InputRef | undefined {
  const store = useFocusOrderStore();

  useEffect(() => {
    store.setState(({ inputRefs }) => ({ inputRefs: [...inputRefs, inputRef] }));
    return () =>
      store.setState(({ inputRefs }) => ({ inputRefs: inputRefs.filter((ref) => ref !== inputRef) }));
  }, [store, inputRef]);

  return useStore(store, ({ inputRefs }) => inputRefs[inputRefs.indexOf(inputRef) + 1]);
}
