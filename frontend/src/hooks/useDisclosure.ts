import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface Disclosure {
  open(): void;
  /** Spread these on a Sheet, a MenuSheet or an OptionSheet. */
  props: { isVisible: boolean; onClose(): void };
}

export function useDisclosure(): Disclosure {
  const [isVisible, setIsVisible] = useState(false);
  return {
    open() {
      Keyboard.dismiss();
      setIsVisible(true);
    },
    props: { isVisible, onClose: () => setIsVisible(false) },
  };
}
