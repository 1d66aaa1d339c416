import { RadioRow } from '../common/RadioRow';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { Text } from '../common/Text';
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
        <RadioRow
          key={contact.id}
          title={formatValue(contact, field)}
          titleLines={0}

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
