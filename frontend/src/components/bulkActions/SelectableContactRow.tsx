import { CheckboxRow } from '../common/CheckboxRow';

import { createRequiredContext } from '../../contexts/createRequiredContext';
import type { Contact } from '../../services/generated/api';
import { Avatar } from '../common/Avatar';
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
  return (
    <CheckboxRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={describeContact(contact)}
      isChecked={isIdSelected(selection, id)}
      onToggle={() => toggleContact(id)}
    />
  );
}
