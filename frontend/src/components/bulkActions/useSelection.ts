import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import { EMPTY_SELECTION, type Selection, toggleId } from './selection';

/** The state of selection mode, which Android's back button ends. */
export function useSelection() {
  const [selection, setSelection] = useState<Selection>();
  const isSelecting = selection !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return useMemo(
    () => ({
      selection,
      setSelection,
      toggleContact: (id: string) =>
        setSelection((current = EMPTY_SELECTION) => toggleId(current, id)),
    }),
    [selection],
  );
}
