import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import type { ContentColor } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type RoleProps, Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ContentColor;
  /** The most lines of the title. 0 shows them all. */
  titleLines?: number;
  /** A string, or an element such as a SyncStatus. */
  subtitle?: ReactNode;
  subtitleLines?: number;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls beside the row's own press area, such as a checkbox or a menu button. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  /** Makes the row a radio button for screen readers. */
  isChecked?: boolean;
  /** A bold title, as for something unread. */
  isEmphasized?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, titleLines = 2, subtitle, subtitleLines = 1, icon, onPress } = props;
  const isLargeText = useIsLargeText();
  const details = (
    <>
      <View style={isLargeText ? styles.wideText : styles.text}>
        <Text
          color={titleColor}
          numberOfLines={titleLines || undefined}
          style={props.isEmphasized && styles.emphasized}
        >
          {title}
        </Text>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <Text variant="secondary" numberOfLines={subtitleLines || undefined}>
                {subtitle}
              </Text>
            )
          : subtitle}
      </View>
      {props.trailing}
    </>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : props.leading}
      {isLargeText ? <View style={styles.wrapper}>{details}</View> : details}
      {props.isSelected && <Icon name="check" color="primary" />}
      {props.hasChevron && <Icon name="chevron-right" />}
    </>
  );
  const style = [
    styles.content,
    Boolean(props.leadingControl) && styles.afterControl,
    Boolean(props.trailingControl) && { paddingEnd: isLargeText ? spacing.sm : 0 },
    isLargeText && ({ minWidth: props.leadingControl ? '62%' : '75%' } as const),
  ];
  const roleProps: RoleProps =
    props.isChecked === undefined ? {} : { role: 'radio', 'aria-checked': props.isChecked };
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {props.leadingControl && (
        <View style={[styles.control, styles.leadingControl]}>{props.leadingControl}</View>
      )}
      {onPress ? (
        <Touchable
          {...roleProps}
          aria-selected={props.isSelected}
          style={style}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {props.trailingControl && <View style={styles.control}>{props.trailingControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // In large text, a trailing button that leaves too little room for the text wraps under it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  afterControl: { paddingStart: 0 },
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  // The title then aligns with those of rows that start with an icon.
  leadingControl: { paddingEnd: 0 },
  text: { flex: 1, gap: 1 },
  // In large text, trailing content that is wider than an icon or a switch wraps under the text.
  wrapper: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
  },
  wideText: { flexGrow: 1, flexBasis: '76%', gap: 1 },
  emphasized: { fontWeight: '700' },
});
