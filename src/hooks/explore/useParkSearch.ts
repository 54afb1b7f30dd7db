import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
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

  // Explore is the first screen, so Android's back gesture would otherwise close the app.
  useFocusEffect(
    useCallback(() => {
      if (!isSearching || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, endSearch]),
  );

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
