import { StyleSheet, View } from 'react-native';

import { getThreadTitle } from '../../resources/threads';
import type { Thread } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { CHANNEL_ICONS } from '../../utils/messages';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

export function ThreadAvatar({ thread }: { thread: Thread }) {
  const backgroundColor = usePalette().surface;
  if (thread.kind === 'team') return <IconTile icon="pound" tone="violet" />;
  return (
    <View>
      <Avatar name={getThreadTitle(thread)} />
      <View style={[styles.channel, { backgroundColor }]}>
        <Icon name={CHANNEL_ICONS[thread.channel]} size={13} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  channel: { position: 'absolute', end: -5, bottom: -4, padding: 3, borderRadius: radius.full },
});
