import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { APP_BAR_FONT_SCALE, radius, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CommandPanel } from './CommandPanel';

export function CommandBar() {
  const { t } = useTranslation();
  const backgroundColor = usePalette().surface;
  const sheet = useDisclosure();
  // The text outlives the sheet, so that closing it by accident loses nothing.
  const [text, setText] = useState('');
  return (
    <>
      <Touchable
        aria-label={t('commands.open')}
        style={[styles.bar, { backgroundColor }]}
        onPress={sheet.open}
      >
        <Icon name="creation" color="primary" />
        <Text
          color={text ? undefined : 'secondary'}
          numberOfLines={text ? 1 : 2}
          maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
          style={layout.fill}
        >
          {text || t('commands.invitation')}
        </Text>
      </Touchable>
      <Sheet {...sheet.props} title={t('commands.title')} variant="list">
        <CommandPanel
          initialText={text}
          onChangeText={setText}
          onFinish={() => {
            sheet.props.onClose();
            setText('');
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
