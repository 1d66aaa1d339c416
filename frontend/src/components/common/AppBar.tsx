import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { APP_BAR_FONT_SCALE, spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A space, or a kana or Han character. */
const LINE_BREAK_OPPORTUNITY = /[ \u3040-\u9fff]/;

export interface AppBarProps {
  title?: string;
  subtitle?: string;
  /** Makes the title a dropdown. `arrowPosition` says which line shows the arrow. */
  titleMenu?: { label: string; arrowPosition: 'title' | 'subtitle'; onPress(): void };
  /** Falsy entries are skipped. */
  actions?: (IconButtonProps | false | undefined)[];
  /** Further controls, before `actions`. */
  actionContent?: ReactNode;
  /** Content on the bar's color, under the title: a search field, a week strip. */
  headerContent?: ReactNode;
  onBack?(): void;
}

export function AppBar(props: AppBarProps) {
  const { title, subtitle, titleMenu, actions = [], headerContent, onBack } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // A single word shrinks instead, since a second line would split it.
  const lineCounts = {
    title: isLargeText && LINE_BREAK_OPPORTUNITY.test(title ?? '') ? 3 : 1,
    subtitle: isLargeText && LINE_BREAK_OPPORTUNITY.test(subtitle ?? '') ? 2 : 1,
  };
  const barStyle = { backgroundColor: usePalette().appBar, paddingTop: useSafeAreaInsets().top };
  const renderLine = (position: 'title' | 'subtitle', text?: string) =>
    text ? (
      <View style={styles.line}>
        <Text
          variant={position === 'title' ? 'title' : 'secondary'}
          color={position === 'title' ? 'onAppBar' : 'onAppBarSecondary'}
          role={position === 'title' ? 'heading' : undefined}
          numberOfLines={lineCounts[position]}
          maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
          adjustsFontSizeToFit={position === 'title'}
          minimumFontScale={0.8}
          style={styles.text}
        >
          {text}
        </Text>
        {titleMenu?.arrowPosition === position && (
          <Icon name="menu-down" color="onAppBar" size={position === 'title' ? 24 : 18} />
        )}
      </View>
    ) : null;
  const lines = (
    <>
      {renderLine('title', title)}
      {renderLine('subtitle', subtitle)}
    </>
  );
  return (
    <View style={barStyle}>
      <View style={[styles.row, !onBack && styles.rowWithoutBack]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color="onAppBar"
            onPress={onBack}
          />
        )}
        {titleMenu ? (
          <Touchable
            accessibilityHint={titleMenu.label}
            style={layout.fill}
            onPress={titleMenu.onPress}
          >
            {lines}
          </Touchable>
        ) : (
          <View style={layout.fill}>{lines}</View>
        )}
        {props.actionContent}
        {actions.map(
          (action) => action && <IconButton key={action.label} color="onAppBar" {...action} />,
        )}
      </View>
      {headerContent && <View style={styles.headerContent}>{headerContent}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  rowWithoutBack: { paddingStart: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  text: { flexShrink: 1 },
  headerContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
