import { useCustomFields } from '../../hooks/useCustomFields';
import { getKeyedValues } from '../../store/keyedValues';
import type { QueuedEdit } from '../../store/queue';
import { formatCustomValue, getCustomValue } from '../../utils/customValues';
import { ConflictSides } from './ConflictSides';

export function CustomConflictValues({ edit }: { edit: QueuedEdit }) {
  const fields = useCustomFields(edit.resourceName === 'deals' ? 'deal' : 'contact').items;
  const currentValues = edit.error?.currentValues ?? {};
  return fields
    .filter(({ key }) => key in getKeyedValues(currentValues))
    .map((field) => (
      <ConflictSides
        key={field.key}
        label={field.label}
        theirs={formatCustomValue(field, getCustomValue(currentValues, field.key))}
        mine={formatCustomValue(field, getCustomValue(edit.body, field.key))}
      />
    ));
}
