import { StyleSheet, View } from 'react-native';

import type { Contact } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { RadioIcon } from './RadioIcon';
import { useMergeFields } from './useMergeFields';

interface ValueChoiceProps {
  field: string;
  contacts: Contact[];
  chosenId: string;
  onChoose(contactId: string): void;
}

/** Asks which contact's value of `field` stays. */
export function ValueChoice({ field, contacts, chosenId, onChoose }: ValueChoiceProps) {
  const { getLabel, formatValue } = useMergeFields();
  return (
    <View role="radiogroup" aria-label={getLabel(field)}>
      <Text variant="secondary" style={styles.label}>
        {getLabel(field)}
      </Text>
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          title={formatValue(contact, field)}
          titleLines={0}
          trailing={<RadioIcon isChecked={contact.id === chosenId} />}
          isChecked={contact.id === chosenId}
          onPress={() => onChoose(contact.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
