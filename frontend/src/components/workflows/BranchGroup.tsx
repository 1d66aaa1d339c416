import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Pill } from '../common/Pill';

/** The frame around the steps of one side of an if/else step. */
export function BranchGroup({ side, children }: { side: 'yes' | 'no'; children: ReactNode }) {
  const { t } = useTranslation();
  const { chipOutline } = usePalette();
  return (
    <View style={[styles.frame, { borderColor: chipOutline }]}>
      <View style={styles.label}>
        <Pill label={t(`workflows.sides.${side}`)} tone={side === 'yes' ? 'success' : 'warning'} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    paddingBottom: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  label: { alignSelf: 'center' },
});
