import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTagNames } from '../../hooks/useTagNames';
import { layout } from '../../styles/layout';
import { foldText, includesText } from '../../utils/text';
import { Chip } from '../common/Chip';
import { OutlinedInput } from '../form/OutlinedInput';

export const MAX_TAG_LENGTH = 60;

interface TagPickerProps {
  selectedTags?: string[];
  /** Receives the tag that the typed text names, or ''. */
  onTypedTagChange?(tag: string): void;
  onSelect(tag: string): void;
}

/** A field that searches the existing tags and offers a new one. It goes in a sheet. */
export function TagPicker({ selectedTags = [], onTypedTagChange, onSelect }: TagPickerProps) {
  const { t } = useTranslation();
  const names = [...new Set([...useTagNames(), ...selectedTags])];
  const [text, setText] = useState('');
  const resolveTag = (name: string) =>
    names.find((tag) => foldText(tag) === foldText(name)) ?? name;
  const typedTag = resolveTag(text.trim());

  function changeText(newText: string): void {
    setText(newText);
    onTypedTagChange?.(resolveTag(newText.trim()));
  }

  function selectTag(tag: string): void {
    changeText('');
    onSelect(tag);
  }

  function submitTypedTag(): void {
    if (typedTag && !selectedTags.includes(typedTag)) selectTag(typedTag);
    else changeText('');
  }

  return (
    <>
      <OutlinedInput
        label={t('contacts.findTag')}
        value={text}
        autoCapitalize="none"
        maxLength={MAX_TAG_LENGTH}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitTypedTag}
      />
      <View style={layout.wrap}>
        {names
          .filter((tag) => includesText(tag, text))
          .map((tag) => (
            <Chip
              key={tag}
              label={tag}
              isSelected={selectedTags.includes(tag)}
              onPress={() => selectTag(tag)}
            />
          ))}
        {typedTag !== '' && !names.includes(typedTag) && (
          <Chip
            icon="plus"
            label={t('contacts.createTag', { tag: typedTag })}
            onPress={submitTypedTag}
          />
        )}
      </View>
    </>
  );
}
