import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { Contact } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { ContactRow, describeContact } from '../contacts/ContactRow';
import { isIdSelected, type Selection } from './selection';

interface SelectionState {
  /** Undefined outside selection mode. */
  selection: Selection | undefined;
  toggleContact(id: string): void;
}

const [SelectionProvider, useSelectionState] = createRequiredContext<SelectionState>('selection');

export { SelectionProvider };

/** A contact's row, which a long press turns into a checkbox. */
export function SelectableContactRow({ contact }: { contact: Contact }) {
  const { id, displayName } = contact;
  const { selection, toggleContact } = useSelectionState();
  if (!selection) return <ContactRow contact={contact} onLongPress={() => toggleContact(id)} />;
  const isSelected = isIdSelected(selection, id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={displayName}
      style={styles.row}
      onPress={() => toggleContact(id)}
    >
      <View style={layout.fill}>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={describeContact(contact)}
        />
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
