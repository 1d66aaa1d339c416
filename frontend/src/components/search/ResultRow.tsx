import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { splitMatches } from './highlights';

interface ResultRowProps {
  query: string;
  leading: ReactNode;
  title: string;
  detail?: string;
  time?: string;
  onPress(): void;
}

/** A search result, with the words of `query` in bold. */
export function ResultRow({ query, leading, title, detail, time, onPress }: ResultRowProps) {
  const matchStyle = [styles.match, { color: usePalette().text }];
  const renderParts = (text: string) =>
    splitMatches(text, query).map((part, index) =>
      part.isMatch ? (
        <NativeText key={index} style={matchStyle}>
          {part.text}
        </NativeText>
      ) : (
        part.text
      ),
    );
  const isLargeText = useIsLargeText();
  const timeText = time ? <Text variant="secondary">{time}</Text> : null;
  return (
    <Touchable style={styles.row} onPress={() => onPress()}>
      {/* In large text, an email address needs the whole width to fit one line. */}
      {!isLargeText && leading}
      <View style={layout.fill}>
        <Text numberOfLines={1}>{renderParts(title)}</Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={2}>
            {renderParts(detail)}
          </Text>
        ) : null}
        {isLargeText && timeText}
      </View>
      {!isLargeText && timeText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  match: { fontWeight: '700' },
});
