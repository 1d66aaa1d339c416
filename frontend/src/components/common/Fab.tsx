import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useAppSelector } from '../../store/workspaceStore';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FabProps {
  /** The visible noun, such as "Contact". */
  label: string;
  /** The whole action, such as "Add contact". */
  accessibilityLabel: string;
  icon?: IconName;
  onPress(): void;
}

/**
 * The create button. In large text it shows only its icon, so that it does not cover the list.
 * In a read-only organization it shows the refusal, not a form that cannot be saved.
 */
export function Fab({ label, accessibilityLabel, icon = 'plus', onPress }: FabProps) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const isReadOnly = useAppSelector((state) => state.connection.subscriptionStatus !== 'active');
  const { primary, floatingShadow } = usePalette();
  const isIconOnly = useIsLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      style={[styles.fab, { backgroundColor: primary, boxShadow: floatingShadow }]}
      onPress={() => (isReadOnly ? showMessage(t('common.subscriptionInactive')) : onPress())}
    >
      <Icon name={icon} color="onPrimary" />
      {!isIconOnly && (
        <Text variant="heading" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  label: { paddingEnd: spacing.xs },
});
