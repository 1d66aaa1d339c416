import { StyleSheet, View } from 'react-native';

import type { DeviceContact } from '../../services/addressBook';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { getDeviceContactName } from './vcard';

interface DeviceContactRowProps {
  contact: DeviceContact;
  isSelected: boolean;
  onToggle(id: string): void;
}

export function DeviceContactRow({ contact, isSelected, onToggle }: DeviceContactRowProps) {
  const name = getDeviceContactName(contact);
  const details = [contact.phones[0], contact.emails[0]].filter((text) => text !== name);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={name}
      style={styles.row}
      onPress={() => onToggle(contact.id)}
    >
      <View style={layout.fill}>
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={joinDetails(...details)} />
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'primary' : 'secondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg },
});
