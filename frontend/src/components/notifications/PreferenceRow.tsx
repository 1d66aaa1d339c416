import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api, type NotificationPreference } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { getKindTile } from './kinds';

const CHANNELS = ['inApp', 'email', 'phone'] as const;

type Channel = (typeof CHANNELS)[number];

interface PreferenceRowProps {
  preference: NotificationPreference;
  /** Resolves once `preference` reflects the server's state. */
  onSaved(): Promise<unknown>;
}

export function PreferenceRow({ preference, onSaved }: PreferenceRowProps) {
  const { t } = useTranslation();
  const { runAction } = useOnlineAction();
  const [updatePreference] = api.useNotificationPreferencesPartialUpdateMutation();
  const [unsavedValues, setUnsavedValues] = useState<Partial<Record<Channel, boolean>>>({});
  const { kind } = preference;
  const title = t(`notifications.kinds.${kind}.title`);
  const isChannelOn = (channel: Channel) => unsavedValues[channel] ?? preference[channel];

  async function toggleChannel(channel: Channel): Promise<void> {
    if (unsavedValues[channel] !== undefined) return;
    const change = { [channel]: !preference[channel] };
    setUnsavedValues((values) => ({ ...values, ...change }));
    await runAction(async () => {
      const patchedNotificationPreferenceChangeRequest = { kind, ...change };
      await updatePreference({ patchedNotificationPreferenceChangeRequest }).unwrap();
      await onSaved();
    });
    setUnsavedValues((values) => ({ ...values, [channel]: undefined }));
  }

  return (
    <View>
      <ListRow
        title={title}
        titleLines={0}
        subtitle={t(`notifications.kinds.${kind}.description`)}
        subtitleLines={0}
        leading={<IconTile {...getKindTile(kind)} />}
      />
      <View style={[layout.wrap, styles.channels]}>
        {CHANNELS.map((channel) => (
          <Chip
            key={channel}
            label={t(`notifications.channels.${channel}`)}
            accessibilityLabel={`${title}: ${t(`notifications.channels.${channel}`)}`}
            isSelected={isChannelOn(channel)}
            onPress={() => void toggleChannel(channel)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  channels: { paddingStart: spacing.lg, paddingEnd: spacing.sm, paddingBottom: spacing.md },
});
