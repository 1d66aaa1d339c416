import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

const LargeTextContext = createContext(false);

/** Holds one subscription to the font scale, so that each Text does not need its own. */
export function LargeTextProvider({ children }: { children: ReactNode }) {
  const isLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  return <LargeTextContext value={isLargeText}>{children}</LargeTextContext>;
}

/** Whether the system's font scale is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
