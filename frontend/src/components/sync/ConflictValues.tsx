import { useTranslation } from 'react-i18next';

import { useValueFormatter } from '../../hooks/useValueFormatter';
import type { TranslationKey } from '../../i18n';
import { KEYED_FIELD } from '../../store/keyedValues';
import type { QueuedEdit } from '../../store/queue';
import { ConflictSides } from './ConflictSides';
import { CustomConflictValues } from './CustomConflictValues';

interface ConflictValuesProps {
  edit: QueuedEdit;
  fieldLabelsKey: string;
}

/** Shows both values of each field that two people changed. */
export function ConflictValues({ edit, fieldLabelsKey }: ConflictValuesProps) {
  const { t } = useTranslation();
  const formatValue = useValueFormatter();
  return Object.entries(edit.error?.currentValues ?? {}).map(([name, currentValue]) =>
    name === KEYED_FIELD ? (
      <CustomConflictValues key={name} edit={edit} />
    ) : (
      <ConflictSides
        key={name}
        label={t([`${fieldLabelsKey}.${name}` as TranslationKey, 'sync.otherField'])}
        theirs={formatValue(currentValue)}
        mine={formatValue(edit.body[name])}
      />
    ),
  );
}
