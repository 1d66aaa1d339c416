import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';

import { layout } from '../../styles/layout';

const listeners = new Set<() => void>();
let openIds: string[] = [];

function setOpenIds(ids: string[]): void {
  openIds = ids;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

interface OverlayLayerProps extends Pick<ViewProps, 'pointerEvents' | 'onAccessibilityEscape'> {
  /** Whether the layer is an open overlay. The screens underneath never are. */
  isOpen?: boolean;
  children: ReactNode;
}

/**
 * Hides its content from screen readers while an overlay covers it. `accessibilityViewIsModal`
 * cannot: it exists only on iOS, and hides only siblings, which a portal does not have.
 */
export function OverlayLayer({ isOpen, ...props }: OverlayLayerProps) {
  const id = useId();
  const isCovered = useSyncExternalStore(subscribe, () => (openIds.at(-1) ?? id) !== id);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenIds([...openIds, id]);
    return () => setOpenIds(openIds.filter((openId) => openId !== id));
  }, [id, isOpen]);
  return (
    <View
      {...props}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={layout.fill}
    />
  );
}
