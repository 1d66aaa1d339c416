import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, TOUCH_TARGET } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SendButtonProps {
  disabled: boolean;
  isSending: boolean;
  onPress(): void;
}

export function SendButton({ disabled, isSending, onPress }: SendButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const backgroundColor = disabled ? palette.tones.neutral.fill : palette.primary;
  return (
    <Touchable
      aria-label={t('inbox.send')}
      aria-busy={isSending}
      disabled={disabled || isSending}
      style={[styles.button, { backgroundColor }]}
      onPress={() => onPress()}
    >
      {isSending ? (
        <ActivityIndicator color={palette.onPrimary} />
      ) : (
        <Icon name="send" color={disabled ? 'secondary' : 'onPrimary'} size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
