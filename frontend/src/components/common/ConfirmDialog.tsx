import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  isVisible: boolean;
  onAnswer(isConfirmed: boolean): void;
}

/** Screens open it through useFeedback().confirm(). */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isVisible, onAnswer } = props;
  const { t } = useTranslation();
  const backgroundColor = usePalette().raisedSurface;
  return (
    <Overlay isVisible={isVisible} motion="fade" onClose={() => onAnswer(false)}>
      <View role="alertdialog" aria-label={title} style={[styles.dialog, { backgroundColor }]}>
        <ScrollView contentContainerStyle={layout.stack}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message && <Text color="secondary">{message}</Text>}
        </ScrollView>
        <View style={[layout.wrap, styles.actions]}>
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            variant={isDestructive ? 'tonal' : 'filled'}
            tone={isDestructive ? 'error' : undefined}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', gap: spacing.md, padding: spacing.xl, borderRadius: radius.sheet },
  actions: { justifyContent: 'flex-end', marginTop: spacing.sm },
});
