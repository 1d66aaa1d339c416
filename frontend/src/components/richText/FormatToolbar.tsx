import { useTranslation } from 'react-i18next';
import { I18nManager, ScrollView, StyleSheet } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { SelectionState, TextFormat } from './types';

const BUTTONS: { name: TextFormat | 'link'; icon: IconName }[] = [
  { name: 'bold', icon: 'format-bold' },
  { name: 'italic', icon: 'format-italic' },
  { name: 'underline', icon: 'format-underline' },
  { name: 'heading', icon: 'format-size' },
  { name: 'bulletList', icon: 'format-list-bulleted' },
  { name: 'orderedList', icon: `format-list-numbered${I18nManager.isRTL ? '-rtl' : ''}` },
  { name: 'link', icon: 'link-variant' },
];

interface FormatToolbarProps {
  selection: SelectionState;
  onToggleFormat(format: TextFormat): void;
  onEditLink(): void;
}

export function FormatToolbar({ selection, onToggleFormat, onEditLink }: FormatToolbarProps) {
  const { t } = useTranslation();
  const selectedStyle = { backgroundColor: usePalette().selected };
  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      {BUTTONS.map(({ name, icon }) => {
        const isActive = Boolean(name === 'link' ? selection.linkUrl : selection.formats[name]);
        return (
          <Touchable
            key={name}
            aria-label={t(`campaigns.richText.${name}`)}
            aria-selected={isActive}
            style={[styles.button, isActive && selectedStyle]}
            onPress={() => (name === 'link' ? onEditLink() : onToggleFormat(name))}
          >
            <Icon name={icon} color={isActive ? 'info' : 'secondary'} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
