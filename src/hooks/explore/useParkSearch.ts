import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** The state of Explore's search box. A search lasts from focus until submission or `endSearch`. */
export function useParkSearch() {
  const [text, setText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const debouncedText = useDebouncedValue(text.trim());

  const endSearch = useCallback(() => {
    Keyboard.dismiss();
    setText('');
    setIsSearching(false);
  }, []);

  return {
    /** The text to search for. Clearing the box takes effect without the delay. */
    query: text === '' ? '' : debouncedText,
    isSearching,
    endSearch,
    fieldProps: {
      value: text,
      onChangeText: setText,
      onFocus: () => setIsSearching(true),
      onSubmitEditing: () => setIsSearching(false),
    },
  };
}
