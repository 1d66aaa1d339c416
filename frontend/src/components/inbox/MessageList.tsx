import moment from 'moment';
import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomOffset } from '../../hooks/useBottomOffset';
import type { ListState } from '../../hooks/usePagedList';
import type { Message } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatPastDay } from '../../utils/dates';
import { ErrorState } from '../common/ErrorState';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { SkeletonMessages } from './SkeletonMessages';

interface MessageListProps<Item> {
  /** The newest message is first. */
  list: ListState<Item>;
  renderMessage(message: Item): ReactElement;
  empty: ReactElement;
}

/** An inverted list opens at the newest message, and stays there as messages arrive. */
export function MessageList<Item extends Pick<Message, 'id' | 'sentAt'>>(
  props: MessageListProps<Item>,
) {
  const { list, renderMessage, empty } = props;
  const bottomOffset = useBottomOffset();
  // The composer moves with the keyboard, and would cover the end of this list.
  const marginBottom = useKeyboardState(({ height }) => Math.max(0, height - bottomOffset));
  if (list.items.length === 0) {
    const error = list.error && <ErrorState error={list.error} onRetry={list.refresh} />;
    return (
      <ScrollContent>{list.isLoading ? <SkeletonMessages /> : (error ?? empty)}</ScrollContent>
    );
  }
  return (
    <FlatList
      inverted
      data={list.items}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => {
        const previous = list.items[index + 1];
        return (
          <View style={styles.row}>
            {!(previous && moment(item.sentAt).isSame(previous.sentAt, 'day')) && (
              <Text variant="secondary" isCentered style={styles.day}>
                {formatPastDay(item.sentAt)}
              </Text>
            )}
            {renderMessage(item)}
          </View>
        );
      }}
      ListFooterComponent={list.isLoadingMore ? <ActivityIndicator style={layout.padded} /> : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={[styles.list, { marginBottom }]}
      contentContainerStyle={styles.content}
      onEndReached={list.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  // The margin separates the app bar from a scrolled bubble, which has the same color.
  list: { marginTop: 2 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { paddingBottom: spacing.md, paddingTop: spacing.xs },
});
