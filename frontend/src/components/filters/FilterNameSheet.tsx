import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disclosure } from '../../hooks/useDisclosure';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { savedFiltersResource } from '../../resources/savedFilters';
import type { SavedFilter } from '../../services/generated/api';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OutlinedInput } from '../form/OutlinedInput';
import type { ContactFilterValues } from './filterValues';

const MAX_NAME_LENGTH = 60;

interface NameFormProps {
  values: ContactFilterValues;
  /** The filter to rename. Without it, `values` are saved as a new one. */
  savedFilter?: SavedFilter;
  onSaved?(): void;
}

function NameForm({ values, savedFilter, onSaved }: NameFormProps) {
  const { t } = useTranslation();
  const saveFilter = useSaveRecord(savedFiltersResource, savedFilter);
  const { runAction, isRunning } = useOnlineAction();
  const [text, setText] = useState(savedFilter?.name ?? '');
  const name = text.trim();

  async function submitName(): Promise<void> {
    if (name && (await runAction(() => saveFilter({ name, filters: values })))) onSaved?.();
  }

  return (
    <>
      <OutlinedInput
        autoFocus
        label={t('contacts.filters.fields.name')}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Text variant="secondary">{t('contacts.filters.sharedHelp')}</Text>
      <Button
        label={t('common.save')}
        disabled={!name}
        isLoading={isRunning}
        onPress={submitName}
      />
    </>
  );
}

export function FilterNameSheet(props: NameFormProps & Disclosure['props']) {
  const { isVisible, onClose, onSaved, ...formProps } = props;
  const { t } = useTranslation();
  const title = t(props.savedFilter ? 'contacts.filters.rename' : 'contacts.filters.save');
  return (
    <Sheet {...{ isVisible, onClose, title }} variant="padded">
      <NameForm
        {...formProps}
        onSaved={() => {
          onClose();
          onSaved?.();
        }}
      />
    </Sheet>
  );
}
