import { formatList } from '../../utils/lists';
import { TagPicker } from '../tags/TagPicker';
import { useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PickerInput } from '../form/PickerInput';
import type { FieldProps } from '../form/types';

/** Chooses existing tags and creates new ones. The value is an array of names. */
export function TagsField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { control, name, label, help } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const tags: string[] = field.value;
  const typedTag = useRef('');
  const sheet = useDisclosure();

  function toggleTag(tag: string): void {
    field.onChange(tags.includes(tag) ? tags.filter((each) => each !== tag) : [...tags, tag]);
  }

  function closeSheet(): void {
    if (typedTag.current && !tags.includes(typedTag.current)) toggleTag(typedTag.current);
    typedTag.current = '';
    sheet.props.onClose();
  }

  return (
    <>
      <PickerInput
        {...{ label, help }}
        icon="tag-outline"
        text={formatList(tags)}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={label} variant="padded" onClose={closeSheet}>
        <TagPicker
          selectedTags={tags}
          onTypedTagChange={(tag) => (typedTag.current = tag)}
          onSelect={toggleTag}
        />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
