import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { layout } from '../../styles/layout';
import { FAB_CLEARANCE } from '../../styles/tokens';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a Screen, with its margins and the gap between cards. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  const refreshControl = useRefreshControl(async () => onRefresh?.());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && refreshControl}
      contentContainerStyle={[layout.content, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE },
});
