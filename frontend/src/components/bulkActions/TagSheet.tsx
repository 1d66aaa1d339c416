import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTagNames } from '../../hooks/useTagNames';
import { layout } from '../../styles/layout';
import { foldText, includesText } from '../../utils/text';
import { Chip } from '../common/Chip';
import { Sheet, type SheetProps } from '../common/Sheet';
import { OutlinedInput } from '../form/OutlinedInput';

const MAX_TAG_LENGTH = 60;

interface TagSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  onSelect(tag: string): void;
}

/** Chooses one existing tag, or a new one. */
export function TagSheet({ onSelect, ...sheetProps }: TagSheetProps) {
  const { t } = useTranslation();
  const names = useTagNames();
  const [text, setText] = useState('');
  const typedTag = text.trim();
  const isNew = typedTag !== '' && !names.some((tag) => foldText(tag) === foldText(typedTag));

  function selectTag(tag: string): void {
    sheetProps.onClose();
    setText('');
    onSelect(tag);
  }

  return (
    <Sheet {...sheetProps} variant="padded">
      <OutlinedInput
        label={t('contacts.findTag')}
        value={text}
        autoCapitalize="none"
        maxLength={MAX_TAG_LENGTH}
        onChangeText={setText}
      />
      <View style={layout.wrap}>
        {isNew && (
          <Chip
            icon="plus"
            label={t('contacts.createTag', { tag: typedTag })}
            onPress={() => selectTag(typedTag)}
          />
        )}
        {names
          .filter((tag) => includesText(tag, text))
          .map((tag) => (
            <Chip key={tag} label={tag} onPress={() => selectTag(tag)} />
          ))}
      </View>
    </Sheet>
  );
}
