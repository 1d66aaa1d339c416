import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useTagNames } from '../../hooks/useTagNames';
import { layout } from '../../styles/layout';
import { foldText, includesText } from '../../utils/text';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { OutlinedInput } from '../form/OutlinedInput';
import { PickerInput } from '../form/PickerInput';
import type { FieldProps } from '../form/types';

const MAX_TAG_LENGTH = 60;

/** Chooses existing tags and creates new ones. The value is an array of names. */
export function TagsField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { control, name, label, help } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const tags: string[] = field.value;
  const names = [...new Set([...useTagNames(), ...tags])];
  const [text, setText] = useState('');
  const sheet = useDisclosure();
  const typedTag = names.find((tag) => foldText(tag) === foldText(text.trim())) ?? text.trim();

  function toggleTag(tag: string): void {
    field.onChange(tags.includes(tag) ? tags.filter((each) => each !== tag) : [...tags, tag]);
    setText('');
  }

  function addTypedTag(): void {
    if (typedTag && !tags.includes(typedTag)) toggleTag(typedTag);
    setText('');
  }

  function closeSheet(): void {
    addTypedTag();
    sheet.props.onClose();
  }

  return (
    <>
      <PickerInput
        {...{ label, help }}
        icon="tag-outline"
        text={tags.join(', ')}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={label} variant="padded" onClose={closeSheet}>
        <OutlinedInput
          label={t('contacts.findTag')}
          value={text}
          autoCapitalize="none"
          maxLength={MAX_TAG_LENGTH}
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={addTypedTag}
        />
        <View style={layout.wrap}>
          {typedTag !== '' && !names.includes(typedTag) && (
            <Chip
              icon="plus"
              label={t('contacts.createTag', { tag: typedTag })}
              onPress={addTypedTag}
            />
          )}
          {names
            .filter((tag) => includesText(tag, text))
            .map((tag) => (
              <Chip
                key={tag}
                label={tag}
                isSelected={tags.includes(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
        </View>
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
